import { inviteAcceptanceSchema } from '@shiftlark/domain/schemas/invites';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAcceptInviteMutation } from '../../api/account';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { TextField } from '../../components/forms/TextField';
import { useFormSubmit } from '../../components/forms/useFormSubmit';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { AuthHeading } from './AuthFrame';

export function InviteCodeForm({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const [acceptInvite, { isLoading }] = useAcceptInviteMutation();
  const form = useSchemaForm(inviteAcceptanceSchema, { code: '' });
  const { submitForm, failure } = useFormSubmit(form, (values) => acceptInvite(values).unwrap());
  return (
    <>
      <AuthHeading title={t('auth.joinTitle')} hint={t('auth.joinHint', { email })} />
      <TextField
        form={form}
        name="code"
        label={t('auth.inviteCode')}
        icon="key-outline"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <ErrorBanner error={failure} onRetry={submitForm} />
      <Button label={t('auth.join')} isBusy={isLoading} onPress={submitForm} />
    </>
  );
}
