import countBy from 'lodash/countBy';
import maxBy from 'lodash/maxBy';
import { z } from 'zod';
import { idSchema } from '@/domain/commonSchemas';
import type { KeyValueStorage } from '@/services/keyValueStorage';
import { parseJson } from './parseJson';

const STORE_SCHEMA_VERSION = 1;
const MANIFEST_KEY = 'centitakt/manifest';
const GENERATIONS_PREFIX = 'centitakt/generations/';

export class NewerSchemaError extends Error {
  constructor(schemaVersion: number) {
    super(`schemaVersion is ${schemaVersion}; this release reads up to ${STORE_SCHEMA_VERSION}`);
  }
}

const versionSchema = z.object({ schemaVersion: z.int() });
const manifestSchema = versionSchema.extend({ generationId: idSchema });

/** A generation is one complete set of documents. The manifest names the current one. */
export function getGenerationPrefix(generationId: string): string {
  return `${GENERATIONS_PREFIX}${generationId}/`;
}

export async function writeManifest(storage: KeyValueStorage, generationId: string): Promise<void> {
  const manifest = { schemaVersion: STORE_SCHEMA_VERSION, generationId };
  await storage.setItem(MANIFEST_KEY, JSON.stringify(manifest));
}

function findLargestGenerationId(storageKeys: readonly string[]): string | undefined {
  const generationKeys = storageKeys.filter((key) => key.startsWith(GENERATIONS_PREFIX));
  const keyCounts = countBy(generationKeys, (key) => key.split('/')[2]);
  return maxBy(Object.keys(keyCounts), (generationId) => keyCounts[generationId]);
}

/** Writes the manifest on first launch, and rebuilds an unreadable one from the stored keys. */
export async function readGenerationId(
  storage: KeyValueStorage,
  storageKeys: readonly string[],
  createId: () => string,
): Promise<string> {
  const [[, text]] = await storage.multiGet([MANIFEST_KEY]);
  const json = parseJson(text ?? '');
  const schemaVersion = versionSchema.safeParse(json).data?.schemaVersion ?? 0;
  if (schemaVersion > STORE_SCHEMA_VERSION) throw new NewerSchemaError(schemaVersion);

  const manifest = manifestSchema.safeParse(json).data;
  if (manifest) return manifest.generationId;
  const generationId = findLargestGenerationId(storageKeys) ?? createId();
  await writeManifest(storage, generationId);
  return generationId;
}

/** Other generations only take space, so a failed removal waits for the next launch. */
export async function removeOtherGenerations(
  storage: KeyValueStorage,
  storageKeys: readonly string[],
  generationId: string,
): Promise<void> {
  const currentPrefix = getGenerationPrefix(generationId);
  const obsoleteKeys = storageKeys.filter(
    (key) => key.startsWith(GENERATIONS_PREFIX) && !key.startsWith(currentPrefix),
  );
  if (obsoleteKeys.length > 0) await storage.multiRemove(obsoleteKeys).catch(() => undefined);
}
