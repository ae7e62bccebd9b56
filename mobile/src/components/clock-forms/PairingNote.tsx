import type { ManualClockPreview } from '@shiftlark/domain/attendance/manual-clocks';
import { formatDuration, formatTime } from '@shiftlark/domain/format';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../Banner';

/** Undefined for an `in` that is still open, which needs no comment. */
export function describePairing(
  { warning, pairedClock, pairSeconds, isOutMissing }: ManualClockPreview,
  t: TFunction,
): string | undefined {
  if (!pairedClock)
    return warning && t(`team.form.pairing.${isOutMissing ? 'outMissing' : 'unpaired'}`);
  const pairText = t(`team.form.pairing.${pairedClock.type}`, {
    time: formatTime(pairedClock.at, pairedClock.timezone),
    duration: formatDuration(pairSeconds),
  });
  return warning ? `${pairText} ${t(`team.form.pairing.${warning}`)}` : pairText;
}

export function PairingNote({ preview }: { preview: ManualClockPreview | undefined }): ReactNode {
  const { t } = useTranslation();
  const message = preview && describePairing(preview, t);
  if (!message) return null;
  return <Banner tone={preview.warning ? 'warning' : 'success'} message={message} />;
}
