// The calls of expo-file-system that photo files need, in memory, for tests in plain Node.

/** Bytes by URI. */
export const files = new Map();

export const Paths = { document: 'file:///documents' };

class Entry {
  uri;
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }
  get name() {
    return this.uri.split('/').at(-1);
  }
}

export class File extends Entry {
  get exists() {
    return files.has(this.uri);
  }
  write(bytes) {
    files.set(this.uri, Uint8Array.from(bytes));
  }
  async bytes() {
    if (!this.exists) throw new Error(`No such file: ${this.uri}`);
    return files.get(this.uri);
  }
  moveSync(destination) {
    files.set(destination.uri, files.get(this.uri));
    this.delete();
  }
  delete() {
    if (!files.delete(this.uri)) throw new Error(`No such file: ${this.uri}`);
  }
}

export class Directory extends Entry {
  get exists() {
    return this.list().length > 0;
  }
  create() {}
  list() {
    return [...files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`)).map((uri) => new File(uri));
  }
}
