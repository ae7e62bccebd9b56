import type { DateRange, LocalDate } from '@shiftlark/domain/time/units';
import { useEffect, useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { BulkChange } from '../../../api/roster';
import { FormScreen } from '../../../components/forms/FormScreen';
import type { SchemaForm } from '../../../components/forms/useSchemaForm';
import { returnToScreen } from '../../../navigation/navigate';
import { PreviewSheet, type BulkSummary } from './PreviewSheet';

interface BulkChangeFormProps<Values extends FieldValues, Body> {
  title: string;
  subtitle: string;
  form: SchemaForm<Values, Body>;
  sendChange: (change: BulkChange<Body>) => { unwrap: () => Promise<BulkSummary> };
  /** The dates that `body` affects. */
  getRange: (body: Body) => DateRange;
  /** A line of the preview, for input that can be scrolled out of view. */
  describeBody?: (body: Body) => string;
  children: ReactNode;
}

/** Previews a change to many shifts, saves it once confirmed, and shows the roster where it begins. */
export function BulkChangeForm<Values extends FieldValues, Body>({
  form,
  sendChange,
  getRange,
  describeBody,
  children,
  ...headerProps
}: BulkChangeFormProps<Values, Body>): ReactNode {
  const { t } = useTranslation();
  const [preview, setPreview] = useState<{ body: Body; summary: BulkSummary }>();
  const [firstSavedDate, setFirstSavedDate] = useState<LocalDate>();

  // Navigates after the reset form has rendered, so that its discard guard does not intercept.
  useEffect(() => {
    if (firstSavedDate) returnToScreen('Roster', { date: firstSavedDate });
  }, [firstSavedDate]);

  async function loadPreview(body: Body): Promise<void> {
    Keyboard.dismiss();
    setPreview({ body, summary: await sendChange({ body, isPreview: true }).unwrap() });
  }

  async function saveChange(body: Body): Promise<BulkSummary> {
    const summary = await sendChange({ body, isPreview: false }).unwrap();
    const firstAddedDate = 'firstAddedDate' in summary ? summary.firstAddedDate : null;
    form.reset(form.getValues());
    setPreview(undefined);
    setFirstSavedDate(firstAddedDate ?? getRange(body).from);
    return summary;
  }

  return (
    <>
      <FormScreen
        {...headerProps}
        form={form}
        submitLabel={t('schedule.preview.open')}
        submitIcon="eye-outline"
        onSubmit={loadPreview}
      >
        {children}
      </FormScreen>
      {preview && (
        <PreviewSheet
          range={getRange(preview.body)}
          description={describeBody?.(preview.body)}
          summary={preview.summary}
          onSave={() => saveChange(preview.body)}
          onClose={() => setPreview(undefined)}
        />
      )}
    </>
  );
}
