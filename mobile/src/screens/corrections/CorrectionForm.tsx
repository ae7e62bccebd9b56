import type { ClockTimes } from '@shiftlark/domain/attendance/timeline';
import type { ClockDetail } from '@shiftlark/domain/schemas/clock-events';
import { createBlankClockTime, toClockTimeInput } from '@shiftlark/domain/schemas/clock-time';
import { randomUUID } from 'expo-crypto';
import { useMemo, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCreateRequestMutation } from '../../api/requests';
import type { ClockFormParams } from '../../components/clock-forms/clock-draft';
import { ClockReasonField } from '../../components/clock-forms/ClockReasonField';
import { ClockTimeField } from '../../components/clock-forms/ClockTimeField';
import { ClockTypeField } from '../../components/clock-forms/ClockTypeField';
import { PairingNote } from '../../components/clock-forms/PairingNote';
import { PreviewedWorkDay } from '../../components/clock-forms/PreviewedWorkDay';
import { useClockPreview } from '../../components/clock-forms/useClockPreview';
import { useClockSuggestion } from '../../components/clock-forms/useClockSuggestion';
import { ChipField } from '../../components/forms/ChipField';
import { FormCard, FormScreen } from '../../components/forms/FormScreen';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { useMembership } from '../../hooks/useMembership';
import { useToday } from '../../hooks/useNow';
import { useScreenExit } from '../../navigation/useScreenExit';
import { showToast } from '../../services/feedback';
import { createCorrectionFormSchema, type CorrectionValues } from './correction-schema';
import { WrongClockCard } from './WrongClockCard';

export interface CorrectionDefaults extends Pick<ClockFormParams, 'type' | 'date' | 'at'> {
  /** The `in` that was just proposed, when the form goes on to its `out`. */
  addedClock?: ClockTimes;
  reason?: string;
}

interface CorrectionFormProps {
  defaults: CorrectionDefaults;
  /** Called in place of leaving the screen, after proposing an `in` that lacks its `out`. */
  onContinue?: (defaults: CorrectionDefaults) => void;
  /** The clock to replace or remove. Without it, the form proposes a missing clock. */
  wrongClock?: ClockDetail;
}

export function CorrectionForm({
  defaults,
  onContinue,
  wrongClock,
}: CorrectionFormProps): ReactNode {
  const { t } = useTranslation();
  const { closeScreen } = useScreenExit();
  const { member, company } = useMembership();
  const today = useToday();
  const [createRequest] = useCreateRequestMutation();
  const [requestId] = useState(() => randomUUID());

  const schema = useMemo(
    () => createCorrectionFormSchema(company.timezone, wrongClock),
    [company.timezone, wrongClock],
  );
  const form = useSchemaForm(schema, {
    action: 'propose',
    clockType: defaults.type ?? 'in',
    clockAt: defaults.at
      ? toClockTimeInput(defaults.at, company.timezone)
      : createBlankClockTime(defaults.date ?? today),
    reason: defaults.reason ?? '',
  });
  const [action, type, at] = useWatch({
    control: form.control,
    name: ['action', 'clockType', 'clockAt'],
  });
  const changes = { removedClockId: wrongClock?.id, addedClock: defaults.addedClock };
  const { query, date, preview } = useClockPreview(member.id, { type, at }, changes);
  const suggestionText = useClockSuggestion({
    memberId: member.id,
    date: defaults.at ? undefined : (defaults.date ?? today),
    type: defaults.type,
    draft: { type, at },
    changes,
    onPrefill(draft) {
      form.setValue('clockType', draft.type);
      form.setValue('clockAt', draft.at);
      form.clearErrors('clockAt');
    },
  });

  async function sendCorrection(values: CorrectionValues): Promise<void> {
    await createRequest({
      ...values,
      id: requestId,
      type: 'correction',
      wrongClockId: wrongClock?.id ?? null,
      attachments: [],
    }).unwrap();
    showToast(t('team.correction.sent'));
    if (onContinue && preview?.isOutMissing && values.clockAt) {
      onContinue({
        type: 'out',
        date,
        reason: values.reason,
        addedClock: { type: 'in', at: values.clockAt, timezone: company.timezone },
      });
    } else {
      closeScreen();
    }
  }

  return (
    <FormScreen
      title={t('terms.requestTypes.correction')}
      subtitle={t('team.correction.subtitle')}
      form={form}
      onSubmit={sendCorrection}
      submitLabel={t('team.correction.send')}
      submitIcon="paper-plane"
    >
      {wrongClock && <WrongClockCard clock={wrongClock} />}
      <FormCard>
        {wrongClock && (
          <ChipField
            form={form}
            name="action"
            label={t('team.correction.action')}
            hint={t('team.correction.actionHint')}
            options={[
              { value: 'propose', label: t('team.correction.change'), icon: 'create' },
              { value: 'remove', label: t('team.correction.remove'), icon: 'trash' },
            ]}
          />
        )}
        {action === 'propose' && (
          <>
            <ClockTypeField form={form} name="clockType" />
            <ClockTimeField form={form} name="clockAt" hint={suggestionText} />
            <PairingNote preview={preview} />
          </>
        )}
        <ClockReasonField
          form={form}
          name="reason"
          problem={wrongClock ? 'wrongClock' : 'missingClock'}
        />
      </FormCard>
      <PreviewedWorkDay query={query} date={date} />
    </FormScreen>
  );
}
