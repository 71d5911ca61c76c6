import { Zip, ZipDeflate } from 'fflate';

import {
  listDesignLabels,
  listFailureCodes,
  scanFiles,
  scanZip,
} from '../../../../dev/drivers/archiveDriver';
import { createZipFile, patchZipFile } from '../../../../dev/fixtures/archiveFixtures';
import { createDesignFile, createTextFile } from '../../../../dev/fixtures/designFixtures';
import { joinBytes } from '../../../../dev/fixtures/formats/buildBytes';
import { readArchiveEntry, scanArchive } from './scanArchive';

const ROSE = createDesignFile('rose.pes');
const TULIP = createDesignFile('tulip.dst', { widthMm: 60 });
const TWO_DESIGNS = createZipFile('flowers.zip', [ROSE, TULIP]);

describe('entries', () => {
  it.each([
    '__MACOSX/tulip.dst',
    'designs/._tulip.dst',
    'Instructions.PDF',
    'photo.jpg',
    'README',
    'Thumbs.db',
    'autorun.inf',
    'designs.pes/',
  ])('ignores %s without a failure', async (name) => {
    const contents = await scanFiles(ROSE, createTextFile(name));

    expect(listDesignLabels(contents)).toEqual([['rose.pes']]);
    expect(contents.failures).toEqual([]);
  });

  it('names a file with a design extension that is not a design', async () => {
    const contents = await scanFiles(ROSE, createTextFile('extras/notes.DST'));

    expect(listFailureCodes(contents)).toEqual({ 'extras/notes.DST': 'unsupported' });
  });

  it('finds a design without an extension by its signature', async () => {
    const { designs } = await scanFiles({ ...ROSE, name: 'rose' });

    expect(designs[0].files[0].formatId).toBe('pes');
  });

  it.each([
    ['4x4\\PES\\rose.pes', '4x4/PES/rose.pes'],
    ['../../etc/rose.pes', 'etc/rose.pes'],
    ['/./rose.pes', 'rose.pes'],
    ['花/バラ.PES', '花/バラ.PES'],
  ])('labels the entry %s as %s', async (name, expectedLabel) => {
    expect(listDesignLabels(await scanFiles({ ...ROSE, name }))).toEqual([[expectedLabel]]);
  });

  it('reads a decomposed UTF-8 name without the UTF-8 flag', async () => {
    const zip = createZipFile('mac.zip', [{ ...ROSE, name: 'Ro\u0308schen.pes' }]);

    const contents = await scanZip(patchZipFile(zip, { flags: 0 }));

    expect(listDesignLabels(contents)).toEqual([['Röschen.pes']]);
  });

  it('reads a name in code page 437', async () => {
    const { bytes } = createZipFile('windows.zip', [{ ...ROSE, name: 'R#schen.pes' }]);
    bytes[bytes.lastIndexOf('#'.charCodeAt(0), -22)] = 0x94;

    expect(listDesignLabels(await scanZip({ bytes }))).toEqual([['Röschen.pes']]);
  });

  it.each([0, 9] as const)('returns the original bytes at compression level %i', async (level) => {
    const { designs } = await scanZip(createZipFile('rose.zip', [ROSE], { level }));

    const bytes = await readArchiveEntry(designs[0].files[0].entry, new AbortController().signal);

    expect(bytes).toEqual(ROSE.bytes);
  });
});

describe('containers', () => {
  it('reads a streamed archive, whose local headers hold no sizes', async () => {
    const chunks: Uint8Array[] = [];
    const zip = new Zip((_error, chunk) => chunks.push(chunk));
    const stream = new ZipDeflate(ROSE.name);
    zip.add(stream);
    stream.push(ROSE.bytes, true);
    zip.end();

    const contents = await scanZip({ bytes: joinBytes(...chunks) });

    expect(listDesignLabels(contents)).toEqual([['rose.pes']]);
  });

  it('reads an archive with trailing padding', async () => {
    const contents = await scanZip({ bytes: joinBytes(TWO_DESIGNS.bytes, new Uint8Array(500)) });

    expect(contents.designs).toHaveLength(2);
  });

  it.each(['bonus.ZIP', 'bonus.download'])('opens the nested archive %s', async (name) => {
    const contents = await scanFiles(ROSE, createZipFile(name, [TULIP]));

    expect(listDesignLabels(contents)).toEqual([['rose.pes'], [`${name}/tulip.dst`]]);
  });

  it('names an archive that is nested two levels deep', async () => {
    const contents = await scanFiles(ROSE, createZipFile('outer.zip', [TWO_DESIGNS]));

    expect(listFailureCodes(contents)).toEqual({ 'outer.zip/flowers.zip': 'nestedTooDeep' });
  });

  it('names a truncated nested archive and keeps the other designs', async () => {
    const contents = await scanFiles(ROSE, {
      name: 'a.zip',
      bytes: TWO_DESIGNS.bytes.slice(0, -30),
    });

    expect(listFailureCodes(contents)).toEqual({ 'a.zip': 'truncated' });
  });
});

describe('refusals', () => {
  it.each([
    ['encrypted', patchZipFile(TWO_DESIGNS, { flags: 1 })],
    ['unsupportedMethod', patchZipFile(TWO_DESIGNS, { compressionMethod: 14 })],
    ['noDesigns', createZipFile('manual.zip', [createTextFile('readme.txt')])],
    ['noDesigns', createZipFile('empty.zip', [])],
  ])('refuses an archive with the code %s', async (code, zip) => {
    await expect(scanZip(zip)).rejects.toMatchObject({ code });
  });

  it('refuses an archive that is truncated at any length', async () => {
    for (let length = 4; length < TWO_DESIGNS.bytes.length; length++) {
      const bytes = TWO_DESIGNS.bytes.slice(0, length);
      await expect(scanZip({ bytes })).rejects.toMatchObject({ code: 'truncated' });
    }
  });

  it.each([
    ['encrypted', { flags: 1 }],
    ['unsupportedMethod', { compressionMethod: 14 }],
    ['corruptEntry', { crc32: 1 }],
    ['corruptEntry', { declaredByteSize: 100 }],
  ])('fails one entry as %s for %j and keeps the other', async (code, fields) => {
    const contents = await scanZip(patchZipFile(TWO_DESIGNS, fields, 1));

    expect(listDesignLabels(contents)).toEqual([['rose.pes']]);
    expect(listFailureCodes(contents)).toEqual({ 'tulip.dst': code });
  });

  it('returns unaltered designs or a typed refusal for a mutation of any byte', async () => {
    const { signal } = new AbortController();
    for (let offset = 0; offset < TWO_DESIGNS.bytes.length; offset++) {
      const bytes = TWO_DESIGNS.bytes.slice();
      bytes[offset] ^= 0x55;
      const { designs } = await scanZip({ bytes }).catch((error: Error) => {
        expect(error.name).toBe('ArchiveError');
        return { designs: [] };
      });
      for (const { files } of designs) {
        const { bytes: expectedBytes } = files[0].formatId === 'pes' ? ROSE : TULIP;
        expect((await readArchiveEntry(files[0].entry, signal)).join()).toBe(expectedBytes.join());
      }
    }
  });
});

it('reads no further entry after the signal aborts', async () => {
  const controller = new AbortController();
  const onDesignRead = jest.fn(() => controller.abort());

  const scan = scanArchive(TWO_DESIGNS.bytes, { signal: controller.signal, onDesignRead });

  await expect(scan).rejects.toMatchObject({ name: 'AbortError' });
  expect(onDesignRead).toHaveBeenCalledTimes(1);
});
