import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { FileReader, Files, StoredFile } from '../files';

export function getDocumentFile(path: string): File {
  return new File(Paths.document, path);
}

function listFiles(directoryPath: string): StoredFile[] {
  const directory = new Directory(Paths.document, directoryPath);
  if (!directory.exists) return [];
  return directory.list().flatMap((entry) => {
    const path = `${directoryPath}/${entry.name}`;
    return entry instanceof File ? [{ path, sizeBytes: entry.size }] : listFiles(path);
  });
}

function openReader(file: File): FileReader {
  const handle = file.open(FileMode.ReadOnly);
  return {
    sizeBytes: file.size,
    async readBytes(offset, byteCount) {
      handle.offset = offset;
      return handle.readBytes(byteCount);
    },
    close: async () => handle.close(),
  };
}

export const expoFiles: Files = {
  async getUri(path) {
    const file = getDocumentFile(path);
    return file.exists ? file.uri : null;
  },
  listFiles: async (directoryPath) => listFiles(directoryPath),
  async remove(path) {
    const uri = Paths.join(Paths.document, path);
    const { exists, isDirectory } = Paths.info(uri);
    if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
  },
  getFreeSpaceBytes: async () => Paths.availableDiskSpace,
  openReader: async (path) => openReader(getDocumentFile(path)),
  async openWriter(path) {
    const file = getDocumentFile(path);
    file.create({ intermediates: true, overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return {
      appendBytes: async (bytes) => handle.writeBytes(bytes),
      close: async () => handle.close(),
    };
  },
  openPickedReader: async (uri) => openReader(new File(uri)),
  async releasePickedFile(uri) {
    if (!uri.startsWith(Paths.cache.uri)) return;
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
