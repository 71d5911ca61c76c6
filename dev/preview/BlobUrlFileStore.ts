import { FakeFileStore } from '../fakes/FakeFileStore';

const MIME_TYPES: Record<string, string> = { png: 'image/png', pdf: 'application/pdf' };

/** A FakeFileStore whose URIs the browser can load. */
export class BlobUrlFileStore extends FakeFileStore {
  private readonly urisByContent = new WeakMap<Uint8Array, string>();
  private readonly filesByUri = new Map<string, File>();

  override getUri(path: string): string {
    const bytes = this.files.get(path);
    if (bytes === undefined) return 'data:,';
    const uri = this.urisByContent.get(bytes) ?? this.createUri(path, bytes);
    this.urisByContent.set(bytes, uri);
    return uri;
  }

  getFileByUri(uri: string): File {
    const file = this.filesByUri.get(uri);
    if (file === undefined) throw new Error(`No file has the URI ${uri}.`);
    return file;
  }

  private createUri(path: string, bytes: Uint8Array): string {
    const fileName = path.slice(path.lastIndexOf('/') + 1);
    const file = new File([bytes.slice()], fileName, {
      type: MIME_TYPES[fileName.slice(fileName.lastIndexOf('.') + 1)],
    });
    const uri = URL.createObjectURL(file);
    this.filesByUri.set(uri, file);
    return uri;
  }
}
