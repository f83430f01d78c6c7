import { buildDatabase } from '@test/builders';
import { launchStores } from '@test/launchStores';
import { buildLine } from '@test/lineBuilders';
import { getDatabase, updateDatabase } from './databaseStore';
import { deleteLine } from './lineActions';

describe('deleteLine', () => {
  it("deletes the line's simulation runs and no others", async () => {
    await launchStores();
    const lines = [buildLine(), buildLine()];
    const simRuns = lines.map((line, index) => ({ id: `run-${index}`, lineId: line.id }));
    updateDatabase(() => buildDatabase({ lines, simRuns }));

    deleteLine(lines[0].id);

    expect(Object.keys(getDatabase().lines)).toEqual([lines[1].id]);
    expect(Object.keys(getDatabase().simRuns)).toEqual(['run-1']);
  });
});
