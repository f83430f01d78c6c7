import { screen } from '@testing-library/react-native';
import { buildStudy } from '@test/builders';
import { enterText, pressControl } from '@test/renderApp';
import { buildRevisedStudy } from '@test/revisedStudy';
import { getRealCycleTime, openStudyDetail } from '@test/studyDetailHelpers';

const study = buildRevisedStudy([[[20_000]], [[16_000]], [[12_000]]], { stepNames: ['A'] });

async function openRevisions(openedStudy = study) {
  await openStudyDetail(openedStudy);
  await pressControl('Revisions', 'tab');
}

test('compares the current revision with its predecessor at first', async () => {
  await openRevisions();
  expect(screen.getByLabelText('A: old 16.00, new 12.00, change −4.00, −25.0 %')).toBeVisible();
});

test('compares any two revisions', async () => {
  await openRevisions();
  await pressControl('Old revision: Rev. 2');
  await pressControl('Revision 1', 'radio');
  expect(screen.getByLabelText('A: old 20.00, new 12.00, change −8.00, −40.0 %')).toBeVisible();
});

test('choosing the revision of the other side swaps the sides', async () => {
  await openRevisions();
  await pressControl('Old revision: Rev. 2');
  await pressControl('Revision 3', 'radio');
  expect(screen.getByLabelText('A: old 12.00, new 16.00, change +4.00, +33.3 %')).toBeVisible();
});

test('marks added and removed steps', async () => {
  const [oldRevision] = buildStudy({ stepNames: ['Old'], cyclesMs: [[5000]] }).revisions;
  await openRevisions({ ...study, revisions: [oldRevision, study.revisions[2]] });
  expect(screen.getByLabelText('A: old –, new 12.00, change +12.00, Added')).toBeVisible();
  expect(screen.getByLabelText(/^Old: old 5.00, new –, change −5.00, .*Removed$/)).toBeVisible();
});

test('says that a new revision has no times yet', async () => {
  await openRevisions(buildRevisedStudy([[[20_000]], []], { stepNames: ['A'] }));
  expect(screen.getByText(/^Revision 2 has no times yet/)).toBeVisible();
});

test('opens an older revision', async () => {
  await openRevisions();
  await pressControl('Revision 1');
  expect(getRealCycleTime()).toHaveTextContent('20.00 s');
});

test('changes the note of a revision', async () => {
  await openRevisions();
  await pressControl('More for Revision 1');
  await pressControl('Edit note');
  await enterText('Note', 'Old fixture');
  await pressControl('Save');
  expect(screen.getByText('Old fixture')).toBeVisible();
});

test('deleting the current revision shows the one before it', async () => {
  await openRevisions();
  await pressControl('More for Revision 3');
  await pressControl('Delete revision');
  await pressControl('Delete revision');
  expect(getRealCycleTime()).toHaveTextContent('16.00 s');
});

test('the only revision cannot be deleted', async () => {
  await openRevisions(buildStudy());
  await pressControl('More for Revision 1');
  expect(screen.getByRole('button', { name: 'Delete revision' })).toBeDisabled();
});
