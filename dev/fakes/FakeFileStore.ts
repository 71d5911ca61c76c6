import type { FileStore } from '../../apps/mobile/src/types/services';

/** An in-memory directory tree. */
export class FakeFileStore implements FileStore {
  readonly files: Map<string, Uint8Array>;
  /** Changing it simulates iOS moving the app's container. */
  rootUri = 'file:///container';

  constructor(files: Iterable<[string, Uint8Array]> = []) {
    this.files = new Map(files);
  }

  hasFile(path: string): boolean {
    return this.files.has(path);
  }

  listFileNames(directoryPath: string): string[] {
    return this.listPaths(directoryPath)
      .map((path) => path.slice(directoryPath.length + 1))
      .filter((relativePath) => !relativePath.includes('/'));
  }

  async readFile(path: string): Promise<Uint8Array> {
    const bytes = this.files.get(path);
    if (bytes === undefined) throw new Error(`No file exists at ${path}.`);
    return new Uint8Array(bytes);
  }

  async writeFile(path: string, bytes: Uint8Array): Promise<void> {
    this.files.set(path, new Uint8Array(bytes));
  }

  deleteFile(path: string): void {
    this.files.delete(path);
  }

  deleteDirectory(directoryPath: string): void {
    this.listPaths(directoryPath).forEach((path) => this.deleteFile(path));
  }

  getUri(path: string): string {
    return `${this.rootUri}/${path}`;
  }

  private listPaths(directoryPath: string): string[] {
    return [...this.files.keys()].filter((path) => path.startsWith(`${directoryPath}/`));
  }
}
