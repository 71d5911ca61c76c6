import { Directory, fakeDisk } from '../../../../dev/fakes/fakeExpoFileSystem';
import { pickDirectory } from './pickDirectory';

jest.mock('expo-file-system', () => jest.requireActual('../../../../dev/fakes/fakeExpoFileSystem'));

const DRIVE_URI = 'content://com.android.externalstorage.documents/tree/1A2B%3A/document/1A2B%3A';
const DRIVE_DIRECTORIES = [
  ['an iOS directory', 'file:///Volumes/USB'],
  ['the root of an Android drive', DRIVE_URI],
  ['a directory on an Android drive', `${DRIVE_URI}EMB`],
];
const CLOUD_DIRECTORY = ['an Android cloud directory', 'content://cloud/tree/root'];

beforeEach(() => fakeDisk.reset());

/** Picks a directory that holds `files`, a map from name to bytes. */
function pickDirectoryWith(uri, files = {}) {
  for (const [name, bytes] of Object.entries(files)) {
    fakeDisk.addEntry(uri, name, bytes && new Uint8Array(bytes));
  }
  Directory.pickDirectoryAsync.mockResolvedValue(new Directory(uri));
  return pickDirectory();
}

/** Every entry on the disk, so that a leftover temporary file fails the test too. */
function readDisk() {
  return [...fakeDisk.entries.values()].map(({ displayName, bytes }) => [
    displayName,
    bytes && [...bytes],
  ]);
}

it.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])('%s gives null', async (code) => {
  Directory.pickDirectoryAsync.mockRejectedValue(Object.assign(new Error(), { code }));

  expect(await pickDirectory()).toBeNull();
});

it('any other picker error rejects', async () => {
  const error = Object.assign(new Error(), { code: 'ERR_PICKING_IN_PROGRESS' });
  Directory.pickDirectoryAsync.mockRejectedValue(error);

  await expect(pickDirectory()).rejects.toBe(error);
});

describe.each([...DRIVE_DIRECTORIES, CLOUD_DIRECTORY])('%s', (_, uri) => {
  it('lists display names', async () => {
    const directory = await pickDirectoryWith(uri, { 'ROSE 2.DST': [1] });

    expect(directory.listFileNames()).toEqual(['ROSE 2.DST']);
  });

  it('writes a file under exactly its name', async () => {
    const directory = await pickDirectoryWith(uri);

    await directory.writeFile('rose.dst', new Uint8Array([1, 2]));

    expect(readDisk()).toEqual([['rose.dst', [1, 2]]]);
  });

  it('leaves nothing of a longer file that it replaces', async () => {
    const directory = await pickDirectoryWith(uri, { 'rose.dst': [9, 9, 9, 9] });

    await directory.writeFile('rose.dst', new Uint8Array([1, 2]));

    expect(readDisk()).toEqual([['rose.dst', [1, 2]]]);
  });

  it('leaves no truncated file after a failed write', async () => {
    const directory = await pickDirectoryWith(uri);
    fakeDisk.maxWriteByteSize = 1;

    await expect(directory.writeFile('rose.dst', new Uint8Array([1, 2]))).rejects.toThrow('space');

    expect(readDisk()).toEqual([]);
  });
});

describe.each(DRIVE_DIRECTORIES)('%s', (_, uri) => {
  it('restores the old file after a failed replacement', async () => {
    const directory = await pickDirectoryWith(uri, { 'rose.dst': [9] });
    fakeDisk.maxWriteByteSize = 1;

    await expect(directory.writeFile('rose.dst', new Uint8Array([1, 2]))).rejects.toThrow('space');

    expect(readDisk()).toEqual([['rose.dst', [9]]]);
  });

  it('never replaces a directory', async () => {
    const directory = await pickDirectoryWith(uri, { 'rose.dst': null });

    await expect(directory.writeFile('rose.dst', new Uint8Array([1]))).rejects.toThrow('directory');

    expect(readDisk()).toEqual([['rose.dst', null]]);
  });
});
