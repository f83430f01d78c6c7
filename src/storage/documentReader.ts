import groupBy from 'lodash/groupBy';
import max from 'lodash/max';
import times from 'lodash/times';
import type { ZodType } from 'zod';
import { createListFromPages, type PagedList } from '@/domain/pagedList';
import type { DamagedRecord } from './damagedRecord';
import { DOCUMENT_KEYS, type PagedTableName } from './documentKeys';
import { parseJson } from './parseJson';

export type DocumentReader = {
  readDocument: <Value>(key: string, schema: ZodType<Value>) => Value | undefined;
  /** Reads the valid documents whose key is `parentKey/ID`. */
  readChildren: <Value>(
    parentKey: string,
    schema: ZodType<Value>,
    hasValidReferences?: (value: Value) => boolean,
  ) => Value[];
  readPages: <Item>(
    tableName: PagedTableName,
    revisionId: string,
    isValidItem: (item: unknown) => item is Item,
  ) => PagedList<Item>;
  /** Every invalid page item, and every document that no call has read successfully. */
  getDamagedRecords: () => DamagedRecord[];
};

export function createDocumentReader(texts: ReadonlyMap<string, string>): DocumentReader {
  const unreadTexts = new Map(texts);
  const damagedItems: DamagedRecord[] = [];
  const keysByParent = groupBy([...texts.keys()], (key) => key.slice(0, key.lastIndexOf('/')));

  function readDocument<Value>(
    key: string,
    schema: ZodType<Value>,
    hasValidReferences: (value: Value) => boolean = () => true,
  ): Value | undefined {
    const result = schema.safeParse(parseJson(texts.get(key) ?? ''));
    if (!result.success || !hasValidReferences(result.data)) return undefined;
    unreadTexts.delete(key);
    return result.data;
  }

  function readPage<Item>(key: string, isValidItem: (item: unknown) => item is Item): Item[] {
    if (!texts.has(key)) damagedItems.push({ key, text: '' });
    const items = parseJson(texts.get(key) ?? '');
    if (!Array.isArray(items)) return [];
    unreadTexts.delete(key);
    return items.filter((item): item is Item => {
      const isValid = isValidItem(item);
      if (!isValid) damagedItems.push({ key, text: JSON.stringify(item) });
      return isValid;
    });
  }

  return {
    readDocument,

    readChildren: (parentKey, schema, hasValidReferences) =>
      (keysByParent[parentKey] ?? []).flatMap(
        (key) => readDocument(key, schema, hasValidReferences) ?? [],
      ),

    readPages(tableName, revisionId, isValidItem) {
      const keys = keysByParent[`${tableName}/${revisionId}`] ?? [];
      const lastPageIndex = max(keys.map((key) => Number(key.split('/')[2]))) ?? -1;
      // A missing page reads as empty, so that the pages after it keep their keys.
      const pages = times(lastPageIndex + 1, (pageIndex) =>
        readPage(DOCUMENT_KEYS.getPageKey(tableName, revisionId, pageIndex), isValidItem),
      );
      return createListFromPages(pages);
    },

    getDamagedRecords: () => [
      ...damagedItems,
      ...[...unreadTexts].map(([key, text]) => ({ key, text })),
    ],
  };
}
