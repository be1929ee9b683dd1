// The native half of expo-file-system. Its JavaScript half, which builds the URIs, is the real one.
import {
  allowedPath,
  files,
  folders,
  isAllowed,
  isContent,
  pathOf,
  PROJECT_CACHE,
  PROJECT_FILES,
  read,
  refusal,
  uriOf,
} from './disk';
import { phone } from './phone';

const parentOf = (path) => path.slice(0, path.lastIndexOf('/'));
const cannotCreate = (reason) => refusal('ERR_UNABLE_TO_CREATE', reason);

function checkParent(path) {
  if (!folders.has(parentOf(path))) throw cannotCreate(`No such folder: ${parentOf(path)}`);
}

class Entry {
  constructor(uri) {
    this.uri = uri;
  }
  validatePath() {}
  delete() {
    const path = allowedPath(this.uri);
    if (!this.exists) throw refusal('ERR_UNABLE_TO_DELETE', `${path} does not exist`);
    for (const entries of [files, folders]) {
      for (const each of entries.keys()) if (`${each}/`.startsWith(`${path}/`)) entries.delete(each);
    }
  }
}

class FileSystemFile extends Entry {
  get exists() {
    return isAllowed(pathOf(this.uri)) && files.has(pathOf(this.uri));
  }
  get size() {
    return files.get(pathOf(this.uri))?.length ?? null;
  }
  create() {
    if (isContent(this.uri) || this.exists) throw cannotCreate(this.uri);
    checkParent(allowedPath(this.uri));
    files.set(pathOf(this.uri), Buffer.of());
  }
  write(content) {
    if (!this.exists) this.create();
    files.set(pathOf(this.uri), Buffer.from(content));
  }
  async bytes() {
    return Uint8Array.from(read(allowedPath(this.uri)));
  }
  moveSync(destination, { overwrite } = {}) {
    if (destination.exists && !overwrite) throw cannotCreate(destination.uri);
    destination.write(read(allowedPath(this.uri)));
    this.delete();
    this.uri = destination.uri;
  }
}

class FileSystemDirectory extends Entry {
  get exists() {
    return isAllowed(pathOf(this.uri)) && folders.has(pathOf(this.uri));
  }
  create({ intermediates, idempotent } = {}) {
    const path = allowedPath(this.uri);
    if (isContent(path) || (this.exists && !idempotent)) throw cannotCreate(this.uri);
    if (!intermediates) checkParent(path);
    for (let folder = path; !folders.has(folder); folder = parentOf(folder)) folders.add(folder);
  }
  createFile(name) {
    if (/^\.{0,2}$|[/\\]/.test(name)) throw cannotCreate('child name must be a single path segment');
    const path = `${allowedPath(this.uri)}/${isContent(this.uri) ? encodeURIComponent(name) : name}`;
    files.set(path, Buffer.of());
    return { uri: uriOf(path) };
  }
  listAsRecords() {
    const path = allowedPath(this.uri);
    return [...files.keys(), ...folders]
      .filter((each) => parentOf(each) === path)
      .map((each) => ({ uri: uriOf(each), isDirectory: folders.has(each) }));
  }
}

export default {
  FileSystemFile,
  FileSystemDirectory,
  cacheDirectory: `${uriOf(PROJECT_CACHE)}/`,
  documentDirectory: `${uriOf(PROJECT_FILES)}/`,
  async pickDirectoryAsync() {
    if (!phone.chosenFolder) throw refusal('ERR_PICKER_CANCELLED', 'The file picker was cancelled by the user');
    return { uri: phone.chosenFolder };
  },
};
