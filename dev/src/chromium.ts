import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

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

/** Playwright's launch options for the installed Chromium, with a test pattern as its camera. */
export function getLaunchOptions(): { executablePath: string; args: string[] } {
  return { executablePath: findChromium(), args: ['--use-fake-device-for-media-stream'] };
}
