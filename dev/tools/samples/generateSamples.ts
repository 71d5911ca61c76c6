import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { createSampleFiles, SAMPLE_DIRECTORY } from './sampleFiles';

for (const { fileName, bytes } of createSampleFiles()) {
  writeFileSync(path.join(SAMPLE_DIRECTORY, fileName), bytes);
  console.log(`Wrote ${fileName} (${bytes.length} bytes)`);
}
