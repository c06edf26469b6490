/** A replacement for expo-file-system that throws wherever the native module does. */
export const bytesByUri = new Map();
export const FileMode = { Append: 'wa' };

function joinUri(parts) {
  return parts.map((part) => part.uri ?? part).join('/');
}

function readFile(uri) {
  if (!bytesByUri.has(uri)) throw new Error(`uri (${uri}) does not exist`);
  return bytesByUri.get(uri);
}

export class File {
  constructor(...parts) {
    this.uri = joinUri(parts);
    this.name = this.uri.split('/').pop();
  }
  get exists() {
    return bytesByUri.has(this.uri);
  }
  get size() {
    return readFile(this.uri).length;
  }
  async bytes() {
    return readFile(this.uri);
  }
  create() {
    if (this.exists) throw new Error(`uri (${this.uri}) already exists`);
    this.write(new Uint8Array());
  }
  write(bytes) {
    bytesByUri.set(this.uri, bytes);
  }
  open(mode) {
    const leadingBytes = mode === FileMode.Append ? readFile(this.uri) : [];
    return {
      writeBytes: (bytes) => this.write(Uint8Array.of(...leadingBytes, ...bytes)),
      close: () => undefined,
    };
  }
  async move(destination, { overwrite } = {}) {
    if (!overwrite) destination.create();
    destination.write(await this.bytes());
    this.delete();
  }
  delete() {
    readFile(this.uri);
    bytesByUri.delete(this.uri);
  }
}

export class Directory {
  constructor(...parts) {
    this.uri = joinUri(parts);
  }
  get exists() {
    return [...bytesByUri.keys()].some((uri) => uri.startsWith(`${this.uri}/`));
  }
  list() {
    if (!this.exists) throw new Error(`uri (${this.uri}) does not exist`);
    return [...bytesByUri.keys()]
      .filter((uri) => uri.startsWith(`${this.uri}/`))
      .map((uri) => new File(uri));
  }
  delete() {
    for (const file of this.list()) file.delete();
  }
}
