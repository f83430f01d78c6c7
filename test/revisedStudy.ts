import { buildStudy } from './builders';

/** A study with one revision per entry of `cyclesMsByRevision`. The last one is current. */
export function buildRevisedStudy(cyclesMsByRevision, fields = {}) {
  const studies = cyclesMsByRevision.map((cyclesMs) => buildStudy({ ...fields, cyclesMs }));
  const stepKeys = studies[0].revisions[0].steps.map(({ key }) => key);
  const revisions = studies.map(({ revisions: [revision] }, revisionIndex) => ({
    ...revision,
    number: revisionIndex + 1,
    steps: revision.steps.map((step, stepIndex) => ({ ...step, key: stepKeys[stepIndex] })),
  }));
  return { ...studies.at(-1), revisions };
}
