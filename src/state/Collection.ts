/** zustand stores whose records are kept on the device. */

import { create, type StoreApi, type UseBoundStore } from 'zustand';

import {
  eraseRecords,
  readRecords,
  writeRecord,
  type RecordFormat,
} from '@services/storage/DeviceStore';

interface CollectionState<Value> {
  records: Readonly<Record<string, Value>>;
  loaded: boolean;
}

export interface Collection<Value> {
  store: UseBoundStore<StoreApi<CollectionState<Value>>>;
  /** Resolves when the device has been read. */
  ready: Promise<void>;
  /**
   * Changes one record, or removes it when `change` returns nothing. A change made before the device
   * has been read waits for it. Resolves to whether the device took the write; memory has it anyway.
   */
  update(id: string, change: (current: Value | undefined) => Value | undefined): Promise<boolean>;
}

interface StorageTrouble {
  /** Something stored could not be read. */
  damaged: boolean;
  /** By record, the writes that the device refused, each as a way to try again. */
  unsaved: Record<string, () => Promise<boolean>>;
}

export const useStorageTrouble = create<StorageTrouble>(() => ({ damaged: false, unsaved: {} }));

const collections: { ready: Promise<void>; empty: () => void }[] = [];

/** Set during an erasure, when a write would put back the whole of a record just removed. */
let erasing: Promise<unknown> | undefined;

function withEntry<Value>(
  record: Record<string, Value>,
  key: string,
  value: Value | undefined
): Record<string, Value> {
  if (value !== undefined) return { ...record, [key]: value };
  const { [key]: removed, ...rest } = record;
  return removed === undefined ? record : rest;
}

/**
 * zustand's own `persist` is not used: it overwrites the device when written to before it has
 * loaded, merges values of the wrong shape, and keeps a store under one key, which Android caps.
 */
export function createCollection<Value>(format: RecordFormat<Value>): Collection<Value> {
  const store = create<CollectionState<Value>>(() => ({ records: {}, loaded: false }));
  // Records that could not be read are still on the device, and must not be written over.
  let writable = false;

  const ready = readRecords(format)
    .then((stored) => {
      writable = true;
      return stored;
    })
    .catch(() => ({ records: {}, damaged: true }))
    .then(({ records, damaged }) => {
      store.setState({ records, loaded: true });
      if (damaged) useStorageTrouble.setState({ damaged });
    });

  async function save(id: string): Promise<boolean> {
    if (erasing) await erasing;
    const saved =
      writable &&
      (await writeRecord(format, id, store.getState().records[id]).then(
        () => true,
        () => false
      ));
    useStorageTrouble.setState(({ unsaved }) => ({
      unsaved: withEntry(unsaved, `${format.name}/${id}`, saved ? undefined : () => save(id)),
    }));
    return saved;
  }

  collections.push({
    ready,
    empty() {
      writable = true;
      store.setState({ records: {} });
    },
  });

  return {
    store,
    ready,
    async update(id, change) {
      if (!store.getState().loaded) await ready;
      store.setState(({ records }) => ({ records: withEntry(records, id, change(records[id])) }));
      return save(id);
    },
  };
}

export async function retryUnsaved(): Promise<void> {
  await Promise.all(Object.values(useStorageTrouble.getState().unsaved).map((retry) => retry()));
}

export function dismissDamage(): void {
  useStorageTrouble.setState({ damaged: false });
}

async function erase(): Promise<void> {
  await Promise.all(collections.map(({ ready }) => ready));
  await eraseRecords();
  for (const { empty } of collections) empty();
  useStorageTrouble.setState(useStorageTrouble.getInitialState());
}

/** Rejects when the device refuses, and then memory keeps showing what is still stored. */
export function eraseEverything(): Promise<void> {
  const erased = erase().finally(() => (erasing = undefined));
  erasing = Promise.allSettled([erased]);
  return erased;
}
