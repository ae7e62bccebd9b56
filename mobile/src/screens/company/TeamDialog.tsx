import { newTeamSchema, type NewTeam, type Team } from '@shiftlark/domain/schemas/teams';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangeTeamMutation, useCreateTeamMutation } from '../../api/teams';
import { TextField } from '../../components/forms/TextField';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { FormDialog } from '../../components/overlays/FormDialog';
import { showToast } from '../../services/feedback';
import { ManagerField } from './ManagerField';

/** Edits `team`, or creates a team without one. */
export function TeamDialog({ team, onClose }: { team?: Team; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [createTeam] = useCreateTeamMutation();
  const [changeTeam] = useChangeTeamMutation();
  const form = useSchemaForm(newTeamSchema, {
    name: team?.name ?? '',
    managerId: team?.managerId ?? null,
  });

  async function saveTeam(input: NewTeam): Promise<void> {
    await (team ? changeTeam({ ...input, id: team.id }) : createTeam(input)).unwrap();
    showToast(t(team ? 'company.saved' : 'company.teams.created'));
  }

  return (
    <FormDialog
      icon="people"
      title={t(team ? 'company.teams.edit' : 'company.teams.new')}
      confirmLabel={t('common.save')}
      form={form}
      onSubmit={saveTeam}
      onClose={onClose}
    >
      <TextField form={form} name="name" label={t('company.teams.name')} autoFocus={!team} />
      <ManagerField
        form={form}
        name="managerId"
        label={t('profile.manager')}
        hint={t('company.teams.managerHint')}
        nullLabel={t('company.teams.noManager')}
      />
    </FormDialog>
  );
}
