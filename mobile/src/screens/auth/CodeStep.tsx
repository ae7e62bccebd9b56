import { SIGN_IN_CODE_LENGTH } from '@shiftlark/domain/limits';
import { codeVerificationSchema } from '@shiftlark/domain/schemas/account';
import { SECOND_MS } from '@shiftlark/domain/time/units';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRequestCodeMutation, useVerifyCodeMutation } from '../../api/account';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useField } from '../../components/forms/useField';
import { useFormSubmit } from '../../components/forms/useFormSubmit';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { Row } from '../../components/layout/Stack';
import { useNow } from '../../hooks/useNow';
import { showErrorToast, showToast } from '../../services/feedback';
import { useAppDispatch } from '../../store/hooks';
import { signedIn } from '../../store/session';
import { AuthHeading } from './AuthFrame';
import { CodeInput } from './CodeInput';

const RESEND_DELAY_SECONDS = 30;

function ResendButton({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const [requestCode, { isLoading }] = useRequestCodeMutation();
  const now = useNow(SECOND_MS);
  const [sentTime, setSentTime] = useState(now);
  const seconds = RESEND_DELAY_SECONDS - Math.floor((now - sentTime) / SECOND_MS);

  async function resendCode(): Promise<void> {
    const { error } = await requestCode({ email });
    if (error) return showErrorToast(error);
    setSentTime(now);
    showToast(t('auth.codeResent'));
  }

  return (
    <Button
      variant="text"
      size="small"
      label={seconds > 0 ? t('auth.resendIn', { seconds }) : t('auth.resend')}
      isDisabled={seconds > 0}
      isBusy={isLoading}
      onPress={resendCode}
      style={styles.link}
    />
  );
}

export function CodeStep({
  email,
  onChangeEmail,
}: {
  email: string;
  onChangeEmail: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [verifyCode, { isLoading }] = useVerifyCodeMutation();
  const form = useSchemaForm(codeVerificationSchema, { email, code: '' });
  const { error } = useField({ form, name: 'code' });
  const { submitForm, failure } = useFormSubmit(form, async (verification) =>
    dispatch(signedIn(await verifyCode(verification).unwrap())),
  );

  function handleCodeChange(code: string): void {
    form.clearErrors();
    form.setValue('code', code);
    if (code.length === SIGN_IN_CODE_LENGTH) void submitForm();
  }

  return (
    <>
      <AuthHeading title={t('auth.codeTitle')} hint={t('auth.codeHint', { email })} />
      <CodeInput error={error} onChange={handleCodeChange} />
      <ErrorBanner error={failure} onRetry={submitForm} />
      <Button label={t('auth.signIn')} isBusy={isLoading} onPress={submitForm} />
      <Row gap="xs" isWrapping>
        <ResendButton email={email} />
        <Button
          variant="text"
          size="small"
          label={t('auth.changeEmail')}
          onPress={onChangeEmail}
          style={styles.link}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ link: { flexGrow: 1 } });
