export type Beam<Item> = {
  /** False if an item with `score` would be discarded. */
  accepts: (score: number) => boolean;
  /** Ignores an item whose `key` was added before. */
  add: (key: string, item: Item) => void;
  /** The retained items, best first, and whether any was discarded for lack of width. */
  finish: () => { items: Item[]; isTruncated: boolean };
};

/** Retains the `width` items with the highest scores. */
export function createBeam<Item extends { score: number }>(width: number): Beam<Item> {
  const items: Item[] = [];
  const keys = new Set<string>();
  let cutoffScore = -Infinity;

  function trimItems(): void {
    items.sort((first, second) => second.score - first.score);
    if (items.length <= width) return;
    items.length = width;
    cutoffScore = items[width - 1].score;
  }

  return {
    accepts: (score) => score > cutoffScore,
    add(key, item) {
      if (keys.has(key)) return;
      keys.add(key);
      if (items.push(item) >= 2 * width) trimItems();
    },
    finish() {
      trimItems();
      return { items, isTruncated: cutoffScore > -Infinity };
    },
  };
}
