/** Records on the device: one key each, versioned, and validated when read. */

import AsyncStorage from '@react-native-async-storage/async-storage';

const PREFIX = 'casefork/';
const SET_ASIDE = `${PREFIX}set-aside/`;

export interface RecordFormat<Value> {
  /** The middle of each key: `casefork/<name>/<id>`. */
  name: string;
  schema: { parse(data: unknown): Value };
  /** The first turns version 1 into 2, the next 2 into 3. Their number sets the current version. */
  migrations?: readonly ((data: unknown) => unknown)[];
}

export interface StoredRecords<Value> {
  records: Record<string, Value>;
  /** Whether any value could not be read. It is kept under another key, and the rest are whole. */
  damaged: boolean;
}

function keyOf({ name }: RecordFormat<unknown>, id: string): string {
  return `${PREFIX}${name}/${id}`;
}

function versionOf({ migrations = [] }: RecordFormat<unknown>): number {
  return migrations.length + 1;
}

async function keysUnder(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

function decode<Value>(format: RecordFormat<Value>, stored: string): Value {
  const { version, data } = JSON.parse(stored) as { version: number; data: unknown };
  if (!Number.isInteger(version) || version < 1 || version > versionOf(format)) {
    throw new Error('Unknown format version.');
  }
  const migrations = format.migrations?.slice(version - 1) ?? [];
  return format.schema.parse(migrations.reduce((older, migrate) => migrate(older), data));
}

/** Rejects when the device cannot be read, or when a bad value could not be put in safety. */
export async function readRecords<Value>(
  format: RecordFormat<Value>
): Promise<StoredRecords<Value>> {
  const prefix = keyOf(format, '');
  const found: StoredRecords<Value> = { records: {}, damaged: false };
  for (const [key, stored] of await AsyncStorage.multiGet(await keysUnder(prefix))) {
    if (stored === null) continue;
    try {
      found.records[key.slice(prefix.length)] = decode(format, stored);
    } catch {
      await AsyncStorage.setItem(`${SET_ASIDE}${Date.now()}/${key.slice(PREFIX.length)}`, stored);
      await AsyncStorage.removeItem(key);
      found.damaged = true;
    }
  }
  return found;
}

/** Stores a record, or removes it when there is no value. */
export function writeRecord<Value>(
  format: RecordFormat<Value>,
  id: string,
  data: Value | undefined
): Promise<void> {
  return data === undefined
    ? AsyncStorage.removeItem(keyOf(format, id))
    : AsyncStorage.setItem(keyOf(format, id), JSON.stringify({ version: versionOf(format), data }));
}

export async function eraseRecords(): Promise<void> {
  await Promise.all((await keysUnder(PREFIX)).map((key) => AsyncStorage.removeItem(key)));
}
