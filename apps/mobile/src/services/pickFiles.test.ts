import { getDocumentAsync } from 'expo-document-picker';

import { fakeDisk } from '../../../../dev/fakes/fakeExpoFileSystem';
import { pickFiles } from './pickFiles';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => jest.requireActual('../../../../dev/fakes/fakeExpoFileSystem'));

const BYTES = new Uint8Array([1, 2, 3]);

async function pickAsset(asset) {
  const uri = fakeDisk.addEntry('content://downloads', 'Rose.PES', BYTES);
  const assets = [{ name: 'Rose.PES', uri, ...asset }];
  getDocumentAsync.mockResolvedValue({ canceled: false, assets });
  return (await pickFiles())[0];
}

it('gives no files when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickFiles()).toEqual([]);
});

it("gives the picker's name and size, and the file's bytes", async () => {
  const file = await pickAsset({ size: 3 });

  expect(file).toMatchObject({ name: 'Rose.PES', byteSize: 3 });
  expect(await file.readBytes()).toEqual(BYTES);
});

it('measures a file whose provider reports no size', async () => {
  expect((await pickAsset({ size: null })).byteSize).toBe(3);
});

it('reports an unreadable file when it is read', async () => {
  const file = await pickAsset({ uri: 'content://downloads/revoked' });

  await expect(file.readBytes()).rejects.toThrow('Unable to open');
});
