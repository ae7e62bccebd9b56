/** Runs an entry point. A failure prints its message, without a stack trace, and exits with 1. */
export async function runEntryPoint(runProgram: () => Promise<void>): Promise<void> {
  try {
    await runProgram();
  } catch (error) {
    // A refused connection to a host with several addresses is an AggregateError without a message.
    const causes: unknown[] = error instanceof AggregateError ? error.errors : [error];
    for (const cause of causes) console.error(cause instanceof Error ? cause.message : cause);
    process.exit(1);
  }
}

export async function waitForStopSignal(): Promise<void> {
  await new Promise((resolve) => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}
