import AsyncStorage from '@react-native-async-storage/async-storage';

/** Stored with every value. A release that changes a stored shape raises it and migrates on read. */
const FORMAT_VERSION = 1;

const getStorageKey = (name: string): string => `shiftlark/${name}`;

export async function readStoredValue<Value>(name: string): Promise<Value | undefined> {
  const text = await AsyncStorage.getItem(getStorageKey(name));
  return text === null ? undefined : (JSON.parse(text) as { value: Value }).value;
}

export async function writeStoredValue(name: string, value: unknown): Promise<void> {
  await AsyncStorage.setItem(
    getStorageKey(name),
    JSON.stringify({ version: FORMAT_VERSION, value }),
  );
}
