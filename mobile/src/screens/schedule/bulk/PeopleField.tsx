import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/Chip';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { PickerBox } from '../../../components/forms/PickerBox';
import { useField, type FieldBinding } from '../../../components/forms/useField';
import { Column, Row } from '../../../components/layout/Stack';
import { useTeamOptions } from '../../../components/people/TeamFilter';
import { PeopleSheet, type PeopleSelection } from './PeopleSheet';
import { useMemberGroup } from './useMemberGroup';

/** With more teams than this, they are chosen in the sheet. */
const MAX_TEAM_CHIP_COUNT = 8;

/** Selects a team, or everyone without a `teamId`, in one tap. */
function GroupChip({
  label,
  teamId,
  selectedIds,
  onChange,
}: PeopleSelection & { label: string; teamId?: string }): ReactNode {
  const { memberIds, loadMemberIds } = useMemberGroup({ teamId });
  const isSelected = memberIds?.join() === selectedIds.join();
  return (
    <Chip
      role="radio"
      label={label}
      isSelected={isSelected}
      onPress={() => loadMemberIds(onChange)}
    />
  );
}

/** Holds members' ids. */
export function PeopleField<Values extends FieldValues, Output>(
  binding: FieldBinding<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  const teams = useTeamOptions();
  const { value, onChange, error } = useField(binding);
  const [isOpen, setIsOpen] = useState(false);
  const selection: PeopleSelection = { selectedIds: value, onChange };
  const count = selection.selectedIds.length;
  const label = t('schedule.people.label');
  const hasTeamChips = teams.length > 1 && teams.length <= MAX_TEAM_CHIP_COUNT;

  return (
    <Column gap="md">
      <FieldFrame label={label} error={error}>
        <PickerBox
          label={label}
          text={count > 0 ? t('schedule.people.count', { count }) : undefined}
          isInvalid={Boolean(error)}
          onPress={() => setIsOpen(true)}
        />
      </FieldFrame>
      <Row gap="sm" isWrapping role="radiogroup" aria-label={label}>
        <GroupChip {...selection} label={t('common.everyone')} />
        {hasTeamChips &&
          teams.map((team) => (
            <GroupChip key={team.value} {...selection} label={team.label} teamId={team.value} />
          ))}
      </Row>
      {isOpen && <PeopleSheet {...selection} onClose={() => setIsOpen(false)} />}
    </Column>
  );
}
