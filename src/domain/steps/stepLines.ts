import { normalizeStepName, splitLines } from '../study/stepText';

export type StepLine = {
  /** Empty on a blank line. */
  name: string;
  /** The index of the draft that the line was created from. Absent on a new or a pasted line. */
  originIndex?: number;
};

export function createStepLines(names: readonly string[]): StepLine[] {
  return names.map((name, originIndex) => ({ name, originIndex }));
}

/**
 * Returns the lines of `text`, which follows `lines` after one change. The lines before and after
 * the change keep their origin, and so does the changed line if the change lies within it.
 */
export function updateStepLines(lines: readonly StepLine[], text: string): StepLine[] {
  const names = splitLines(text).map(normalizeStepName);
  let startIndex = 0;
  while (startIndex < names.length && names[startIndex] === lines[startIndex]?.name) {
    startIndex += 1;
  }
  let endIndex = names.length;
  let oldEndIndex = lines.length;
  while (
    Math.min(endIndex, oldEndIndex) > startIndex &&
    names[endIndex - 1] === lines[oldEndIndex - 1].name
  ) {
    endIndex -= 1;
    oldEndIndex -= 1;
  }
  const isWithinOneLine = endIndex === startIndex + 1 && oldEndIndex === endIndex;
  const changedLines = names
    .slice(startIndex, endIndex)
    .map((name) => (isWithinOneLine ? { ...lines[startIndex], name } : { name }));
  return [...lines.slice(0, startIndex), ...changedLines, ...lines.slice(oldEndIndex)];
}
