/** Chromium itself logs these for a 4xx answer or while offline, which journeys cause on purpose. */
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

/** Appends to `problems` each console error, uncaught error and request to a host but `serverUrl`'s. */
export function monitorContext(context, serverUrl, problems) {
  const serverHost = new URL(serverUrl).host;
  function checkHost(connection) {
    const { host } = new URL(connection.url());
    if (host && host !== serverHost) problems.push(`Request to ${connection.url()}`);
  }

  context.on('request', checkHost);
  context.on('page', (page) => page.on('websocket', checkHost));
  context.on('weberror', (webError) =>
    problems.push(webError.error().stack ?? webError.error().message),
  );
  context.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text()))
      problems.push(message.text());
  });
}
