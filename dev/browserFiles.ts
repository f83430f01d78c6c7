import type { FileReader, Files, StoredFile } from '@/services/files';

/** The `Files` service on the browser's origin private file system, which survives a reload. */

async function getDirectory(names: string[], create = false): Promise<FileSystemDirectoryHandle> {
  let directory = await navigator.storage.getDirectory();
  for (const name of names) directory = await directory.getDirectoryHandle(name, { create });
  return directory;
}

function splitPath(path: string): { parentNames: string[]; name: string } {
  const names = path.split('/');
  return { parentNames: names.slice(0, -1), name: names[names.length - 1] };
}

async function getFileHandle(path: string, create = false): Promise<FileSystemFileHandle> {
  const { parentNames, name } = splitPath(path);
  return (await getDirectory(parentNames, create)).getFileHandle(name, { create });
}

async function readFile(path: string): Promise<File> {
  return (await getFileHandle(path)).getFile();
}

function ignoreNotFound(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

async function listFiles(directoryPath: string): Promise<StoredFile[]> {
  const directory = await getDirectory(directoryPath.split('/')).catch(ignoreNotFound);
  const storedFiles: StoredFile[] = [];
  for await (const [name, handle] of directory?.entries() ?? []) {
    const path = `${directoryPath}/${name}`;
    if (handle.kind === 'directory') storedFiles.push(...(await listFiles(path)));
    else storedFiles.push({ path, sizeBytes: (await readFile(path)).size });
  }
  return storedFiles;
}

function createReader(blob: Blob): FileReader {
  return {
    sizeBytes: blob.size,
    readBytes: async (offset, byteCount) =>
      new Uint8Array(await blob.slice(offset, offset + byteCount).arrayBuffer()),
    close: async () => {},
  };
}

export const browserFiles: Files = {
  async getUri(path) {
    const file = await readFile(path).catch(ignoreNotFound);
    return file && URL.createObjectURL(file);
  },
  listFiles,
  async remove(path) {
    const { parentNames, name } = splitPath(path);
    await getDirectory(parentNames)
      .then((directory) => directory.removeEntry(name, { recursive: true }))
      .catch(ignoreNotFound);
  },
  async getFreeSpaceBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
  openReader: async (path) => createReader(await readFile(path)),
  async openWriter(path) {
    const stream = await (await getFileHandle(path, true)).createWritable();
    return {
      appendBytes: (bytes) => stream.write(bytes as Uint8Array<ArrayBuffer>),
      close: () => stream.close(),
    };
  },
  openPickedReader: async (uri) => createReader(await (await fetch(uri)).blob()),
  releasePickedFile: async (uri) => URL.revokeObjectURL(uri),
};
