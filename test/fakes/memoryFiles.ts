const URI_PREFIX = 'file:///documents/';

function createReader(bytes, name) {
  if (!bytes) throw new Error(`ENOENT: ${name} does not exist`);
  return {
    sizeBytes: bytes.length,
    readBytes: async (offset, byteCount) => bytes.slice(offset, offset + byteCount),
    close: async () => {},
  };
}

/**
 * The `Files` service in memory. Set `freeSpaceBytes` to 0 for a full disk, or to a small number
 * for a disk that fills up during a write.
 */
export function createMemoryFiles() {
  const chunksByPath = new Map();
  const pickedBytesByUri = new Map();
  const getPathsBelow = (directoryPath) =>
    [...chunksByPath.keys()].filter((path) => path.startsWith(`${directoryPath}/`));
  const getSizeBytes = (path) =>
    chunksByPath.get(path).reduce((sum, { length }) => sum + length, 0);

  const files = {
    freeSpaceBytes: 2 ** 40,
    pickedBytesByUri,
    /** Returns the content of the file at a path or at a URI from `getUri`. */
    getBytes(pathOrUri) {
      const chunks = chunksByPath.get(pathOrUri.replace(URI_PREFIX, ''));
      return chunks && new Uint8Array(Buffer.concat(chunks));
    },
    setBytes(path, bytes) {
      chunksByPath.set(path, [bytes]);
    },
    /** Returns the URI that a picker would give for a file with these bytes. */
    addPickedFile(fileName, bytes) {
      const uri = `file:///cache/${fileName}`;
      pickedBytesByUri.set(uri, bytes);
      return uri;
    },

    getUri: async (path) => (chunksByPath.has(path) ? URI_PREFIX + path : null),
    listFiles: async (directoryPath) =>
      getPathsBelow(directoryPath).map((path) => ({ path, sizeBytes: getSizeBytes(path) })),
    async remove(path) {
      for (const removedPath of [path, ...getPathsBelow(path)]) {
        if (chunksByPath.has(removedPath)) files.freeSpaceBytes += getSizeBytes(removedPath);
        chunksByPath.delete(removedPath);
      }
    },
    getFreeSpaceBytes: async () => files.freeSpaceBytes,
    openReader: async (path) => createReader(files.getBytes(path), path),
    async openWriter(path) {
      const chunks = [];
      chunksByPath.set(path, chunks);
      return {
        async appendBytes(bytes) {
          if (bytes.length > files.freeSpaceBytes) throw new Error('ENOSPC: no space left');
          files.freeSpaceBytes -= bytes.length;
          chunks.push(new Uint8Array(bytes));
        },
        close: async () => {},
      };
    },
    openPickedReader: async (uri) => createReader(pickedBytesByUri.get(uri), uri),
    async releasePickedFile(uri) {
      pickedBytesByUri.delete(uri);
    },
  };
  return files;
}
