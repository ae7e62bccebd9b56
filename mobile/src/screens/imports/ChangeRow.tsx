import { ROLES } from '@shiftlark/domain/enums';
import { formatDate, formatShiftTimes } from '@shiftlark/domain/format';
import type { ImportField } from '@shiftlark/domain/imports/fields';
import type { PeopleImportReport, ShiftImportReport } from '@shiftlark/domain/schemas/imports';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { useLanguage } from '../../hooks/useLanguage';

type PersonChange = PeopleImportReport['changes'][number];
type ShiftChange = ShiftImportReport['changes'][number];

export function ChangeRow({ change }: { change: PersonChange | ShiftChange }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const isAdded = change.action === 'added';

  function formatValue(field: ImportField, value: string | null): string {
    const role = field === 'role' && ROLES.find((candidate) => candidate === value);
    return role ? t(`terms.roles.${role}`) : (value ?? t('imports.noValue'));
  }

  function describePerson({ email, fields }: PersonChange): string {
    const descriptions = fields
      .filter(({ field }) => !isAdded || (field !== 'displayName' && field !== 'email'))
      .map(({ field, from, to }) => {
        const values = (isAdded ? [to] : [from, to]).map((value) => formatValue(field, value));
        return `${t(`terms.importFields.${field}`)}: ${values.join(' → ')}`;
      });
    return `${email}\n${descriptions.join(isAdded ? ' · ' : '\n')}`;
  }

  function formatTimes({ start, end, breakMinutes }: NonNullable<ShiftChange['previous']>): string {
    const times = formatShiftTimes({ start, end });
    return breakMinutes > 0 ? t('imports.timesWithBreak', { times, breakMinutes }) : times;
  }

  function describeShift(shift: ShiftChange): string {
    const versions = shift.previous ? [shift.previous, shift] : [shift];
    return `${formatDate(shift.date, language)} · ${versions.map(formatTimes).join(' → ')}`;
  }

  return (
    <ListRow
      title={change.memberName}
      hint={'fields' in change ? describePerson(change) : describeShift(change)}
      trailing={
        <Pill tone={isAdded ? 'success' : 'info'} label={t(`imports.actions.${change.action}`)} />
      }
    />
  );
}
