/** An in-memory expo-file-system for the device adapters' tests, modeled on its Swift and Kotlin. */

interface StoredEntry {
  parentUri: string | null;
  displayName: string;
  /** Null for a directory. */
  bytes: Uint8Array | null;
}

const STORAGE_PROVIDER_URI = 'content://com.android.externalstorage.documents/';

export const fakeDisk = {
  entries: new Map<string, StoredEntry>(),
  /** A write of more bytes than this stops there and rejects. */
  maxWriteByteSize: Infinity,
  createdCount: 0,

  reset(): void {
    this.entries.clear();
    this.maxWriteByteSize = Infinity;
  },

  /** Adds an entry under the URI that the parent's provider would give it, and returns that URI. */
  addEntry(parentUri: string, displayName: string, bytes: Uint8Array | null): string {
    const encodedName = encodeURIComponent(displayName);
    let uri = `${parentUri}/${encodedName}`;
    if (parentUri.startsWith(STORAGE_PROVIDER_URI)) {
      uri = parentUri + (parentUri.endsWith('%3A') ? '' : '%2F') + encodedName;
    } else if (parentUri.startsWith('content:')) {
      uri = `${parentUri}/id${this.createdCount++}`;
    }
    this.entries.set(uri, { parentUri, displayName, bytes });
    return uri;
  },

  listEntries(parentUri: string): [string, StoredEntry][] {
    return [...this.entries].filter(([, entry]) => entry.parentUri === parentUri);
  },
};

class FileSystemPath {
  readonly uri: string;

  constructor(root: string | FileSystemPath, ...names: string[]) {
    const rootUri = typeof root === 'string' ? root : root.uri;
    this.uri = [rootUri, ...names.map(encodeURIComponent)].join('/');
  }

  /** As in the real module, this comes from the URI and is not the display name. */
  get name(): string {
    return decodeURIComponent(this.uri).replace(/.*\//, '');
  }

  get exists(): boolean {
    return [...fakeDisk.entries.keys()].some((uri) => this.containsUri(uri));
  }

  delete(): void {
    if (!this.exists) throw new Error(`${this.uri} does not exist.`);
    for (const uri of fakeDisk.entries.keys()) {
      if (this.containsUri(uri)) fakeDisk.entries.delete(uri);
    }
  }

  private containsUri(uri: string): boolean {
    return uri === this.uri || uri.startsWith(`${this.uri}/`);
  }
}

export class File extends FileSystemPath {
  get size(): number {
    return fakeDisk.entries.get(this.uri)?.bytes?.length ?? 0;
  }

  async bytes(): Promise<Uint8Array> {
    const bytes = fakeDisk.entries.get(this.uri)?.bytes;
    if (!bytes) throw new Error(`Unable to open input stream for ${this.uri}.`);
    return bytes;
  }

  async write(bytes: Uint8Array): Promise<void> {
    const entry = fakeDisk.entries.get(this.uri);
    const writtenBytes = bytes.slice(0, fakeDisk.maxWriteByteSize);
    // Android opens a document in mode "w", which need not truncate it.
    const oldTail = this.uri.startsWith('content:') ? entry?.bytes?.slice(bytes.length) : [];
    fakeDisk.entries.set(this.uri, {
      parentUri: entry?.parentUri ?? null,
      displayName: entry?.displayName ?? this.name,
      bytes: new Uint8Array([...writtenBytes, ...(oldTail ?? [])]),
    });
    if (writtenBytes.length < bytes.length) throw new Error('No space left on device.');
  }

  async copy(directory: Directory, options?: { overwrite: boolean }): Promise<void> {
    const bytes = await this.bytes();
    const { displayName } = fakeDisk.entries.get(this.uri)!;
    for (const [uri, entry] of fakeDisk.listEntries(directory.uri)) {
      if (entry.displayName !== displayName) continue;
      if (!options?.overwrite) throw new Error('Destination already exists.');
      fakeDisk.entries.delete(uri);
    }
    fakeDisk.addEntry(directory.uri, displayName, bytes);
  }

  async move(directory: Directory): Promise<void> {
    await this.copy(directory);
    this.delete();
  }
}

export class Directory extends FileSystemPath {
  static pickDirectoryAsync = jest.fn<Promise<Directory>, []>();

  create(): void {
    fakeDisk.entries.set(this.uri, { parentUri: null, displayName: this.name, bytes: null });
  }

  list(): (File | Directory)[] {
    return fakeDisk
      .listEntries(this.uri)
      .map(([uri, { bytes }]) => (bytes ? new File(uri) : new Directory(uri)));
  }

  info(): { files: string[] } {
    return { files: fakeDisk.listEntries(this.uri).map(([, entry]) => entry.displayName) };
  }

  createFile(name: string, mimeType: string | null): File {
    // Android defaults to text/plain and appends the type's extension.
    const isText = this.uri.startsWith('content:') && (mimeType ?? 'text/plain') === 'text/plain';
    const displayName = isText ? `${name}.txt` : name;
    if (this.info().files.includes(displayName)) throw new Error(`${displayName} already exists.`);
    return new File(fakeDisk.addEntry(this.uri, displayName, new Uint8Array()));
  }
}

export const Paths = {
  cache: new Directory('file:///app/cache'),
  document: new Directory('file:///app/documents'),
};
