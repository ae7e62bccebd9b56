import { startTemporaryServer } from '@shiftlark/dev/temporary-server';
import { expect, onTestFinished, test, vi } from 'vitest';

const CLIENT_ADDRESS = '203.0.113.9';

test.each([
  ['127.0.0.1', CLIENT_ADDRESS],
  ['', '127.0.0.1'],
])(
  'with TRUSTED_PROXIES="%s", a forwarded request is limited as %s',
  async (proxies, expectedAddress) => {
    const server = await startTemporaryServer({ environment: { TRUSTED_PROXIES: proxies } });
    onTestFinished(() => server.stop());
    const consumeQuota = vi.spyOn(server.context.rateLimiter, 'consumeQuota');

    await fetch(`${server.url}/auth/otp/request`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'x-forwarded-for': CLIENT_ADDRESS },
      body: JSON.stringify({ email: 'eva@example.test' }),
    });

    expect(consumeQuota).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'codes_per_ip' }),
      expectedAddress,
    );
  },
);
