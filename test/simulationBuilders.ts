import { resolveLine } from '@/domain/line/resolveLine';
import { createLineSnapshot, createSimulationInput } from '@/domain/simulation/simRun';
import { simulateLine } from '@/domain/simulation/simulateLine';
import { buildDatabase, createTestId, TEST_CONTEXT } from './builders';

/** Simulates `line`, which may link `studies`. The other options override the run's fields. */
export async function buildSimRun(
  line,
  { studies = [], periodH = 8, failures = [], ...fields } = {},
) {
  const database = buildDatabase({ studies });
  const lineSnapshot = createLineSnapshot(resolveLine(line, database.studies, database.settings));
  const setup = { periodH, failures };
  const results = await simulateLine(createSimulationInput(lineSnapshot, setup));
  const record = { id: createTestId(), lineId: line.id, createdAt: TEST_CONTEXT.createdAt };
  return { ...record, ...setup, lineSnapshot, results, ...fields };
}
