import { fileURLToPath } from 'node:url';
import { parseSettings, type Settings } from '@shiftlark/server/core/settings';
import { ensureDevDatabase } from './database';
import type { Inbox } from './inbox';

/** This computer's address on the local network, to serve a phone. Unset, only loopback is served. */
export const LAN_ADDRESS = process.env.LAN_ADDRESS || undefined;
export const HOST = LAN_ADDRESS ?? '127.0.0.1';
export const API_PORT = process.env.PORT || '3000';
export const APP_PORT = process.env.APP_PORT || '8081';
export const API_URL = `http://${LAN_ADDRESS ?? 'localhost'}:${API_PORT}`;
export const APP_ORIGIN = `http://localhost:${APP_PORT}`;

/** Creates the dev database if it is missing. Mail and files never leave this computer. */
export async function loadDevSettings(inbox: Inbox): Promise<Settings> {
  return parseSettings({
    DATABASE_URL: await ensureDevDatabase(),
    SMTP_URL: inbox.url,
    MAIL_FROM: 'Shiftlark <no-reply@shiftlark.test>',
    PUBLIC_URL: APP_ORIGIN,
    CORS_ORIGINS: `${APP_ORIGIN},http://${HOST}:${APP_PORT}`,
    // Constant, so that invite codes survive a restart.
    APP_SECRET: 'shiftlark-development-only-secret',
    HOST,
    PORT: API_PORT,
    FILES_DIR: fileURLToPath(new URL('../.data/files', import.meta.url)),
    LOG_LEVEL: process.env.LOG_LEVEL || 'warn',
  });
}
