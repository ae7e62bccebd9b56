import { removeDuplicates } from '@shiftlark/domain/collections';
import type { AlertRecord } from '@shiftlark/domain/schemas/alerts';
import { runExclusively } from '../lock';
import { readStoredValue, writeStoredValue } from '../storage';

const MAX_LEDGER_SIZE = 1000;

/** Stores the ids of `alerts` under `ledgerName`, and returns the alerts that were not there yet. */
export function claimAlerts(ledgerName: string, alerts: AlertRecord[]): Promise<AlertRecord[]> {
  return runExclusively(ledgerName, async () => {
    const claimedIds = new Set(await readStoredValue<string[]>(ledgerName));
    const latestIds = removeDuplicates([...alerts.map(({ id }) => id), ...claimedIds]);
    await writeStoredValue(
      ledgerName,
      latestIds.slice(0, Math.max(MAX_LEDGER_SIZE, alerts.length)),
    );
    return alerts.filter(({ id }) => !claimedIds.has(id));
  });
}
