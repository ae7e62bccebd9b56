import { codeRequestSchema } from '@shiftlark/domain/schemas/account';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequestCodeMutation } from '../../api/account';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { TextField } from '../../components/forms/TextField';
import { useFormSubmit } from '../../components/forms/useFormSubmit';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { AuthFrame, AuthHeading } from './AuthFrame';
import { CodeStep } from './CodeStep';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const [requestCode, { isLoading }] = useRequestCodeMutation();
  const [codeRecipient, setCodeRecipient] = useState<string>();
  const form = useSchemaForm(codeRequestSchema, { email: '' });
  const { submitForm, failure } = useFormSubmit(form, async ({ email }) => {
    await requestCode({ email }).unwrap();
    setCodeRecipient(email);
  });

  const changeEmail = (): void => setCodeRecipient(undefined);
  useAndroidBack(codeRecipient !== undefined, () => {
    changeEmail();
    return true;
  });

  if (codeRecipient) {
    return (
      <AuthFrame>
        <CodeStep email={codeRecipient} onChangeEmail={changeEmail} />
      </AuthFrame>
    );
  }
  return (
    <AuthFrame>
      <AuthHeading title={t('auth.signIn')} hint={t('auth.signInHint')} />
      <TextField
        form={form}
        name="email"
        label={t('auth.email')}
        icon="mail-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <ErrorBanner error={failure} onRetry={submitForm} />
      <Button label={t('auth.sendCode')} isBusy={isLoading} onPress={submitForm} />
    </AuthFrame>
  );
}
