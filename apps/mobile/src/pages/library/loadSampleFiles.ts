import butterfly from '../../../assets/samples/butterfly.pes';
import floralWreath from '../../../assets/samples/floral-wreath.pes';
import quiltBlock from '../../../assets/samples/quilt-block.pes';
import type { IncomingFile, Services } from '../../types/services';

const SAMPLE_ASSETS = {
  'Floral wreath.pes': floralWreath,
  'Quilt block.pes': quiltBlock,
  'Butterfly.pes': butterfly,
};

export function loadSampleFiles({ readAsset }: Services): Promise<IncomingFile[]> {
  return Promise.all(
    Object.entries(SAMPLE_ASSETS).map(async ([name, assetModule]) => {
      const bytes = await readAsset(assetModule);
      return { name, byteSize: bytes.length, readBytes: () => Promise.resolve(bytes) };
    }),
  );
}
