// An in-memory double of expo-file-system, with the restrictions of its Kotlin and Swift sources.

export const disk = {
  /** File contents by URI. */
  files: new Map<string, Uint8Array>(),
  isFull: false,
};

export function resetDisk() {
  disk.files.clear();
  disk.isFull = false;
}

export function listFileUris(prefix = '') {
  return [...disk.files.keys()].filter((uri) => uri.startsWith(prefix));
}

class Entry {
  readonly uri: string;

  constructor(...segments: (string | Entry)[]) {
    this.uri = segments.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }
}

export class File extends Entry {
  get exists() {
    return disk.files.has(this.uri);
  }

  get size() {
    return disk.files.get(this.uri)?.length ?? 0;
  }

  create({ intermediates = false, overwrite = false } = {}) {
    const parent = new Directory(this.uri.slice(0, this.uri.lastIndexOf('/')));
    if (this.uri.startsWith('content://')) throw new Error(`Cannot create ${this.uri}`);
    if (!parent.exists && !intermediates) throw new Error(`${parent.uri} does not exist`);
    if (this.exists && !overwrite) throw new Error(`${this.uri} already exists`);
    disk.files.set(this.uri, new Uint8Array());
  }

  write(bytes: Uint8Array) {
    if (disk.isFull) throw new Error('ENOSPC');
    disk.files.set(this.uri, bytes);
  }

  async bytes() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    return disk.files.get(this.uri);
  }

  async base64() {
    return Buffer.from(await this.bytes()).toString('base64');
  }

  delete() {
    if (!disk.files.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
  }
}

export class Directory extends Entry {
  static pickDirectoryAsync = jest.fn<Promise<Directory>, []>();

  get exists() {
    return listFileUris(`${this.uri}/`).length > 0;
  }

  createFile(name: string) {
    const file = new File(this, name);
    if (file.exists) throw new Error(`${file.uri} already exists`);
    disk.files.set(file.uri, new Uint8Array());
    return file;
  }

  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    listFileUris(`${this.uri}/`).forEach((uri) => disk.files.delete(uri));
  }
}

export const Paths = { cache: new Directory('file:///cache') };
