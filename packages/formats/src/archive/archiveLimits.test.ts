import { listFailureCodes, scanFiles, scanZip } from '../../../../dev/drivers/archiveDriver';
import { createZipFile, patchZipFile } from '../../../../dev/fixtures/archiveFixtures';
import { createDesignFile, createTextFile } from '../../../../dev/fixtures/designFixtures';
import { MAX_FILE_BYTE_SIZE } from '../reading/limits';
import { MAX_ARCHIVE_BYTE_SIZE, MAX_ENTRY_COUNT } from './archiveLimits';

const ROSE = createDesignFile('rose.pes');

function createTextFiles(count: number, extension = 'txt') {
  return Array.from({ length: count }, (_, index) => createTextFile(`${index}.${extension}`, ''));
}

function createDeclaredZip(name: string, entryCount: number, extension = 'dst') {
  const zip = createZipFile(name, createTextFiles(entryCount, extension));
  return patchZipFile(zip, { declaredByteSize: MAX_FILE_BYTE_SIZE });
}

it('refuses an archive above 200 MB', async () => {
  const bytes = new Uint8Array(MAX_ARCHIVE_BYTE_SIZE + 1);

  await expect(scanZip({ bytes })).rejects.toMatchObject({ code: 'archiveTooLarge' });
});

it('accepts exactly 2,000 entries', async () => {
  const { designs } = await scanFiles(ROSE, ...createTextFiles(MAX_ENTRY_COUNT - 1));

  expect(designs).toHaveLength(1);
});

it('refuses 2,001 entries', async () => {
  const scan = scanFiles(ROSE, ...createTextFiles(MAX_ENTRY_COUNT));

  await expect(scan).rejects.toMatchObject({ code: 'tooManyEntries' });
});

it('counts the entries of nested archives', async () => {
  const nestedZips = ['a.zip', 'b.zip'].map((name) => createZipFile(name, createTextFiles(1000)));

  await expect(scanFiles(...nestedZips)).rejects.toMatchObject({ code: 'tooManyEntries' });
});

it('fails only the entry that declares more than 50 MB', async () => {
  const zip = createZipFile('a.zip', [ROSE, createTextFile('huge.dst')]);

  const contents = await scanZip(
    patchZipFile(zip, { declaredByteSize: MAX_FILE_BYTE_SIZE + 1 }, 1),
  );

  expect(listFailureCodes(contents)).toEqual({ 'huge.dst': 'entryTooLarge' });
});

it('does not count a large video against the limits', async () => {
  const zip = createZipFile('a.zip', [ROSE, createTextFile('tutorial.mp4')]);

  const contents = await scanZip(patchZipFile(zip, { declaredByteSize: 2 ** 31 }, 1));

  expect(contents.failures).toEqual([]);
});

it('refuses an archive whose entry inflates far beyond its declared size', async () => {
  const zip = createZipFile('bomb.zip', [
    ROSE,
    { name: 'a.dst', bytes: new Uint8Array(1_000_000) },
  ]);

  const scan = scanZip(patchZipFile(zip, { declaredByteSize: 1000 }, 1));

  await expect(scan).rejects.toMatchObject({ code: 'inflatedTooLarge' });
});

it('refuses entries that total more than 400 MB', async () => {
  const scan = scanZip(createDeclaredZip('a.zip', 9));

  await expect(scan).rejects.toMatchObject({ code: 'inflatedTooLarge' });
});

it('adds the entries of nested archives to the total', async () => {
  const scan = scanFiles(createDeclaredZip('a.zip', 5), createDeclaredZip('b.zip', 5));

  await expect(scan).rejects.toMatchObject({ code: 'inflatedTooLarge' });
});

it('refuses nested archives that total more than 200 MB', async () => {
  const scan = scanZip(createDeclaredZip('a.zip', 5, 'zip'));

  await expect(scan).rejects.toMatchObject({ code: 'inflatedTooLarge' });
});
