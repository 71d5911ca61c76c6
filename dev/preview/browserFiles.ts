import type { IncomingFile } from '../../apps/mobile/src/types/services';

export function pickBrowserFiles(): Promise<IncomingFile[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', multiple: true });
    input.onchange = () => resolve(convertFileList(input.files));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

export function subscribeToDroppedFiles(listener: (files: IncomingFile[]) => void): () => void {
  const controller = new AbortController();
  const { signal } = controller;
  const handleDrop = (event: DragEvent): void => {
    event.preventDefault();
    listener(convertFileList(event.dataTransfer?.files));
  };
  window.addEventListener('dragover', (event) => event.preventDefault(), { signal });
  window.addEventListener('drop', handleDrop, { signal });
  return () => controller.abort();
}

export function downloadBlob(fileName: string, blob: Blob): void {
  Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(blob),
    download: fileName,
  }).click();
}

function convertFileList(fileList: FileList | null | undefined): IncomingFile[] {
  return Array.from(fileList ?? [], (file) => ({
    name: file.name,
    byteSize: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  }));
}
