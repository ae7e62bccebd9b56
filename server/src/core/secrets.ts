import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Settings } from './settings';

/** A keyed hash of `value`. `purpose` keeps a signature for one use from being valid for another. */
export function createSignature(settings: Settings, purpose: string, value: string): string {
  return createHmac('sha256', settings.APP_SECRET)
    .update(`${purpose}:${value}`)
    .digest('base64url');
}

/** Compares in constant time. */
export function areSecretsEqual(first: string, second: string): boolean {
  const firstBytes = Buffer.from(first);
  const secondBytes = Buffer.from(second);
  return firstBytes.length === secondBytes.length && timingSafeEqual(firstBytes, secondBytes);
}
