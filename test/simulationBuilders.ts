import { createLineSnapshot, createSimulationInput } from '@/domain/simulation/simRun';
import { simulateLine } from '@/domain/simulation/simulateLine';
import { createTestId, TEST_CONTEXT } from './builders';
import { resolveWithStudies } from './lineBuilders';

/** Simulates `line`, which may link `studies`. The other options override the run's fields. */
export async function buildSimRun(
  line,
  { studies = [], periodH = 8, failures = [], ...fields } = {},
) {
  const lineSnapshot = createLineSnapshot(resolveWithStudies(line, studies));
  const setup = { periodH, failures };
  const results = await simulateLine(createSimulationInput(lineSnapshot, setup));
  const record = { id: createTestId(), lineId: line.id, createdAt: TEST_CONTEXT.createdAt };
  return { ...record, ...setup, lineSnapshot, results, ...fields };
}
