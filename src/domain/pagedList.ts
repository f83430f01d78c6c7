import chunk from 'lodash/chunk';
import sumBy from 'lodash/sumBy';

/**
 * An immutable list whose updates share every untouched page with the previous version. Storage
 * keeps one key per page and rewrites only the pages whose reference changed.
 */
export type PagedList<Item> = {
  readonly pages: readonly (readonly Item[])[];
  readonly itemCount: number;
};

export const PAGE_SIZE = 32;

export function createListFromPages<Item>(pages: readonly (readonly Item[])[]): PagedList<Item> {
  return { pages, itemCount: sumBy(pages, (page) => page.length) };
}

export function createPagedList<Item>(items: readonly Item[] = []): PagedList<Item> {
  return createListFromPages(chunk(items, PAGE_SIZE));
}

/** Copies every item, so call it once per list version and not once per row. */
export function getAllItems<Item>(list: PagedList<Item>): Item[] {
  return list.pages.flat() as Item[];
}

export function getLastItems<Item>(list: PagedList<Item>, itemCount: number): Item[] {
  const items: Item[] = [];
  for (let index = list.pages.length - 1; index >= 0 && items.length < itemCount; index -= 1) {
    items.unshift(...list.pages[index]);
  }
  return items.slice(Math.max(0, items.length - itemCount));
}

export function findLastItem<Item>(
  list: PagedList<Item>,
  predicate: (item: Item) => boolean,
): Item | undefined {
  for (let index = list.pages.length - 1; index >= 0; index -= 1) {
    const item = list.pages[index].findLast(predicate);
    if (item !== undefined) return item;
  }
  return undefined;
}

export function appendItem<Item>(list: PagedList<Item>, item: Item): PagedList<Item> {
  const pages = list.pages.slice();
  const lastPage = pages.at(-1);
  if (lastPage && lastPage.length < PAGE_SIZE) pages[pages.length - 1] = [...lastPage, item];
  else pages.push([item]);
  return { pages, itemCount: list.itemCount + 1 };
}

/** Keeps the first `itemCount` items. */
export function truncateList<Item>(list: PagedList<Item>, itemCount: number): PagedList<Item> {
  let excessCount = list.itemCount - itemCount;
  if (excessCount <= 0) return list;
  const pages = list.pages.slice();
  while (excessCount > 0) {
    const lastPage = pages.pop() ?? [];
    if (lastPage.length > excessCount) pages.push(lastPage.slice(0, -excessCount));
    excessCount -= lastPage.length;
  }
  return { pages, itemCount };
}

/** `update` must return the same reference for an item that stays unchanged. */
export function updateItems<Item>(
  list: PagedList<Item>,
  update: (item: Item) => Item,
): PagedList<Item> {
  const pages = list.pages.map((page) => {
    const updatedPage = page.map(update);
    return updatedPage.some((item, index) => item !== page[index]) ? updatedPage : page;
  });
  return { pages, itemCount: list.itemCount };
}
