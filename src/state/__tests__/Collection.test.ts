import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod/v3';

import {
  createCollection,
  eraseEverything,
  retryUnsaved,
  useStorageTrouble,
} from '@state/Collection';

const FORMAT = { name: 'notes', schema: z.object({ words: z.array(z.string()) }) };
const note = (...words) => ({ words });
const put = (id, data, version = 1) =>
  AsyncStorage.setItem(`casefork/notes/${id}`, JSON.stringify({ version, data }));

async function afterRestart(format = FORMAT) {
  const { store, ready } = createCollection(format);
  await ready;
  return store.getState().records;
}

beforeEach(eraseEverything);

test('a write made while the device is still being read loses nothing', async () => {
  await Promise.all([put('a', note('first')), put('b', note('second'))]);
  const keys = await AsyncStorage.getAllKeys();
  AsyncStorage.getAllKeys.mockImplementationOnce(
    () => new Promise((resolve) => setTimeout(resolve, 30, keys))
  );

  const notes = createCollection(FORMAT);
  await Promise.all([
    notes.update('c', () => note('third')),
    notes.update('a', (current) => note(...(current?.words ?? []), 'more')),
  ]);
  expect(await afterRestart()).toEqual({
    a: note('first', 'more'),
    b: note('second'),
    c: note('third'),
  });
});

test.each([
  ['cut short', '{"version":1,"data":{"wor'],
  ['of the wrong shape', '{"version":1,"data":{"words":7}}'],
  ['null', 'null'],
  ['from a later version of the app', '{"version":2,"data":{"words":[]}}'],
])('a value that is %s is kept aside and reported, and the others survive', async (_, bad) => {
  await put('good', note('fine'));
  await AsyncStorage.setItem('casefork/notes/bad', bad);

  expect(await afterRestart()).toEqual({ good: note('fine') });
  expect(useStorageTrouble.getState().damaged).toBe(true);
  await createCollection(FORMAT).update('bad', () => note('new'));
  const everything = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(everything).toContainEqual([expect.stringMatching(/set-aside\/\d+\/notes\/bad$/), bad]);
});

test('when the device cannot be read at all, nothing is written over it', async () => {
  await put('a', note('precious'));
  AsyncStorage.multiGet.mockRejectedValueOnce(new Error('Row too big'));
  expect(await createCollection(FORMAT).update('a', () => note('blank'))).toBe(false);
  expect(await afterRestart()).toEqual({ a: note('precious') });
});

test('a refused write is reported, stays in memory, and can be tried again', async () => {
  const notes = createCollection(FORMAT);
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));
  expect(await notes.update('a', () => note('typed'))).toBe(false);
  expect(notes.store.getState().records).toEqual({ a: note('typed') });
  expect(Object.keys(useStorageTrouble.getState().unsaved)).toEqual(['notes/a']);

  await retryUnsaved();
  expect(useStorageTrouble.getState().unsaved).toEqual({});
  expect(await afterRestart()).toEqual({ a: note('typed') });
});

test('an older version is read through its migrations', async () => {
  await Promise.all([put('old', 'one two'), put('current', note('three'), 2)]);
  const migrations = [(text) => note(...text.split(' '))];
  expect(await afterRestart({ ...FORMAT, migrations })).toEqual({
    old: note('one', 'two'),
    current: note('three'),
  });
});

test('removing and erasing reach the device, and leave what is not ours', async () => {
  await AsyncStorage.setItem('another-app', 'kept');
  const notes = createCollection(FORMAT);
  await Promise.all(['a', 'b'].map((id) => notes.update(id, () => note(id))));
  await notes.update('a', () => undefined);
  expect(await afterRestart()).toEqual({ b: note('b') });

  await eraseEverything();
  expect(notes.store.getState().records).toEqual({});
  expect(await AsyncStorage.getAllKeys()).toEqual(['another-app']);
});

test('a change that lands while everything is being erased brings nothing back', async () => {
  const notes = createCollection(FORMAT);
  await notes.update('a', () => note('private'));
  let late;
  AsyncStorage.removeItem.mockImplementationOnce(async (key) => {
    await AsyncStorage.multiRemove([key]);
    late = notes.update('a', (current) => current && note(...current.words, 'answer'));
  });

  await eraseEverything();
  await late;
  expect(await afterRestart()).toEqual({});
});

test('records that were still being read do not outlive an erasure', async () => {
  await put('a', note('private'));
  const stored = await AsyncStorage.multiGet(['casefork/notes/a']);
  AsyncStorage.multiGet.mockImplementationOnce(
    () => new Promise((resolve) => setTimeout(resolve, 30, stored))
  );

  const notes = createCollection(FORMAT);
  await Promise.all([eraseEverything(), notes.ready]);
  expect(notes.store.getState().records).toEqual({});
});
