import isEqual from 'lodash/isEqual';
import type { StepDraft } from './stepEdits';
import type { StepLine } from './stepLines';

/** Two names from this similarity upward are proposed as a rename, wherever the line is. */
const MIN_RENAME_SIMILARITY = 0.5;

function collectBigrams(name: string): Set<string> {
  const text = ` ${name.toLowerCase()} `;
  return new Set(
    text
      .slice(1)
      .split('')
      .map((character, index) => text[index] + character),
  );
}

/** The Sørensen-Dice coefficient, from 0 to 1. */
function calculateSimilarity(firstBigrams: string[], secondBigrams: Set<string>): number {
  let sharedCount = 0;
  for (let index = 0; index < firstBigrams.length; index += 1) {
    if (secondBigrams.has(firstBigrams[index])) sharedCount += 1;
  }
  return (2 * sharedCount) / (firstBigrams.length + secondBigrams.size);
}

function isUniqueIn(names: readonly string[], name: string): boolean {
  return names.indexOf(name) === names.lastIndexOf(name);
}

/** Returns, for each of `lines`, the index of the old name that it continues, if any. */
function matchIndexes(
  oldNames: readonly string[],
  lines: readonly StepLine[],
): (number | undefined)[] {
  const names = lines.map(({ name }) => name);
  const oldIndexes: (number | undefined)[] = names.map(() => undefined);
  const unmatchedOldIndexes = new Set(oldNames.keys());

  /** Matches the open pairs whose score is positive, in descending order of score. */
  function matchByScore(getScore: (oldIndex: number, index: number) => number): void {
    const pairs = names
      .flatMap((_, index) => (oldIndexes[index] === undefined ? [index] : []))
      .flatMap((index) =>
        [...unmatchedOldIndexes].map((oldIndex) => ({
          index,
          oldIndex,
          score: getScore(oldIndex, index),
        })),
      )
      .filter(({ score }) => score > 0);
    for (const { index, oldIndex } of pairs.sort((left, right) => right.score - left.score)) {
      if (oldIndexes[index] === undefined && unmatchedOldIndexes.delete(oldIndex)) {
        oldIndexes[index] = oldIndex;
      }
    }
  }

  // A line that was edited in place continues its step, even under another step's former name.
  matchByScore((oldIndex, index) => (lines[index].originIndex === oldIndex ? 1 : 0));

  // Equal names. Among duplicates, the one with the same neighbours wins.
  matchByScore((oldIndex, index) => {
    if (oldNames[oldIndex] !== names[index]) return 0;
    return [-1, 0, 1].filter((offset) => oldNames[oldIndex + offset] === names[index + offset])
      .length;
  });

  const oldBigrams = oldNames.map((name) => [...collectBigrams(name)]);
  const bigrams = names.map(collectBigrams);
  matchByScore((oldIndex, index) => {
    const similarity = calculateSimilarity(oldBigrams[oldIndex], bigrams[index]);
    return similarity >= MIN_RENAME_SIMILARITY ? similarity : 0;
  });

  // A remaining line continues the step that followed its predecessor, if that is still unmatched.
  let nextOldIndex = 0;
  return oldIndexes.map((matchedIndex) => {
    const oldIndex =
      matchedIndex ?? (unmatchedOldIndexes.delete(nextOldIndex) ? nextOldIndex : undefined);
    if (oldIndex !== undefined) nextOldIndex = oldIndex + 1;
    return oldIndex;
  });
}

/**
 * Turns the lines of edited text back into drafts. Only an unchanged name that occurs exactly once
 * before and after the edit identifies its step; every other match is marked `isInferred`.
 */
export function matchStepNames(
  oldDrafts: readonly StepDraft[],
  allLines: readonly StepLine[],
): StepDraft[] {
  const lines = allLines.filter(({ name }) => name !== '');
  const names = lines.map(({ name }) => name);
  const oldNames = oldDrafts.map(({ name }) => name);
  if (isEqual(oldNames, names)) return [...oldDrafts];
  return matchIndexes(oldNames, lines).map((oldIndex, index) => {
    const name = names[index];
    if (oldIndex === undefined) return { name };
    const oldDraft = oldDrafts[oldIndex];
    const isCertain =
      oldDraft.name === name && isUniqueIn(oldNames, name) && isUniqueIn(names, name);
    return isCertain ? oldDraft : { name, stepId: oldDraft.stepId, isInferred: true };
  });
}
