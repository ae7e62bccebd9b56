import type { Language, TableFormat } from '@shiftlark/domain/enums';
import type { ImportField, ImportKind } from '@shiftlark/domain/imports/fields';
import { addDays } from '@shiftlark/domain/time/dates';
import { getCurrentDate, type Actor, type Context } from '../../core/context';
import { selectMember } from '../../db/queries/members';
import type { ColumnType, TableCell } from '../../formats/table';
import { createTableDownload } from '../../formats/table-download';
import type { Download } from '../../http/route';
import { translate } from '../../i18n/translate';

const COLUMN_WIDTH = 28;

interface TemplateColumn {
  field: ImportField;
  example: TableCell;
  type?: ColumnType;
}

/** The example row is the actor's own, so that leaving it in the file invites nobody. */
async function listTemplateColumns(
  context: Context,
  actor: Actor,
  kind: ImportKind,
  language: Language,
): Promise<TemplateColumn[]> {
  if (kind === 'shifts') {
    return [
      { field: 'email', example: actor.member.email },
      { field: 'date', example: addDays(getCurrentDate(context, actor.company), 1), type: 'date' },
      { field: 'start', example: '09:00' },
      { field: 'end', example: '17:30' },
      { field: 'breakMinutes', example: 30, type: 'integer' },
    ];
  }
  const member = await selectMember(context.db, actor.member.id);
  return [
    { field: 'displayName', example: member.displayName },
    { field: 'email', example: member.email },
    { field: 'role', example: translate(language, `terms.roles.${member.role}`) },
    { field: 'team', example: member.teamName },
    { field: 'manager', example: null },
    { field: 'employeeNumber', example: member.employeeNumber },
  ];
}

export async function createImportTemplate(
  context: Context,
  actor: Actor,
  { kind, format, language }: { kind: ImportKind; format: TableFormat; language: Language },
): Promise<Download> {
  const columns = await listTemplateColumns(context, actor, kind, language);
  return createTableDownload(
    {
      name: translate(language, `imports.sheetNames.${kind}`),
      columns: columns.map(({ field, type = 'text' }) => ({
        heading: translate(language, `terms.importFields.${field}`),
        type,
        width: COLUMN_WIDTH,
      })),
      rowChunks: [[columns.map(({ example }) => example)]],
    },
    { baseName: translate(language, `imports.templateNames.${kind}`), format, language },
  );
}
