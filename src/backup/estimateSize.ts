import sumBy from 'lodash/sumBy';
import type { PagedList } from '@/domain/pagedList';
import type { Study } from '@/domain/study/schema';
import type { Records } from './tables/tables';

function getJsonLength(value: unknown): number {
  return JSON.stringify(value).length;
}

/** Extrapolates from the first page, so that the cost is independent of the number of times. */
function estimateListBytes({ pages, itemCount }: PagedList<unknown>): number {
  const page = pages.find(({ length }) => length > 0);
  return page ? (getJsonLength(page) / page.length) * itemCount : 0;
}

function estimateStudyBytes({ revisions, ...study }: Study): number {
  const revisionBytes = sumBy(
    revisions,
    ({ cycles, timeEntries, ...revision }) =>
      getJsonLength(revision) + estimateListBytes(cycles) + estimateListBytes(timeEntries),
  );
  return getJsonLength(study) + revisionBytes;
}

/** The approximate size of the records in the storage. */
export function estimateRecordBytes({ studies, lines, simRuns }: Records): number {
  const documents = [...Object.values(lines), ...Object.values(simRuns)];
  return Math.round(
    sumBy(Object.values(studies), estimateStudyBytes) + sumBy(documents, getJsonLength),
  );
}
