export type StoredFile = { path: string; sizeBytes: number };

/** Random access to one file. Offsets are 64-bit: any safe integer is valid. */
export type FileReader = {
  sizeBytes: number;
  /** Returns fewer than `byteCount` bytes only at the end of the file. */
  readBytes: (offset: number, byteCount: number) => Promise<Uint8Array>;
  close: () => Promise<void>;
};

/** The file is complete once `close` resolves. After a failure, close it and remove it. */
export type FileWriter = {
  appendBytes: (bytes: Uint8Array) => Promise<void>;
  close: () => Promise<void>;
};

/**
 * A `path` is relative to the app's document directory and uses `/`, as in `videos/1/clip.mp4`.
 * Store paths and never URIs: the absolute location changes on iOS between installs.
 */
export type Files = {
  /** Returns a URI for a player or the share sheet, or null if the file does not exist. */
  getUri: (path: string) => Promise<string | null>;
  /** Lists the files below `directoryPath` recursively. A missing directory has none. */
  listFiles: (directoryPath: string) => Promise<StoredFile[]>;
  /** Removes a file, or a directory with its content. A missing `path` is no error. */
  remove: (path: string) => Promise<void>;
  getFreeSpaceBytes: () => Promise<number>;
  openReader: (path: string) => Promise<FileReader>;
  /** Creates or truncates the file, and creates its parent directories. */
  openWriter: (path: string) => Promise<FileWriter>;
  /** `uri` comes from a picker, which must copy the file to the app's cache. */
  openPickedReader: (uri: string) => Promise<FileReader>;
  /** Removes a picker's copy from the app's cache. Any other `uri` is left untouched. */
  releasePickedFile: (uri: string) => Promise<void>;
};
