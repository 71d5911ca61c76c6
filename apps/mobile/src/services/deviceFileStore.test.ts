import { Paths } from 'expo-file-system';

import { createDeviceFileStore } from './deviceFileStore';

// jest-expo backs expo-file-system's real classes with the module's own in-memory file system.
const store = createDeviceFileStore(Paths.document);

afterEach(() => store.deleteDirectory('sources'));

it('creates the parent directories of a file', async () => {
  await store.writeFile('sources/nested/a', Uint8Array.of(1, 2));

  expect([...(await store.readFile('sources/nested/a'))]).toEqual([1, 2]);
});

it('replaces a longer file entirely', async () => {
  await store.writeFile('sources/a', Uint8Array.of(1, 2, 3));

  await store.writeFile('sources/a', Uint8Array.of(9));

  expect([...(await store.readFile('sources/a'))]).toEqual([9]);
});

it('lists the names of the files in a directory', async () => {
  await store.writeFile('sources/5feac12a', Uint8Array.of(1));

  expect(store.listFileNames('sources')).toEqual(['5feac12a']);
});

it('writes a name with spaces and another script to an encoded URI', async () => {
  await store.writeFile('sources/Größe 刺繍.pdf', Uint8Array.of(1));

  expect(store.hasFile('sources/Größe 刺繍.pdf')).toBe(true);
  expect(store.getUri('sources/Größe 刺繍.pdf')).toMatch(
    /\/Gr%C3%B6%C3%9Fe%20%E5%88%BA%E7%B9%8D\.pdf$/,
  );
});

it('lists nothing in a missing directory', () => {
  expect(store.listFileNames('sources')).toEqual([]);
});

it('rejects reading a missing file', async () => {
  await expect(store.readFile('sources/missing')).rejects.toThrow();
});

it('deletes a file, and accepts deleting it again', async () => {
  await store.writeFile('sources/a', Uint8Array.of(1));

  store.deleteFile('sources/a');
  store.deleteFile('sources/a');

  expect(store.hasFile('sources/a')).toBe(false);
});
