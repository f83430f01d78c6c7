import type { Revision } from './schema';

/** Revisions are immutable, so a result stays valid for as long as its revision is referenced. */
export function memoizeByRevision<Options extends unknown[], Result>(
  compute: (revision: Revision, ...options: Options) => Result,
): (revision: Revision, ...options: Options) => Result {
  const resultsByRevision = new WeakMap<Revision, Map<string, Result>>();
  return (revision, ...options) => {
    const resultsByOptions = resultsByRevision.get(revision) ?? new Map<string, Result>();
    resultsByRevision.set(revision, resultsByOptions);
    const optionsKey = JSON.stringify(options);
    const result = resultsByOptions.get(optionsKey) ?? compute(revision, ...options);
    resultsByOptions.set(optionsKey, result);
    return result;
  };
}
