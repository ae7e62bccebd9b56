/** A `PushGateway` whose messages the test emits. */
export function createMemoryPushGateway() {
  const messageHandlers = new Set();
  const openHandlers = new Set();
  const createSubscriber = (handlers) => (handler) => {
    handlers.add(handler);
    return () => handlers.delete(handler);
  };
  const createEmitter =
    (handlers) =>
    (...alerts) =>
      Promise.all([...handlers].map((handler) => handler({ alerts })));

  return {
    register: async () => 'memory-push-token',
    onMessage: createSubscriber(messageHandlers),
    onOpen: createSubscriber(openHandlers),
    emitMessage: createEmitter(messageHandlers),
    emitOpen: createEmitter(openHandlers),
  };
}
