import { listDesignLabels, scanFiles } from '../../../../dev/drivers/archiveDriver';
import { createColorListFile } from '../../../../dev/fixtures/archiveFixtures';
import { createDesignFile, createRectanglePattern } from '../../../../dev/fixtures/designFixtures';
import { buildEmb } from '../../../../dev/fixtures/formats/buildEmb';
import { listMachines } from '../writing/machines';
import { writeDesign } from '../writing/writeDesign';
import { choosePreferredFile } from './rankFiles';

const OPTIONS = { widthMm: 30, heightMm: 20, threadHexes: ['#123456'] };
const [PES, JEF, DST, EXP, VP3] = ['pes', 'jef', 'dst', 'exp', 'vp3'].map((extension) =>
  createDesignFile(`rose.${extension}`, OPTIONS),
);

async function chooseFormatId(machineId: string, ...files: (typeof PES)[]) {
  const { designs } = await scanFiles(...files);
  const machine = listMachines().find(({ id }) => id === machineId);
  return choosePreferredFile(designs[0], machine).formatId;
}

it('ranks colors above none, and stitches above a preview', async () => {
  const contents = await scanFiles({ name: 'rose.emb', bytes: buildEmb() }, DST, JEF, PES);

  expect(listDesignLabels(contents)).toEqual([['rose.pes', 'rose.jef', 'rose.dst', 'rose.emb']]);
});

it('ranks named exact colors above a PES that holds palette indexes only', async () => {
  const pattern = createRectanglePattern(OPTIONS);
  pattern.threads[0].name = 'Navy';
  const palettePes = { ...PES, bytes: writeDesign(pattern, 'pes', { pesVersion: 1 }) };

  const contents = await scanFiles(palettePes, createDesignFile('rose.vp3', pattern));

  expect(listDesignLabels(contents)).toEqual([['rose.vp3', 'rose.pes']]);
});

it('prefers the format that the machine reads', async () => {
  expect(await chooseFormatId('janome', PES, DST, JEF)).toBe('jef');
});

it('prefers a format with colors among those that the machine reads', async () => {
  expect(await chooseFormatId('bernina', EXP, PES)).toBe('pes');
});

it('counts the colors of a sidecar', async () => {
  const sidecar = createColorListFile('rose.edr', ['#123456']);

  expect(await chooseFormatId('bernina', EXP, PES, sidecar)).toBe('exp');
});

it('falls back to the richest format when the machine reads none', async () => {
  expect(await chooseFormatId('elna', DST, VP3)).toBe('vp3');
});
