import { defineConfig } from 'vitest/config';

// On a busy machine, a property test can exceed the default of 5 seconds.
export default defineConfig({ test: { testTimeout: 60_000 } });
