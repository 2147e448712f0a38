// The part of expo-file-system that recordings use, on real files.
import fs from 'node:fs';
import path from 'node:path';

export const FileMode = { ReadWrite: 'rw' };
export const Paths = { document: null, availableDiskSpace: 1e9 };

export class Directory {
  constructor(...parts) {
    this.uri = path.join(...parts);
  }

  get exists() {
    return fs.existsSync(this.uri);
  }

  delete() {
    fs.rmSync(this.uri, { recursive: true });
  }
}

export class File extends Directory {
  create({ intermediates }) {
    if (intermediates)
      fs.mkdirSync(path.dirname(this.uri), { recursive: true });
    fs.writeFileSync(this.uri, '', { flag: 'wx' });
  }

  open() {
    const file = fs.openSync(this.uri, 'r+');
    return {
      offset: 0,
      size: fs.fstatSync(file).size,
      readBytes(length) {
        const bytes = new Uint8Array(length);
        this.offset += fs.readSync(file, bytes, 0, length, this.offset);
        return bytes;
      },
      writeBytes(bytes) {
        this.offset += fs.writeSync(file, bytes, 0, bytes.length, this.offset);
      },
      close: () => fs.closeSync(file)
    };
  }
}
