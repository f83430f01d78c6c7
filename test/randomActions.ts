import range from 'lodash/range';
import { listLineTasks } from '@/domain/balance/lineTasks';
import { addStation, createOriginalPlan, listStations, moveTasks } from '@/domain/balance/plan';
import { createSnapshotLine, findUnsavableStation } from '@/domain/balance/snapshot';
import { resolveWorkOrder, serializeWorkOrder } from '@/domain/balance/workOrder';
import { DEFAULT_LINE_SETTINGS } from '@/domain/line/lineEdits';
import { resolveLine } from '@/domain/line/resolveLine';
import { getAllItems } from '@/domain/pagedList';
import { createDefaultFailure } from '@/domain/simulation/simRun';
import { createStepDrafts } from '@/domain/steps/stepEdits';
import { isFrequencyAllowed } from '@/domain/study/frequencies';
import { getActiveSteps, isRareStep } from '@/domain/study/study';
import * as timeEdits from '@/domain/times/timeEdits';
import { getMarking } from '@/domain/video/markingProgress';
import { listMarks, MarkOrderError } from '@/domain/video/marks';
import { getDatabase } from '@/store/databaseStore';
import { saveAllowances, saveStepSettings, saveStudyFields } from '@/store/evaluationActions';
import { launchApp } from '@/store/launch';
import * as lineActions from '@/store/lineActions';
import { saveSnapshotLine, saveWorkOrder } from '@/store/rebalanceActions';
import * as recorderActions from '@/store/recorder/recorderActions';
import * as revisionActions from '@/store/revisionActions';
import { deleteSample, loadSample } from '@/store/sampleActions';
import { getServices } from '@/store/services';
import { runSimulation } from '@/store/simulationActions';
import { addStudy, deleteStudy, duplicateStudy } from '@/store/studyActions';
import { RecordingActiveError } from '@/store/studyUpdates';
import * as timeActions from '@/store/timeActions';
import { removeLastMark, saveMark, saveMarkPosition } from '@/store/videoActions';
import { importVideo } from '@/store/videoImport';
import { createTestId } from './builders';
import { waitForPendingWork } from './launchStores';
import { buildBuffer, buildConveyor, buildStation, buildStop } from './lineBuilders';

/** Thrown where the screens would offer no control for the action. */
class UnavailableActionError extends Error {}

const NAMES = ['Press', 'Prüfen 🔩', '"],\\', '__proto__', 'x'.repeat(200)];
const DURATIONS_MS = [1, 333, 1_000, 7_777, 60_000];
const RECORDER_ACTIONS = ['next', 'next', 'interrupt', 'undo', 'skipStep', 'discardMeasurement'];

