import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const MODULE_DIRECTORY = 'modules/recorder-input';

export function listFiles(directory, extension) {
  return readdirSync(directory, { recursive: true })
    .filter((name) => name.endsWith(extension))
    .map((name) => path.join(directory, name));
}

/** Reads the one file of the module whose name is `fileName`. */
export function readModuleFile(fileName) {
  const filePath = listFiles(MODULE_DIRECTORY, fileName).find(
    (candidate) => path.basename(candidate) === fileName,
  );
  return readFileSync(filePath, 'utf8');
}
