import {
  memberInputSchema,
  type Member,
  type MemberInput,
} from '@shiftlark/domain/schemas/members';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangeMemberMutation, useGetMemberQuery } from '../../api/members';
import { FormScreen } from '../../components/forms/FormScreen';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { LoadingScreen } from '../../components/layout/LoadingScreen';
import type { ScreenComponentProps } from '../../navigation/screen-definition';
import { useScreenExit } from '../../navigation/useScreenExit';
import { showToast } from '../../services/feedback';
import { MemberFields } from './MemberFields';

function MemberForm({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const { closeScreen } = useScreenExit();
  const [changeMember] = useChangeMemberMutation();
  const form = useSchemaForm<MemberInput, MemberInput>(memberInputSchema, {
    displayName: member.displayName,
    email: member.email,
    role: member.role,
    teamId: member.teamId,
    managerId: member.hasIndividualManager ? member.managerId : null,
    employeeNumber: member.employeeNumber ?? '',
  });

  async function saveMember(input: MemberInput): Promise<void> {
    await changeMember({ ...input, id: member.id }).unwrap();
    showToast(t('company.saved'));
    closeScreen();
  }

  return (
    <FormScreen
      title={t('company.member.edit')}
      subtitle={member.displayName}
      form={form}
      onSubmit={saveMember}
      submitLabel={t('common.save')}
    >
      <MemberFields form={form} member={member} />
    </FormScreen>
  );
}

export function EditMemberScreen({ route }: ScreenComponentProps<'EditMember'>): ReactNode {
  const { t } = useTranslation();
  const query = useGetMemberQuery(route.params.id);
  if (query.currentData) return <MemberForm member={query.currentData} />;
  return <LoadingScreen title={t('company.member.edit')} query={query} />;
}
