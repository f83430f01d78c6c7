import { buildDatabase, buildStudy } from '@test/builders';
import { buildLine, buildStation } from '@test/lineBuilders';
import { preloadStationTimes } from './preloadStationTimes';
import { resolveLine } from './resolveLine';

function buildObservedDatabase() {
  const study = buildStudy({ cyclesMs: [[10_000, 6_000, 4_000]] });
  const { timeEntries } = study.revisions[0];
  const readTimeEntries = jest.fn(() => timeEntries);
  const revision = Object.defineProperty({ ...study.revisions[0] }, 'timeEntries', {
    get: readTimeEntries,
  });
  const line = buildLine({ elements: [buildStation({ studyId: study.id })] });
  const database = buildDatabase({ studies: [{ ...study, revisions: [revision] }], lines: [line] });
  return { database, line, readTimeEntries };
}

describe('preloadStationTimes', () => {
  it('lets a line resolve without reading its time entries', async () => {
    const { database, line, readTimeEntries } = buildObservedDatabase();
    await preloadStationTimes(database, {});
    readTimeEntries.mockClear();
    expect(resolveLine(line, database.studies, database.settings).status).toBe('ready');
    expect(readTimeEntries).not.toHaveBeenCalled();
  });

  it('stops once its signal is aborted', async () => {
    const { database, readTimeEntries } = buildObservedDatabase();
    const preload = preloadStationTimes(database, { signal: AbortSignal.abort() });
    await expect(preload).rejects.toThrow('cancelled');
    expect(readTimeEntries).not.toHaveBeenCalled();
  });
});
