import { aMatter } from '@test/builders/Matters';

const stored = (data) => JSON.stringify({ version: 1, data });

/** Starts the state afresh over a device that holds these values, by matter id. */
async function launch(values, prepare = (storage) => storage) {
  jest.resetModules();
  const storage = jest.requireMock('@react-native-async-storage/async-storage');
  for (const [id, value] of Object.entries(values))
    await storage.setItem(`casefork/matters/${id}`, value);
  prepare(storage);
  const read = async (id) => JSON.parse(await storage.getItem(`casefork/matters/${id}`))?.data;
  return { storage, read, ...jest.requireActual('@state/deadlines') };
}

test('a matter saved before slow storage has been read costs none of the others', async () => {
  let finishReading;
  const slow = new Promise((resolve) => (finishReading = resolve));
  const { storage, saveMatter } = await launch(
    { a: stored(aMatter({ id: 'a' })), b: stored(aMatter({ id: 'b' })) },
    ({ getAllKeys }) => {
      const list = getAllKeys.getMockImplementation();
      getAllKeys.mockImplementationOnce(() => slow.then(list));
    }
  );
  const saving = saveMatter('c', aMatter());
  finishReading();
  expect(await saving).toBe(true);
  expect(await storage.getAllKeys()).toEqual(['a', 'b', 'c'].map((id) => `casefork/matters/${id}`));
});

test('an edit keeps the day of creation, and a deletion leaves nothing behind', async () => {
  const before = aMatter();
  const { storage, read, saveMatter, deleteMatter } = await launch({ one: stored(before) });
  await saveMatter('one', aMatter({ label: 'Renamed', createdAt: undefined }));
  const after = await read('one');
  expect(after).toMatchObject({ label: 'Renamed', createdAt: before.createdAt });
  expect(after.updatedAt).not.toBe(before.updatedAt);
  await deleteMatter('one');
  expect(await storage.getAllKeys()).toEqual([]);
});
