/** A model of the part of expo-file-system that uploads use, after its Swift and Kotlin sources. */
import { createHash } from "node:crypto";

import type { UploadOptions } from "expo-file-system";

import { createUploadTask } from "./uploadTaskModel";

/** A file without `content` is sparse, so that a video of gigabytes needs no memory. */
export interface FileData {
  size: number;
  content?: Uint8Array;
}

const SPARSE_BLOCK = new Uint8Array(16 * 1024 ** 2);

export const disk = {
  files: new Map<string, FileData>(),
  capacityBytes: Infinity,
  largestReadBytes: 0,
};

beforeEach(() => {
  Object.assign(disk, { files: new Map(), capacityBytes: Infinity, largestReadBytes: 0 });
});

function getData(uri: string) {
  const data = disk.files.get(uri);
  if (!data) {
    throw new Error(`File does not exist: ${uri}`);
  }
  return data;
}

type Segment = string | { uri: string };

function joinSegments(segments: Segment[]) {
  return segments
    .map((segment) => (typeof segment === "string" ? segment : segment.uri).replace(/\/$/, ""))
    .join("/");
}

export class Directory {
  readonly uri: string;

  constructor(...segments: Segment[]) {
    this.uri = `${joinSegments(segments)}/`;
  }

  get name() {
    return this.uri.split("/").at(-2);
  }

  get exists() {
    return this.listFileUris().length > 0;
  }

  /** The model has no empty directories. */
  create() {}

  delete() {
    this.listFileUris().forEach((uri) => disk.files.delete(uri));
  }

  list() {
    const names = new Set(
      this.listFileUris().map((uri) => uri.slice(this.uri.length).split("/")[0]),
    );
    return [...names].map((name) =>
      disk.files.has(this.uri + name) ? new File(this, name) : new Directory(this, name),
    );
  }

  private listFileUris() {
    return [...disk.files.keys()].filter((uri) => uri.startsWith(this.uri));
  }
}

class FileHandle {
  offset = 0;

  constructor(private readonly data: FileData) {}

  async readBytes(length: number) {
    const start = this.offset;
    this.offset = Math.max(start, Math.min(start + length, this.data.size));
    disk.largestReadBytes = Math.max(disk.largestReadBytes, length);
    return (
      this.data.content?.slice(start, this.offset) ?? SPARSE_BLOCK.subarray(0, this.offset - start)
    );
  }

  async writeBytes(bytes: Uint8Array) {
    if (bytes.length > Paths.availableDiskSpace) {
      throw new Error("Unable to write to a file handle");
    }
    this.data.size += bytes.length;
    if (bytes.buffer !== SPARSE_BLOCK.buffer) {
      this.data.content = Uint8Array.from(
        Buffer.concat([this.data.content ?? new Uint8Array(), bytes]),
      );
    }
  }

  close() {}
}

export class File {
  uri: string;

  constructor(...segments: Segment[]) {
    this.uri = joinSegments(segments);
  }

  get name() {
    return decodeURIComponent(this.uri.slice(this.uri.lastIndexOf("/") + 1));
  }

  get parentDirectory() {
    return new Directory(this.uri.slice(0, this.uri.lastIndexOf("/")));
  }

  get exists() {
    return disk.files.has(this.uri);
  }

  get size() {
    return disk.files.get(this.uri)?.size ?? 0;
  }

  create({ overwrite = false } = {}, data: FileData = { size: 0 }) {
    if (this.exists && !overwrite) {
      throw new Error(`Destination already exists: ${this.uri}`);
    }
    disk.files.set(this.uri, data);
  }

  delete() {
    getData(this.uri);
    disk.files.delete(this.uri);
  }

  async move(destination: File, options?: { overwrite?: boolean }) {
    destination.create(options, getData(this.uri));
    this.delete();
    this.uri = destination.uri;
  }

  open() {
    return new FileHandle(getData(this.uri));
  }

  async digest() {
    return createHash("sha256")
      .update(getData(this.uri).content ?? "")
      .digest("hex");
  }

  createUploadTask(url: string, options: UploadOptions) {
    return createUploadTask(getData(this.uri), url, options);
  }
}

export const FileMode = { ReadOnly: "r", WriteOnly: "w" };

export const Paths = {
  document: new Directory("file:///documents"),
  cache: new Directory("file:///cache"),
  appleSharedContainers: { "group.app": new Directory("file:///app-group") },
  get availableDiskSpace() {
    return [...disk.files.values()].reduce(
      (available, { size }) => available - size,
      disk.capacityBytes,
    );
  },
};
