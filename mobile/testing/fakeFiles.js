// expo-file-system over `phone.files`, behaving as its Swift source does.
const { createHash } = require("node:crypto");
const { nodeFetch } = require("./fakes");
const { phone, whileAlive } = require("./phone");

const HOME = "file:///app/";
const join = ([first, ...names]) =>
  [
    (first.uri ?? first).replace(/\/$/, ""),
    ...names.map((name) => encodeURIComponent(name)),
  ].join("/");
const under = (uri) =>
  [...phone.files.keys()].filter((path) => path.startsWith(uri));

class Entry {
  get name() {
    return decodeURIComponent(this.uri.split("/").filter(Boolean).at(-1));
  }
  get parentDirectory() {
    return new Directory(this.uri.replace(/[^/]+\/?$/, ""));
  }
  delete() {
    if (!this.exists) throw new Error("path does not exist");
    const paths = this instanceof File ? [this.uri] : under(this.uri);
    for (const path of paths) phone.files.delete(path);
  }
}

/** An empty folder is a key that ends in a slash. */
class Directory extends Entry {
  constructor(...parts) {
    super();
    this.uri = `${join(parts)}/`;
  }
  get exists() {
    return under(this.uri).length > 0;
  }
  create({ idempotent } = {}) {
    if (this.exists && !idempotent) throw new Error("it already exists");
    phone.files.set(this.uri, null);
  }
  list() {
    if (!this.exists) throw new Error("path does not exist");
    const names = under(this.uri).map(
      (path) => /^[^/]*\/?/.exec(path.slice(this.uri.length))[0],
    );
    return [...new Set(names)]
      .filter(Boolean)
      .map(
        (name) => new (name.endsWith("/") ? Directory : File)(this.uri + name),
      );
  }
}

async function send(url, init) {
  if (!phone.online)
    throw new Error("The Internet connection appears to be offline.");
  const { method = "GET" } = init;
  phone.requests.push(`${method} ${new URL(url).pathname}`);
  const forward = () => nodeFetch(url, init);
  return phone.intercept
    ? phone.intercept({ url, method }, forward)
    : forward();
}

function multipart(file, { parameters = {}, fieldName = file.name }) {
  const part = "--edge\r\nContent-Disposition: form-data; name=";
  return Buffer.concat([
    ...Object.entries(parameters).map(([name, value]) =>
      Buffer.from(`${part}"${name}"\r\n\r\n${value}\r\n`),
    ),
    Buffer.from(`${part}"${fieldName}"; filename="${file.name}"\r\n`),
    Buffer.from("Content-Type: application/octet-stream\r\n\r\n"),
    file.bytesSync(),
    Buffer.from("\r\n--edge--\r\n"),
  ]);
}

const network = () =>
  whileAlive({
    async upload(file, url, { signal, onProgress, headers, ...options }) {
      if (signal?.aborted) throw new Error("The operation was aborted.");
      const asForm = options.uploadType === 1;
      const body = asForm ? multipart(file, options) : file.bytesSync();
      const type = asForm && {
        "Content-Type": "multipart/form-data; boundary=edge",
      };
      phone.uploadMoves = (part) =>
        onProgress?.({
          bytesSent: body.length * part,
          totalBytes: body.length,
        });
      phone.uploadMoves(0.5);
      const response = await Promise.race([
        send(url, { method: "POST", headers: { ...headers, ...type }, body }),
        new Promise((_, reject) => signal?.addEventListener("abort", reject)),
      ]);
      onProgress?.({ bytesSent: file.size, totalBytes: file.size });
      // A refusal resolves too.
      return {
        status: response.status,
        headers: Object.fromEntries(response.headers),
        body: await response.text(),
      };
    },

    async download(url, file, { headers, signal, onProgress, idempotent }) {
      if (signal?.aborted) throw new Error("The operation was aborted.");
      const response = await Promise.race([
        send(url, { headers }),
        new Promise((_, reject) => signal?.addEventListener("abort", reject)),
      ]);
      // Unlike an upload, it does not give a refusal's body.
      if (!response.ok)
        throw new Error(`response has status ${response.status}`);
      const bytes = Buffer.from(await response.arrayBuffer());
      if (bytes.length > Paths.availableDiskSpace)
        throw new Error("No space left on device");
      onProgress?.({ bytesWritten: bytes.length, totalBytes: -1 });
      if (file.exists && !idempotent) throw new Error("it already exists");
      file.write(bytes);
      return new File(file.uri);
    },
  });

class File extends Entry {
  constructor(...parts) {
    super();
    this.uri = join(parts);
  }
  get exists() {
    return phone.files.has(this.uri);
  }
  get size() {
    return phone.files.get(this.uri)?.bytes.length ?? 0;
  }
  get lastModified() {
    return phone.files.get(this.uri)?.at ?? null;
  }
  get md5() {
    return this.exists
      ? createHash("md5").update(this.bytesSync()).digest("hex")
      : null;
  }
  bytesSync() {
    return phone.files.get(this.uri).bytes;
  }
  async text() {
    return this.bytesSync().toString();
  }
  write(content) {
    if (!this.parentDirectory.exists)
      throw new Error("the folder doesn't exist");
    phone.files.set(this.uri, { bytes: Buffer.from(content), at: Date.now() });
  }
  copySync(target) {
    if (target.exists) throw new Error("it already exists");
    target.write(this.bytesSync());
  }
  moveSync(target) {
    this.copySync(target);
    phone.files.get(target.uri).at = this.lastModified;
    this.delete();
    this.uri = target.uri;
  }
  open() {
    if (!this.exists) throw new Error("path does not exist");
    const bytes = this.bytesSync();
    return {
      offset: 0,
      readBytes(length) {
        return new Uint8Array(
          bytes.subarray(this.offset, this.offset + length),
        );
      },
      close() {},
    };
  }
  static downloadFileAsync(url, file, options = {}) {
    return network().download(url, file, options);
  }
  upload(url, options) {
    return network().upload(this, url, options);
  }
}

const Paths = {
  document: new Directory(HOME, "Documents"),
  cache: new Directory(HOME, "Library", "Caches"),
  /** Only downloads heed it. */
  availableDiskSpace: 2 ** 30,
};

/** Writes a file as native code does, making its folder. Returns its address. */
function putFile(folder, name, bytes) {
  const directory = new Directory(HOME + folder);
  directory.create({ idempotent: true });
  const file = new File(directory, name);
  file.write(bytes);
  return file.uri;
}

/** Every file on the phone, like "Documents/files/1_report_2/a.pdf". */
const storedFiles = () =>
  under(HOME)
    .filter((path) => !path.endsWith("/"))
    .map((path) => decodeURIComponent(path.slice(HOME.length)));

const FileMode = { ReadOnly: "r" };
const UploadType = { BINARY_CONTENT: 0, MULTIPART: 1 };

module.exports = {
  Directory,
  File,
  FileMode,
  Paths,
  UploadType,
  putFile,
  storedFiles,
};
