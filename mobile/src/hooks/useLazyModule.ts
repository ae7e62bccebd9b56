import { useEffect, useState } from 'react';
import { createConnectionFailure } from '../services/http';
import type { Failure } from '../services/failure';

interface LazyModule<Exports> {
  /** Undefined until loaded. */
  moduleExports?: Exports;
  failure?: Failure;
  retryImport: () => void;
}

/**
 * Returns a hook that imports a module on first use, which keeps the module out of the browser's first
 * download. Unlike with `React.lazy`, a failed download does not throw and can be retried.
 */
export function createLazyModuleHook<Exports>(
  importModule: () => Promise<Exports>,
): () => LazyModule<Exports> {
  let cachedExports: Exports | undefined;

  async function loadExports(): Promise<Exports> {
    cachedExports = await importModule();
    return cachedExports;
  }

  return function useLazyModule() {
    const [moduleExports, setModuleExports] = useState(cachedExports);
    const [failure, setFailure] = useState<Failure>();

    useEffect(() => {
      if (moduleExports || failure) return;
      loadExports().then(setModuleExports, async () => setFailure(await createConnectionFailure()));
    }, [moduleExports, failure]);

    return { moduleExports, failure, retryImport: () => setFailure(undefined) };
  };
}
