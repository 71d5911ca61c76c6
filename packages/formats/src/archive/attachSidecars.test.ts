import {
  listDesignLabels,
  listFailureCodes,
  scanFiles,
} from '../../../../dev/drivers/archiveDriver';
import { createColorListFile } from '../../../../dev/fixtures/archiveFixtures';
import {
  createDesignFile,
  createTextFile,
  type FixtureFile,
} from '../../../../dev/fixtures/designFixtures';
import { getEntryLabel } from './archiveEntry';

const [GREEN, BLUE] = ['#008000', '#000080'];

/** The first sidecar color of each file that has a sidecar. */
async function listSidecarHexes(...files: FixtureFile[]) {
  const { designs } = await scanFiles(...files);
  return Object.fromEntries(
    designs
      .flatMap((design) => design.files)
      .flatMap(({ entry, sidecarThreads }) =>
        sidecarThreads ? [[getEntryLabel(entry), sidecarThreads[0].hex]] : [],
      ),
  );
}

it.each(['rose.edr', 'ROSE.RGB', 'rose.dst.edr', 'colors/rose.edr'])(
  'gives rose.dst the colors of %s',
  async (name) => {
    const files = [createDesignFile('rose.dst'), createColorListFile(name, [GREEN])];

    expect(await listSidecarHexes(...files)).toEqual({ 'rose.dst': GREEN });
  },
);

it("prefers the sidecar in the design's own directory", async () => {
  const hexes = await listSidecarHexes(
    createColorListFile('rose.edr', [BLUE]),
    createColorListFile('dst/rose.edr', [GREEN]),
    createDesignFile('dst/rose.dst'),
  );

  expect(hexes).toEqual({ 'dst/rose.dst': GREEN });
});

it('does not attach a sidecar to another design of the same name', async () => {
  const hexes = await listSidecarHexes(
    createDesignFile('cats/01.dst'),
    createColorListFile('cats/01.edr', [GREEN]),
    createDesignFile('dogs/01.dst', { widthMm: 70 }),
  );

  expect(hexes).toEqual({ 'cats/01.dst': GREEN });
});

it('ignores a sidecar in another directory when its thread count differs', async () => {
  const sidecar = createColorListFile('colors/rose.edr', [GREEN, BLUE]);

  expect(await listSidecarHexes(createDesignFile('rose.dst'), sidecar)).toEqual({});
});

it('colors only the colorless formats of a pack', async () => {
  const hexes = await listSidecarHexes(
    createDesignFile('rose.pes'),
    createDesignFile('rose.exp'),
    createColorListFile('rose.edr', [GREEN]),
  );

  expect(hexes).toEqual({ 'rose.exp': GREEN });
});

it('overrides the colors of a file that has no colorless sibling', async () => {
  const files = [createDesignFile('rose.jef'), createColorListFile('rose.edr', [GREEN])];

  expect(await listSidecarHexes(...files)).toEqual({ 'rose.jef': GREEN });
});

it('names an unreadable sidecar and keeps its design', async () => {
  const contents = await scanFiles(createDesignFile('rose.dst'), createTextFile('rose.inf'));

  expect(listDesignLabels(contents)).toEqual([['rose.dst']]);
  expect(listFailureCodes(contents)).toEqual({ 'rose.inf': 'unsupported' });
});
