import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

/** Stored with every value. A release that changes a stored shape raises it and migrates on read. */
const FORMAT_VERSION = 1;

const getStorageKey = (name: string): string => `shiftlark/${name}`;

export async function readStoredValue<Value>(name: string): Promise<Value | undefined> {
  const text = await AsyncStorage.getItem(getStorageKey(name));
  if (text === null) return undefined;
  const { value } = JSON.parse(text) as { value?: Value };
  if (value === undefined) throw new Error(`Stored item ${name} has no value field`);
  return value;
}

export async function writeStoredValue(name: string, value: unknown): Promise<void> {
  await AsyncStorage.setItem(
    getStorageKey(name),
    JSON.stringify({ version: FORMAT_VERSION, value }),
  );
}

export async function removeStoredValue(name: string): Promise<void> {
  await AsyncStorage.removeItem(getStorageKey(name));
}

export async function listStoredNames(prefix: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys
    .filter((key) => key.startsWith(getStorageKey(prefix)))
    .map((key) => key.slice(getStorageKey('').length));
}

/**
 * Calls `listener` when another browser tab changes a value whose name starts with `prefix`.
 * Returns a function that removes the listener.
 */
export function addStorageListener(prefix: string, listener: () => void): () => void {
  if (Platform.OS !== 'web') return () => undefined;
  function handleChange({ key }: StorageEvent): void {
    if (key?.startsWith(getStorageKey(prefix))) listener();
  }
  window.addEventListener('storage', handleChange);
  return () => window.removeEventListener('storage', handleChange);
}
