import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';
import { expect, test } from '@playwright/test';
import { isToolingSource, listBundledSources } from '../support/source-maps';

const MOBILE_URL = new URL('../../mobile/', import.meta.url);
const EXPORT_TIMEOUT_MS = 900_000;

async function runExpo(args) {
  const cliPath = createRequire(MOBILE_URL).resolve('expo/bin/cli');
  const { stdout } = await promisify(execFile)(process.execPath, [cliPath, ...args], {
    cwd: MOBILE_URL,
    env: { ...process.env, EXPO_OFFLINE: '1', API_URL: 'https://hr.example.test' },
  });
  return stdout;
}

for (const platform of ['ios', 'android']) {
  test(`the ${platform} bundle exports and holds nothing from dev/`, async () => {
    test.setTimeout(EXPORT_TIMEOUT_MS);
    const outputDirectory = test.info().outputPath('bundle');
    const options = ['--no-bytecode', '--no-minify', '--source-maps'];

    await runExpo(['export', ...options, '--platform', platform, '--output-dir', outputDirectory]);

    const sources = await listBundledSources(outputDirectory);
    expect(sources).toContain('/mobile/index.ts');
    expect(sources.filter(isToolingSource)).toEqual([]);
  });
}

test.describe('the native configuration', () => {
  let manifest;
  let infoPlist;
  test.beforeAll(async () => {
    const { _internal } = JSON.parse(await runExpo(['config', '--type', 'introspect', '--json']));
    manifest = _internal.modResults.android.manifest.manifest;
    infoPlist = _internal.modResults.ios.infoPlist;
  });

  test('forbids cleartext traffic', () => {
    expect(manifest.application[0].$['android:usesCleartextTraffic']).toBe('false');
    expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
  });

  test('turns Android backup off', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('requests only the Android permissions in use', () => {
    const permissions = manifest['uses-permission']
      .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
      .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''));
    expect(permissions.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'INTERNET',
      'VIBRATE',
    ]);
  });

  test('describes only the iOS permissions in use', () => {
    const permissions = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
    expect(permissions.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });
});
