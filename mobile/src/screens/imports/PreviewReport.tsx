import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FullImportReport } from '../../api/imports';
import { Banner } from '../../components/Banner';
import { ListRow } from '../../components/ListRow';
import { ChangeRow } from './ChangeRow';
import { ColumnMapping } from './ColumnMapping';
import type { ImportOptionsProps } from './import-options';
import { QuestionCard } from './QuestionCard';
import { ReportSection } from './ReportSection';

function ReportNotes({ report }: { report: FullImportReport }): ReactNode {
  const { t } = useTranslation();
  const { added, changed, repeated, errors } = report.counts;
  if (errors > 0)
    return <Banner tone="danger" message={t('imports.fixErrors', { count: errors })} />;
  if (!report.canSave) return null;
  if (added + changed === 0) return <Banner tone="success" message={t('imports.upToDate')} />;

  const notes: string[] = [t('imports.ready')];
  if ('newTeamCount' in report) {
    const { newTeamCount, newTeamNames } = report;
    if (added > 0) notes.push(t('imports.willInvite', { count: added }));
    if (newTeamCount > 0)
      notes.push(t('imports.newTeams', { count: newTeamCount, names: newTeamNames.join(', ') }));
  }
  if (repeated > 0) notes.push(t('imports.repeated', { count: repeated }));
  return <Banner tone="info" message={notes.join(' ')} />;
}

export function PreviewReport(props: ImportOptionsProps): ReactNode {
  const { t } = useTranslation();
  const { report } = props;
  const { counts } = report;
  return (
    <>
      {report.questions.map((question) => (
        <QuestionCard key={question.message} {...props} question={question} />
      ))}
      <ReportNotes report={report} />
      <ReportSection
        title={t('imports.counts.errors')}
        totalCount={counts.errors}
        rows={report.errors.map(({ line, message }, index) => (
          <ListRow
            key={index}
            icon="alert-circle"
            tone="danger"
            title={t('imports.line', { line })}
            hint={message}
          />
        ))}
      />
      <ColumnMapping {...props} />
      <ReportSection
        title={t('imports.changes')}
        totalCount={counts.added + counts.changed}
        rows={report.changes.map((change, index) => (
          <ChangeRow key={index} change={change} />
        ))}
      />
    </>
  );
}
