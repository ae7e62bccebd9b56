import { ROLES } from '@shiftlark/domain/enums';
import type { Member, MemberInput } from '@shiftlark/domain/schemas/members';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipField } from '../../components/forms/ChipField';
import { FormCard } from '../../components/forms/FormScreen';
import { SelectField } from '../../components/forms/SelectField';
import { TextField } from '../../components/forms/TextField';
import type { SchemaForm } from '../../components/forms/useSchemaForm';
import { useTeamOptions } from '../../components/people/TeamFilter';
import { ManagerField } from './ManagerField';

interface MemberFieldsProps {
  form: SchemaForm<MemberInput, MemberInput>;
  /** The member being edited, whose address is fixed once they have an account. */
  member?: Member;
}

export function MemberFields({ form, member }: MemberFieldsProps): ReactNode {
  const { t } = useTranslation();
  const teamOptions = useTeamOptions();
  const [role, teamId] = useWatch({ control: form.control, name: ['role', 'teamId'] });
  return (
    <>
      <FormCard>
        <TextField
          form={form}
          name="displayName"
          label={t('company.member.name')}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
        />
        {!member?.authUserId && (
          <TextField
            form={form}
            name="email"
            label={t('auth.email')}
            hint={t('company.member.emailHint')}
            inputMode="email"
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
          />
        )}
        <ChipField
          form={form}
          name="role"
          label={t('company.member.role')}
          hint={t(`company.member.roleHints.${role}`)}
          options={ROLES.map((value) => ({ value, label: t(`terms.roles.${value}`) }))}
        />
      </FormCard>
      <FormCard>
        <SelectField
          form={form}
          name="teamId"
          label={t('common.team')}
          options={teamOptions}
          nullLabel={t('company.member.noTeam')}
        />
        <ManagerField
          form={form}
          name="managerId"
          label={t('profile.manager')}
          nullLabel={t(teamId ? 'company.member.followTeam' : 'company.teams.noManager')}
          excludedId={member?.id}
        />
        <TextField
          form={form}
          name="employeeNumber"
          label={t('profile.employeeNumber')}
          hint={t('company.member.employeeNumberHint')}
          isOptional
          autoCapitalize="none"
          autoCorrect={false}
        />
      </FormCard>
    </>
  );
}
