import { formatTime } from '@shiftlark/domain/format';
import { memoize } from '@shiftlark/domain/memoize';
import { manualClockSchema, type ManualClock } from '@shiftlark/domain/schemas/clock-events';
import { createBlankClockTime, createClockTimeSchema } from '@shiftlark/domain/schemas/clock-time';
import { randomUUID } from 'expo-crypto';
import { useMemo, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAddManualClockMutation } from '../../api/clock-events';
import {
  clockFormParamsSchema,
  type ClockFormParams,
} from '../../components/clock-forms/clock-draft';
import { ClockReasonField } from '../../components/clock-forms/ClockReasonField';
import { ClockTimeField } from '../../components/clock-forms/ClockTimeField';
import { ClockTypeField } from '../../components/clock-forms/ClockTypeField';
import { PairingNote } from '../../components/clock-forms/PairingNote';
import { PreviewedWorkDay } from '../../components/clock-forms/PreviewedWorkDay';
import { useClockPreview } from '../../components/clock-forms/useClockPreview';
import { useClockSuggestion } from '../../components/clock-forms/useClockSuggestion';
import { FormCard, FormScreen } from '../../components/forms/FormScreen';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { MemberField } from '../../components/people/MemberField';
import { useMembership } from '../../hooks/useMembership';
import { useToday } from '../../hooks/useNow';
import type { ScreenComponentProps } from '../../navigation/screen-definition';
import { useScreenExit } from '../../navigation/useScreenExit';
import { showHapticToast } from '../../services/feedback';
import { usePairingConfirmation } from './usePairingConfirmation';
import { useSuggestedDate } from './useSuggestedDate';

type Defaults = ClockFormParams & { reason?: string };

interface AddClockFormProps {
  defaults: Defaults;
  /** Called in place of leaving the screen, after saving an `in` that lacks its `out`. */
  onContinue: (defaults: Defaults) => void;
}

function AddClockForm({ defaults, onContinue }: AddClockFormProps): ReactNode {
  const { t } = useTranslation();
  const { closeScreen } = useScreenExit();
  const { timezone } = useMembership().company;
  const today = useToday();
  const [addManualClock] = useAddManualClockMutation();
  const { confirmPairing, dialog } = usePairingConfirmation();
  // Only a resend of the same values is a retry. The server would ignore edits under a stored id.
  const [getClockId] = useState(() => memoize<string, string>(() => randomUUID()));

  const schema = useMemo(
    () =>
      manualClockSchema
        .omit({ id: true })
        .extend({ at: createClockTimeSchema(timezone, Date.now) }),
    [timezone],
  );
  const form = useSchemaForm(schema, {
    memberId: defaults.memberId ?? null,
    type: defaults.type ?? 'in',
    at: createBlankClockTime(defaults.date ?? today),
    reason: defaults.reason ?? '',
  });
  const [memberId, type, at] = useWatch({
    control: form.control,
    name: ['memberId', 'type', 'at'],
  });
  const { query, date, preview, fetchPreview } = useClockPreview(memberId, { type, at });
  const suggestedDate = useSuggestedDate(defaults.date ? null : memberId);
  const suggestionText = useClockSuggestion({
    memberId,
    date: defaults.date ?? suggestedDate,
    type: defaults.type,
    draft: { type, at },
    onPrefill(draft) {
      form.setValue('type', draft.type);
      form.setValue('at', draft.at);
      form.clearErrors('at');
    },
  });

  async function saveClock(values: Omit<ManualClock, 'id'>): Promise<void> {
    const id = getClockId(JSON.stringify(values));
    const currentPreview = await fetchPreview(id);
    if (!(await confirmPairing(currentPreview))) return;
    const clock = await addManualClock({ ...values, id }).unwrap();
    showHapticToast(
      t(`team.addClock.saved.${clock.type}`, { time: formatTime(clock.at, clock.timezone) }),
    );
    if (currentPreview?.isOutMissing) {
      onContinue({
        memberId: clock.memberId,
        date: currentPreview.date,
        type: 'out',
        reason: values.reason,
      });
    } else {
      closeScreen();
    }
  }

  return (
    <FormScreen
      title={t('navigation.destinations.AddClock')}
      subtitle={t('team.addClock.subtitle')}
      form={form}
      onSubmit={saveClock}
      submitLabel={t('team.addClock.save')}
    >
      <FormCard>
        <MemberField
          form={form}
          name="memberId"
          label={t('terms.roles.employee')}
          filter={{ status: 'active' }}
        />
        <ClockTypeField form={form} name="type" />
        <ClockTimeField form={form} name="at" hint={suggestionText} />
        <PairingNote preview={preview} />
        <ClockReasonField form={form} name="reason" problem="missingClock" />
      </FormCard>
      {memberId ? <PreviewedWorkDay query={query} date={date} /> : null}
      {dialog}
    </FormScreen>
  );
}

export function AddClockScreen({ route }: ScreenComponentProps<'AddClock'>): ReactNode {
  const [nextDefaults, setNextDefaults] = useState<Defaults>();
  const defaults = nextDefaults ?? clockFormParamsSchema.parse(route.params);
  return (
    <AddClockForm key={JSON.stringify(defaults)} defaults={defaults} onContinue={setNextDefaults} />
  );
}
