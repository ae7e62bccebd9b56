import { useState } from 'react';

interface AsyncAction {
  runAction: () => Promise<void>;
  isBusy: boolean;
  /** What the last attempt threw. */
  error: unknown;
}

/** For an `action` that closes its overlay: `isBusy` stays true once it has succeeded. */
export function useAsyncAction(action: () => Promise<void>): AsyncAction {
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<unknown>();

  async function runAction(): Promise<void> {
    setIsBusy(true);
    setError(undefined);
    try {
      await action();
    } catch (cause) {
      setError(cause);
      setIsBusy(false);
    }
  }

  return { runAction, isBusy, error };
}
