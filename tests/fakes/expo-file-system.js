import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { Platform } from 'react-native';
import { device, diskUri, onNewDevice, operate } from '../support/device';

// Follows the native module on real files, taking the stricter platform where the two differ.

export const FileMode = { ReadWrite: 'rw', ReadOnly: 'r', WriteOnly: 'w', Append: 'wa', Truncate: 'wt' };

const stat = (file) => fs.statSync(file, { throwIfNoEntry: false });
const firstHalf = (content) => content.slice(0, content.length >> 1);

export const disk = {};

/** The paths that the folder picker gives, in turn. With none left it is cancelled. */
export const folderPicks = [];

/** What providers call their files, by URI. */
export const providerNames = new Map();

onNewDevice(() => {
  disk.freeBytes = 10e9;
  folderPicks.splice(0);
});

class Entry {
  constructor(uri) {
    // Android hands the URI to java.net.URI.
    if (/[\s[\]{}|^`"<>\\]/.test(uri)) throw new Error(`Illegal character in path: ${uri}`);
    this.uri = uri;
  }

  get path() {
    // A provider's document stands for the file of the same path.
    return fileURLToPath(this.uri.replace(/^content:/, 'file:'));
  }

  get name() {
    return path.basename(this.path);
  }

  delete() {
    operate('delete', {}, () => fs.rmSync(this.path, { recursive: true }));
  }
}

class FileHandle {
  constructor(file, mode) {
    this.descriptor = fs.openSync(file, mode === FileMode.ReadOnly ? 'r' : 'r+');
    this.mode = mode;
    if (mode === FileMode.Truncate) fs.ftruncateSync(this.descriptor);
    this.offset = mode === FileMode.Append ? this.size : 0;
  }

  get size() {
    return fs.fstatSync(this.descriptor).size;
  }

  readBytes(length) {
    if (this.mode.startsWith('w')) throw new Error('File opened write-only');
    return operate('read', {}, () => {
      const bytes = new Uint8Array(Math.max(0, Math.min(length, this.size - this.offset)));
      this.offset += fs.readSync(this.descriptor, bytes, 0, bytes.length, this.offset);
      return bytes;
    });
  }

  writeBytes(bytes) {
    if (!ArrayBuffer.isView(bytes)) throw new Error('writeBytes takes a Uint8Array');
    const put = (part) =>
      void (this.offset += fs.writeSync(this.descriptor, part, 0, part.length, this.offset));
    const grows = this.offset + bytes.length > this.size;
    operate('write', { grows, halfDone: () => put(firstHalf(bytes)) }, () => put(bytes));
  }

  close() {
    fs.closeSync(this.descriptor);
  }
}

export class File extends Entry {
  get displayName() {
    return Platform.OS === 'android' ? (providerNames.get(this.uri) ?? this.name) : undefined;
  }

  get exists() {
    return !!stat(this.path)?.isFile();
  }

  get size() {
    return stat(this.path)?.size ?? null;
  }

  open(mode = FileMode.ReadWrite) {
    return operate('open', {}, () => new FileHandle(this.path, mode));
  }

  write(content, { encoding } = {}) {
    const put = (part) => fs.writeFileSync(this.path, part, encoding);
    try {
      operate('write', { grows: true, halfDone: () => put(firstHalf(content)) }, () => put(content));
    } catch (error) {
      // Android hands bytes to one FileChannel.write, and ignores how many it took.
      const stoppedShort = typeof content !== 'string' && device.fault?.kind === 'full';
      if (Platform.OS !== 'android' || !stoppedShort) throw error;
    }
  }

  async bytes() {
    return operate('read', {}, () => new Uint8Array(fs.readFileSync(this.path)));
  }

  async text() {
    return operate('read', {}, () => fs.readFileSync(this.path, 'utf8'));
  }

  async base64() {
    return operate('read', {}, () => fs.readFileSync(this.path, 'base64'));
  }

  async copy(destination, { overwrite } = {}) {
    const isFolder = destination instanceof Directory;
    // Android deletes a provider's document before it copies onto it.
    if (!isFolder && destination.uri.startsWith('content:')) throw new Error('FileNotFoundException');
    const target = isFolder ? new File(destination.uri + encodeURIComponent(this.name)) : destination;
    if (target.exists && !overwrite) throw new Error('Destination already exists');
    const halfDone = () => fs.writeFileSync(target.path, firstHalf(fs.readFileSync(this.path)));
    operate('copy', { grows: true, halfDone }, () => fs.copyFileSync(this.path, target.path));
  }

  async move(target, { overwrite } = {}) {
    if (target.exists && !overwrite) throw new Error('Destination already exists');
    // Overwriting deletes first, so it is not atomic.
    const halfDone = () => fs.rmSync(target.path, { force: true });
    operate('move', { halfDone }, () => fs.renameSync(this.path, target.path));
    this.uri = target.uri;
  }
}

export class Directory extends Entry {
  static async pickDirectoryAsync() {
    const isAndroid = Platform.OS === 'android';
    if (folderPicks.length === 0)
      throw new Error(`${isAndroid ? 'The file picker' : 'File picking'} was cancelled by the user`);
    return new Directory(
      pathToFileURL(folderPicks.shift()).href.replace('file:', isAndroid ? 'content:' : 'file:'),
    );
  }

  constructor(uri) {
    super(uri.replace(/\/?$/, '/'));
  }

  get exists() {
    return !!stat(this.path.slice(0, -1))?.isDirectory();
  }

  create({ intermediates, idempotent } = {}) {
    if (this.exists && idempotent) return;
    if (this.exists) throw new Error('it already exists');
    operate('create folder', { grows: true }, () => fs.mkdirSync(this.path, { recursive: intermediates }));
  }

  list() {
    return operate('list', {}, () =>
      fs.readdirSync(this.path, { withFileTypes: true }).map((entry) => {
        const uri = pathToFileURL(path.join(this.path, entry.name)).href;
        return entry.isDirectory() ? new Directory(uri) : new File(uri);
      }),
    );
  }
}

export const Paths = {
  get availableDiskSpace() {
    return disk.freeBytes;
  },
  get document() {
    return new Directory(diskUri(''));
  },
  get cache() {
    return new Directory(diskUri('cache'));
  },
};
