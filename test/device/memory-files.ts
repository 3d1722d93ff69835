/** expo-file-system in memory. Like a phone, it needs a folder to exist and never overwrites unasked. */
export const files = new Map();
const folders = new Set(['file:///cache', 'file:///documents']);

export const Paths = { cache: 'file:///cache', document: 'file:///documents' };

const join = (parts) => parts.map((part) => part.uri ?? part).join('/');
const parentOf = (uri) => uri.slice(0, uri.lastIndexOf('/'));

function check(condition, problem) {
  if (!condition) throw new Error(problem);
}

export class Directory {
  constructor(...parts) {
    this.uri = join(parts);
  }
  get exists() {
    return folders.has(this.uri);
  }
  create({ intermediates, idempotent } = {}) {
    check(idempotent || !this.exists, 'The folder exists');
    check(intermediates || folders.has(parentOf(this.uri)), 'No parent folder');
    folders.add(this.uri);
  }
  delete() {
    check(folders.delete(this.uri), 'No such folder');
    for (const uri of files.keys()) if (parentOf(uri) === this.uri) files.delete(uri);
  }
}

export class File {
  constructor(...parts) {
    this.uri = join(parts);
    check(!/[[\]|^]/.test(this.uri), 'Illegal character in path');
  }
  get exists() {
    return files.has(this.uri);
  }
  create({ overwrite } = {}) {
    check(overwrite || !this.exists, 'The file exists');
    this.write(new Uint8Array());
  }
  write(bytes) {
    check(folders.has(parentOf(this.uri)), 'No parent folder');
    files.set(this.uri, bytes);
  }
  async bytes() {
    check(this.exists, 'No such file');
    return files.get(this.uri);
  }
  delete() {
    check(files.delete(this.uri), 'No such file');
  }
  moveSync(target, options) {
    target.create(options);
    target.write(files.get(this.uri));
    this.delete();
  }
  async move(target, options) {
    this.moveSync(target, options);
  }
}
