import { memberInputSchema, type MemberInput } from '@shiftlark/domain/schemas/members';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateInviteMutation } from '../../api/invites';
import { FormScreen } from '../../components/forms/FormScreen';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import type { ScreenComponentProps } from '../../navigation/screen-definition';
import { useScreenExit } from '../../navigation/useScreenExit';
import { showToast } from '../../services/feedback';
import { MemberFields } from './MemberFields';

export function NewInviteScreen({ route }: ScreenComponentProps<'NewInvite'>): ReactNode {
  const { t } = useTranslation();
  const { replaceScreen } = useScreenExit();
  const [createInvite] = useCreateInviteMutation();
  const form = useSchemaForm<MemberInput, MemberInput>(memberInputSchema, {
    displayName: '',
    email: '',
    role: 'employee',
    teamId: route.params?.teamId ?? null,
    managerId: null,
    employeeNumber: '',
  });

  async function sendInvite(input: MemberInput): Promise<void> {
    // Omitting an empty number lets a former member keep the one they had.
    const { id, email } = await createInvite({
      ...input,
      employeeNumber: input.employeeNumber ?? undefined,
    }).unwrap();
    showToast(t('company.invites.sent', { email }));
    replaceScreen('MemberDetail', { id });
  }

  return (
    <FormScreen
      title={t('company.invites.new')}
      form={form}
      onSubmit={sendInvite}
      submitLabel={t('company.invites.send')}
      submitIcon="paper-plane"
    >
      <MemberFields form={form} />
    </FormScreen>
  );
}
