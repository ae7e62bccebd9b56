import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

// The headless shell opens a page with a third of the full browser's CPU time.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

function findChromium(): string {
  const directories = process.env.PATH?.split(delimiter) ?? [];
  const candidates = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH || candidates.find(existsSync);
  if (!executablePath)
    throw new Error(
      'Chromium is not on PATH.\nInstall it, or set CHROMIUM_PATH to its executable.',
    );
  return executablePath;
}

/**
 * Playwright's launch options for the installed Chromium, with a test pattern as its camera. Every
 * camera prompt gets `cameraAnswer`, whatever permissions the browser context has.
 */
export function getLaunchOptions(cameraAnswer: 'allow' | 'deny' = 'allow'): {
  executablePath: string;
  args: string[];
} {
  const promptFlag = `--use-fake-ui-for-media-stream${cameraAnswer === 'deny' ? '=deny' : ''}`;
  return {
    executablePath: findChromium(),
    args: ['--disable-gpu', '--use-fake-device-for-media-stream', promptFlag],
  };
}
