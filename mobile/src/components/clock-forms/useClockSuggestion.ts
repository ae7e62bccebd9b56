import { suggestClocks } from '@shiftlark/domain/attendance/manual-clocks';
import type { ClockType } from '@shiftlark/domain/enums';
import { formatDate, formatTime } from '@shiftlark/domain/format';
import { createBlankClockTime, toClockTimeInput } from '@shiftlark/domain/schemas/clock-time';
import type { LocalDate } from '@shiftlark/domain/time/units';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { useLanguage } from '../../hooks/useLanguage';
import { useMembership } from '../../hooks/useMembership';
import { useNow } from '../../hooks/useNow';
import type { ClockDraft } from './clock-draft';
import {
  buildWorkDaysTimeline,
  useNearbyWorkDays,
  type ProposedChanges,
} from './useNearbyWorkDays';

interface SuggestionOptions {
  memberId: string | null;
  /** The work day that may lack a clock. Nothing is suggested without it. */
  date: LocalDate | undefined;
  /** Limits the suggestion to this type. */
  type: ClockType | undefined;
  draft: ClockDraft;
  changes?: ProposedChanges;
  onPrefill: (draft: ClockDraft) => void;
}

/**
 * Prefills the clock that a work day lacks, once for each member and never over an edited draft.
 * Returns the text that explains the suggestion, if there is one.
 */
export function useClockSuggestion({
  memberId,
  date,
  type,
  draft,
  changes,
  onPrefill,
}: SuggestionOptions): string | undefined {
  const { t } = useTranslation();
  const language = useLanguage();
  const { timezone } = useMembership().company;
  const now = useNow();
  const { currentData: days, isFetching } = useNearbyWorkDays(memberId, date);
  const suggestions =
    days && date ? suggestClocks(buildWorkDaysTimeline(days, changes), date, now) : [];
  const suggestion = suggestions.find((other) => !type || other.type === type);
  const lastPrefillRef = useRef<{ memberId: string | null; draft: ClockDraft }>({
    memberId: null,
    draft,
  });

  const prefillDraft = useEffectEvent(() => {
    const last = lastPrefillRef.current;
    const isEdited = draft.type !== last.draft.type || !shallowEqual(draft.at, last.draft.at);
    if (!date || isEdited || memberId === last.memberId) return;
    const newDraft = {
      type: suggestion?.type ?? draft.type,
      at: suggestion?.at ? toClockTimeInput(suggestion.at, timezone) : createBlankClockTime(date),
    };
    lastPrefillRef.current = { memberId, draft: newDraft };
    onPrefill(newDraft);
  });
  const isLoaded = days !== undefined && !isFetching;
  useEffect(() => {
    if (isLoaded) prefillDraft();
  }, [isLoaded, memberId]);

  if (!suggestion || !date) return undefined;
  const problem = t(`team.form.suggestion.${suggestion.type}`, {
    date: formatDate(date, language, 'weekdayDayMonth'),
  });
  if (!suggestion.at) return problem;
  const time = formatTime(suggestion.at, timezone);
  return `${problem} ${t(`team.form.suggestion.${suggestion.isEstimate ? 'estimate' : 'shift'}`, { time })}`;
}
