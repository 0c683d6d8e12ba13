// An in-memory disk with the real library's refusals. Tests steer it through test/phone/disk.ts.
jest.mock("expo-file-system", () => {
  const CACHE = "file:///app/cache";
  const CHOSEN = "file:///chosen";
  const files = new Map();
  const folders = new Set();
  let document, writesLeft, moves;

  const join = (parts) =>
    parts
      .map((part) => (part.uri ?? part).replace(/\/+$/, ""))
      .join("/")
      .replace(/\/+$/, "");
  const parentOf = (uri) => uri.slice(0, uri.lastIndexOf("/"));
  const nameOf = (uri) => decodeURIComponent(uri.slice(uri.lastIndexOf("/") + 1));
  const under = (uris, folder) => [...uris].filter((uri) => uri.startsWith(`${folder}/`));
  const need = (condition, message) => {
    if (!condition) throw new Error(message);
  };

  /** Writes are not atomic: a failing one leaves half of its bytes behind. */
  function append(uri, bytes) {
    const fails = --writesLeft === 0;
    files.get(uri).push(Uint8Array.from(fails ? bytes.subarray(0, bytes.length >> 1) : bytes));
    need(!fails, "No space left on device");
  }
  const contents = (uri) => new Uint8Array(Buffer.concat(files.get(uri)));

  class File {
    constructor(...parts) {
      this.uri = join(parts);
    }
    get name() {
      return nameOf(this.uri);
    }
    get exists() {
      return files.has(this.uri);
    }
    get size() {
      return (files.get(this.uri) ?? []).reduce((sum, chunk) => sum + chunk.length, 0);
    }
    create({ overwrite = false } = {}) {
      need(folders.has(parentOf(this.uri)), `No such folder: ${parentOf(this.uri)}`);
      need(overwrite || !this.exists, `File already exists: ${this.uri}`);
      files.set(this.uri, []);
    }
    write(content) {
      this.create({ overwrite: true });
      append(this.uri, typeof content === "string" ? Buffer.from(content) : content);
    }
    open() {
      need(this.exists, `No such file: ${this.uri}`);
      let [closed, offset] = [false, 0];
      return {
        readBytes: (length) => contents(this.uri).slice(offset, (offset += length)),
        writeBytes: (bytes) => {
          need(!closed, "The file handle is closed");
          append(this.uri, bytes);
        },
        close: () => void (closed = true),
      };
    }
    async bytes() {
      need(this.exists, `No such file: ${this.uri}`);
      return contents(this.uri);
    }
    delete() {
      need(files.delete(this.uri), `No such file: ${this.uri}`);
    }
  }

  class Directory {
    constructor(...parts) {
      this.path = join(parts);
      this.uri = `${this.path}/`;
    }
    get name() {
      return nameOf(this.path);
    }
    get exists() {
      return folders.has(this.path);
    }
    create({ idempotent = false } = {}) {
      need(folders.has(parentOf(this.path)), `No such folder: ${parentOf(this.path)}`);
      need(idempotent || !this.exists, `Folder already exists: ${this.uri}`);
      folders.add(this.path);
    }
    createFile(name) {
      const file = new File(this, name);
      file.create();
      return file;
    }
    static pickDirectoryAsync = jest.fn();
    list() {
      need(this.exists, `No such folder: ${this.uri}`);
      const children = (uris) => [...uris].filter((uri) => parentOf(uri) === this.path);
      return [
        ...children(folders).map((uri) => new Directory(uri)),
        ...children(files.keys()).map((uri) => new File(uri)),
      ];
    }
    delete() {
      need(folders.delete(this.path), `No such folder: ${this.uri}`);
      for (const uri of under(files.keys(), this.path)) files.delete(uri);
      for (const uri of under(folders, this.path)) folders.delete(uri);
    }
  }

  const namesUnder = (folder) =>
    under(files.keys(), folder)
      .map((uri) => decodeURIComponent(uri.slice(folder.length + 1)))
      .sort();

  const disk = {
    reset() {
      [document, writesLeft, moves] = ["file:///app/documents-0", Infinity, 0];
      files.clear();
      folders.clear();
      folders.add(CACHE).add(CHOSEN).add(document);
      Directory.pickDirectoryAsync.mockReset().mockResolvedValue(new Directory(CHOSEN));
    },
    failWrite: (nth) => void (writesLeft = nth),
    moveDocuments() {
      const next = `file:///app/documents-${++moves}`;
      for (const uri of under(files.keys(), document)) {
        files.set(uri.replace(document, next), files.get(uri));
        files.delete(uri);
      }
      for (const uri of [document, ...under(folders, document)]) {
        folders.delete(uri);
        folders.add(uri.replace(document, next));
      }
      document = next;
    },
    documents: () => namesUnder(document),
    cached: () => namesUnder(CACHE),
    chosen: () => namesUnder(CHOSEN),
    read: (uri) => (files.has(uri) ? contents(uri) : null),
    putInCache(path, bytes) {
      const uri = `${CACHE}/${path}`;
      folders.add(parentOf(uri));
      files.set(uri, [Uint8Array.from(bytes)]);
      return uri;
    },
  };
  disk.reset();

  const Paths = {
    get document() {
      return new Directory(document);
    },
    get cache() {
      return new Directory(CACHE);
    },
  };
  return { File, Directory, Paths, disk };
});
