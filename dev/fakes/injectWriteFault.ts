import type { FakeServices } from './createFakeServices';

/** `fail` rejects one write. `kill` rejects that write and every later one, as if the process had ended. */
type FaultMode = 'fail' | 'kill';

interface WriteFault {
  /** False when the operation made too few writes to reach the fault. */
  hasFired(): boolean;
}

/** Faults the write with index `faultIndex`, counting file and database writes. A faulted file is left half written. */
export function injectWriteFault(
  services: FakeServices,
  mode: FaultMode,
  faultIndex: number,
): WriteFault {
  const { database, documents } = services;
  const writeFile = documents.writeFile.bind(documents);
  const deleteFile = documents.deleteFile.bind(documents);
  let writeCount = 0;

  function countWrite(description: string): void {
    const writeIndex = writeCount++;
    if (writeIndex === faultIndex || (mode === 'kill' && writeIndex > faultIndex)) {
      throw new Error(`Injected fault at write ${writeIndex}: ${description}`);
    }
  }

  database.onWrite = countWrite;
  documents.deleteFile = (path) => {
    countWrite(path);
    deleteFile(path);
  };
  documents.writeFile = async (path, bytes) => {
    if (writeCount === faultIndex) await writeFile(path, bytes.subarray(0, bytes.length / 2));
    countWrite(path);
    await writeFile(path, bytes);
  };
  return { hasFired: () => writeCount > faultIndex };
}