/** Each action makes the store calls of one screen control, with arguments chosen by `pick`. */
function createActions(pick) {
  const pickStudy = (predicate = () => true) =>
    pick(Object.values(getDatabase().studies).filter(predicate));
  const pickLine = () => pick(Object.values(getDatabase().lines));
  const pickTime = (step) => ({ stepId: step.id, durationMs: pick(DURATIONS_MS) });

  function pickRevision(predicate) {
    const study = pickStudy(predicate);
    const revision = pick([study.revisions.at(-1), pick(study.revisions)]);
    return { study, revision, address: { studyId: study.id, revisionId: revision.id } };
  }

  function pickVideoRevision() {
    const selection = pickRevision(({ mode }) => mode === 'video');
    return pick(selection.revision.video ? [selection] : []);
  }

  function pickResolvedLine() {
    const { lines, studies, settings } = getDatabase();
    const resolutions = Object.values(lines).map((line) => resolveLine(line, studies, settings));
    return pick(resolutions.filter(({ status }) => status === 'ready'));
  }

  function pickElement() {
    const stops = pick([[], [buildStop()], [buildStop({ trigger: 'everyHours', interval: 0.5 })]]);
    return pick([
      () => buildStation({ studyId: pickStudy().id, stops }),
      () => buildStation({ studyId: pickStudy().id, parallel: 2 }),
      () => buildStation({ knownCycleS: pick([0.1, 33.3333, 86_400]), stops }),
      () => buildBuffer({ capacity: pick([0, 5]), stops }),
      () => buildConveyor({ stops }),
    ])();
  }

  async function sendInputs() {
    for (let count = pick(range(1, 13)); count > 0; count -= 1) {
      getServices().recorderInput.clock.advance(pick([0, ...DURATIONS_MS]));
      const action = { type: 'action', action: pick(RECORDER_ACTIONS) };
      const selection = { type: 'selectStep', stepIndex: pick([0, 1, 2]) };
      recorderActions.sendInput(pick([action, action, selection]));
      await waitForPendingWork();
    }
    if (pick([true, true, true, false]))
      recorderActions.sendInput({ type: 'action', action: 'stop' });
  }

  return {
    addStudy() {
      const mode = pick(['time', 'video', 'simple', 'steptimer']);
      const stepNames = NAMES.slice(0, pick(range(mode === 'video' ? 0 : 1, 5)));
      addStudy({ name: pick(NAMES), mode, stepNames });
    },
    duplicateStudy: () => duplicateStudy(pickStudy().id),
    deleteStudy: () => deleteStudy(pickStudy().id),
    setMethod: () => saveStudyFields(pickStudy().id, { method: pick(['median', 'iqr']) }),
    async recordTimes() {
      await recorderActions.openRecorder(pickStudy(({ mode }) => mode !== 'video').id);
      recorderActions.sendInput({ type: 'action', action: 'start' });
      await sendInputs();
      await waitForPendingWork();
      await recorderActions.closeRecorder();
    },
    async resumeRecording() {
      if (await recorderActions.resumeRecording()) await sendInputs();
    },
    keepUnfinishedTime() {
      const { study, revision } = pickRevision();
      recorderActions.keepUnfinishedTime(study, revision.id);
    },
    editTime() {
      const { study, revision, address } = pickRevision();
      const entry = pick(getAllItems(revision.timeEntries));
      const rareStep = getActiveSteps(revision).find(isRareStep);
      const conversions =
        entry.kind === 'special'
          ? [
              timeEdits.convertToCellTime(revision, study.mode, entry),
              rareStep && timeEdits.convertToRareStepTime(entry, rareStep.id),
            ]
          : [entry.kind !== 'skipped' && { ...entry, kind: 'special' }];
      const changes = { durationMs: pick(DURATIONS_MS), note: pick(NAMES) };
      const correction = entry.kind !== 'skipped' && timeEdits.applyTimeChanges(entry, changes);
      const edits = [{ ...entry, deleted: !entry.deleted }, correction, ...conversions];
      timeActions.saveTimeEntry(address, pick(edits.filter(Boolean)));
    },
    toggleCycle() {
      const { revision, address } = pickRevision();
      const cycle = pick(getAllItems(revision.cycles));
      timeActions.saveCycleDeleted(address, cycle.id, !cycle.deleted);
    },
    fillCell() {
      const { revision, address } = pickRevision();
      const step = pick(getActiveSteps(revision));
      const cycleId = isRareStep(step) ? undefined : pick(getAllItems(revision.cycles)).id;
      if (cycleId && pick([true, false])) {
        timeActions.saveSkipMark(address, { stepId: step.id, cycleId });
      } else timeActions.saveTypedTime(address, { ...pickTime(step), cycleId });
    },
    typeCycle() {
      const { revision, address } = pickRevision();
      const steps = getActiveSteps(revision).filter((step) => !isRareStep(step));
      timeActions.saveTypedCycle(address, steps.map(pickTime));
    },
    editSteps() {
      const { revision, address } = pickRevision(({ mode }) => mode !== 'simple');
      const drafts = createStepDrafts(revision).filter(() => pick([true, true, false]));
      revisionActions.saveSteps(address, [...drafts.reverse(), { name: pick(NAMES) }]);
    },
    restoreStep() {
      const { revision, address } = pickRevision();
      const step = pick(revision.steps.filter(({ deleted }) => deleted));
      revisionActions.restoreRemovedStep(address, step.id);
    },
    rateStep() {
      const { revision, address } = pickRevision();
      const step = pick(getActiveSteps(revision));
      const frequency = { occurrenceCount: pick([1, 3]), cycleCount: pick([1, 7]) };
      if (!isFrequencyAllowed(revision, { ...step, frequency })) return;
      const settings = { ratingPercent: 112.5, isMachine: pick([true, false]), frequency };
      saveStepSettings(address, step.id, { ...settings, valueClass: pick([undefined, 'waste']) });
    },
    setAllowances() {
      const allowances = { allowancePercent: 12, recoveryPercent: 3.5, partsPerCycle: 3 };
      saveAllowances(pickRevision().address, allowances);
    },
    startRevision: () => revisionActions.startRevision(pickStudy().id, pick(NAMES)),
    deleteRevision: () =>
      revisionActions.deleteRevision(pickRevision(({ revisions }) => revisions.length > 1).address),
    importVideo() {
      const bytes = new Uint8Array([pick(range(0, 256))]);
      getServices().videoPicker.selectVideo({ bytes, durationMs: 1e9 });
      return importVideo(pickRevision(({ mode }) => mode === 'video').address);
    },
    markVideo() {
      const { address } = pickVideoRevision();
      for (let count = pick(range(1, 9)); count > 0; count -= 1) {
        const { revisions } = getDatabase().studies[address.studyId];
        const revision = revisions.find(({ id }) => id === address.revisionId);
        const type = pick(['next', 'next', 'interrupt', 'skipStep']);
        const needsName = type === 'next' && getMarking(revision).needsStepName;
        const atMs = (listMarks(revision).at(-1) ?? 0) + pick([0, ...DURATIONS_MS]);
        const newStepName = needsName ? pick([undefined, ...NAMES]) : undefined;
        saveMark(address, { type, atMs, newStepName });
      }
    },
    moveMark() {
      const { revision, address } = pickVideoRevision();
      const fromMs = pick(listMarks(revision));
      saveMarkPosition(address, fromMs, Math.max(0, fromMs + pick([-1, 1]) * pick(DURATIONS_MS)));
    },
    undoMark() {
      const { revision, address } = pickVideoRevision();
      if (revision.video.cursor) removeLastMark(address);
    },
    addLine() {
      const timeBasis = pick(['real', 'standard']);
      lineActions.addLine({ ...DEFAULT_LINE_SETTINGS, name: pick(NAMES), timeBasis });
    },
    duplicateLine: () => lineActions.duplicateLine(pickLine().id, pick(NAMES)),
    deleteLine: () => lineActions.deleteLine(pickLine().id),
    addElement: () => lineActions.saveLineElement(pickLine().id, pickElement()),
    changeCycle() {
      const line = pickLine();
      const station = { ...pick(listStations(line)), studyId: undefined, knownCycleS: 12.3456 };
      lineActions.saveLineElement(line.id, station);
    },
    deleteElement() {
      const line = pickLine();
      lineActions.deleteLineElement(line.id, pick(line.elements).id);
    },
    simulateLine() {
      const resolvedLine = pickResolvedLine();
      const failures = [createDefaultFailure(pick(resolvedLine.stations).station.id, 0.05)];
      return runSimulation(resolvedLine, { periodH: 0.05, failures });
    },
    rebalanceLine() {
      const resolvedLine = pickResolvedLine();
      const { line } = resolvedLine;
      const tasks = listLineTasks(resolvedLine);
      const constraints = resolveWorkOrder(tasks, line.workOrder);
      const task = pick([...tasks.keys()].filter((index) => !tasks[index].isFixed));
      constraints.predecessorsByTask[task] = [];
      saveWorkOrder(line.id, serializeWorkOrder(tasks, constraints));

      const neighbor = { stationId: tasks[task].originalStationId, side: 'after' };
      const stationId = createTestId();
      const context = { createId: () => stationId, formatName: String };
      const widenedPlan = addStation(createOriginalPlan(line, tasks), neighbor, context);
      const plan = moveTasks(widenedPlan, [task], stationId);
      const snapshot = createSnapshotLine(line, tasks, constraints, plan);
      if (!findUnsavableStation(snapshot)) saveSnapshotLine(snapshot, pick(NAMES));
    },
    loadSample,
    deleteSample,
    relaunch: () => launchApp(getServices()),
    async damageStorage() {
      const { values } = getServices().storage;
      const key = pick([...values.keys()].filter((key) => key.includes('/generations/')));
      if (pick([true, false])) values.set(key, values.get(key).slice(0, -1));
      else values.delete(key);
      await launchApp(getServices());
    },
  };
}

const REFUSALS = [UnavailableActionError, RecordingActiveError, MarkOrderError];

/** Runs random store actions from `actionNames`, and returns the names of those that were accepted. */
export async function runRandomActions(randomValues, actionNames, actionCount) {
  function pick(items) {
    if (items.length === 0) throw new UnavailableActionError();
    return items[randomValues.next().value % items.length];
  }

  const actions = createActions(pick);
  const acceptedNames = [];
  for (let index = 0; index < actionCount; index += 1) {
    const name = pick(actionNames);
    try {
      await actions[name]();
      acceptedNames.push(name);
    } catch (error) {
      if (!REFUSALS.some((refusal) => error instanceof refusal)) throw error;
    }
    await waitForPendingWork();
  }
  return acceptedNames;
}
