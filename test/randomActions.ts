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
function createActions(pickRandomItem) {
  const pickStudy = (predicate = () => true) =>
    pickRandomItem(Object.values(getDatabase().studies).filter(predicate));
  const pickLine = () => pickRandomItem(Object.values(getDatabase().lines));
  const pickTime = (step) => ({ stepId: step.id, durationMs: pickRandomItem(DURATIONS_MS) });

  function pickRevision(predicate) {
    const study = pickStudy(predicate);
    const revision = pickRandomItem([study.revisions.at(-1), pickRandomItem(study.revisions)]);
    return { study, revision, address: { studyId: study.id, revisionId: revision.id } };
  }

  function pickVideoRevision() {
    const selection = pickRevision(({ mode }) => mode === 'video');
    return pickRandomItem(selection.revision.video ? [selection] : []);
  }

  function pickResolvedLine() {
    const { lines, studies, settings } = getDatabase();
    const resolutions = Object.values(lines).map((line) => resolveLine(line, studies, settings));
    return pickRandomItem(resolutions.filter(({ status }) => status === 'ready'));
  }

  function pickElement() {
    const stops = pickRandomItem([
      [],
      [buildStop()],
      [buildStop({ trigger: 'everyHours', interval: 0.5 })],
    ]);
    return pickRandomItem([
      () => buildStation({ studyId: pickStudy().id, stops }),
      () => buildStation({ studyId: pickStudy().id, parallel: 2 }),
      () => buildStation({ knownCycleS: pickRandomItem([0.1, 33.3333, 86_400]), stops }),
      () => buildBuffer({ capacity: pickRandomItem([0, 5]), stops }),
      () => buildConveyor({ stops }),
    ])();
  }

  async function sendInputs() {
    for (let count = pickRandomItem(range(1, 13)); count > 0; count -= 1) {
      getServices().recorderInput.clock.advance(pickRandomItem([0, ...DURATIONS_MS]));
      const action = { type: 'action', action: pickRandomItem(RECORDER_ACTIONS) };
      const selection = { type: 'selectStep', stepIndex: pickRandomItem([0, 1, 2]) };
      recorderActions.sendInput(pickRandomItem([action, action, selection]));
      await waitForPendingWork();
    }
    if (pickRandomItem([true, true, true, false]))
      recorderActions.sendInput({ type: 'action', action: 'stop' });
  }

  return {
    addStudy() {
      const mode = pickRandomItem(['time', 'video', 'simple', 'steptimer']);
      const stepNames = NAMES.slice(0, pickRandomItem(range(mode === 'video' ? 0 : 1, 5)));
      addStudy({ name: pickRandomItem(NAMES), mode, stepNames });
    },
    duplicateStudy: () => duplicateStudy(pickStudy().id),
    deleteStudy: () => deleteStudy(pickStudy().id),
    setMethod: () => saveStudyFields(pickStudy().id, { method: pickRandomItem(['median', 'iqr']) }),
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
      const entry = pickRandomItem(getAllItems(revision.timeEntries));
      const rareStep = getActiveSteps(revision).find(isRareStep);
      const conversions =
        entry.kind === 'special'
          ? [
              timeEdits.convertToCellTime(revision, study.mode, entry),
              rareStep && timeEdits.convertToRareStepTime(entry, rareStep.id),
            ]
          : [entry.kind !== 'skipped' && { ...entry, kind: 'special' }];
      const changes = { durationMs: pickRandomItem(DURATIONS_MS), note: pickRandomItem(NAMES) };
      const correction = entry.kind !== 'skipped' && timeEdits.applyTimeChanges(entry, changes);
      const edits = [{ ...entry, deleted: !entry.deleted }, correction, ...conversions];
      timeActions.saveTimeEntry(address, pickRandomItem(edits.filter(Boolean)));
    },
    toggleCycle() {
      const { revision, address } = pickRevision();
      const cycle = pickRandomItem(getAllItems(revision.cycles));
      timeActions.saveCycleDeleted(address, cycle.id, !cycle.deleted);
    },
    fillCell() {
      const { revision, address } = pickRevision();
      const step = pickRandomItem(getActiveSteps(revision));
      const cycleId = isRareStep(step)
        ? undefined
        : pickRandomItem(getAllItems(revision.cycles)).id;
      if (cycleId && pickRandomItem([true, false])) {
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
      const drafts = createStepDrafts(revision).filter(() => pickRandomItem([true, true, false]));
      revisionActions.saveSteps(address, [...drafts.reverse(), { name: pickRandomItem(NAMES) }]);
    },
    restoreStep() {
      const { revision, address } = pickRevision();
      const step = pickRandomItem(revision.steps.filter(({ deleted }) => deleted));
      revisionActions.restoreRemovedStep(address, step.id);
    },
    rateStep() {
      const { revision, address } = pickRevision();
      const step = pickRandomItem(getActiveSteps(revision));
      const frequency = {
        occurrenceCount: pickRandomItem([1, 3]),
        cycleCount: pickRandomItem([1, 7]),
      };
      if (!isFrequencyAllowed(revision, { ...step, frequency })) return;
      const settings = {
        ratingPercent: 112.5,
        isMachine: pickRandomItem([true, false]),
        frequency,
      };
      saveStepSettings(address, step.id, {
        ...settings,
        valueClass: pickRandomItem([undefined, 'waste']),
      });
    },
    setAllowances() {
      const allowances = { allowancePercent: 12, recoveryPercent: 3.5, partsPerCycle: 3 };
      saveAllowances(pickRevision().address, allowances);
    },
    startRevision: () => revisionActions.startRevision(pickStudy().id, pickRandomItem(NAMES)),
    deleteRevision: () =>
      revisionActions.deleteRevision(pickRevision(({ revisions }) => revisions.length > 1).address),
    importVideo() {
      const bytes = new Uint8Array([pickRandomItem(range(0, 256))]);
      getServices().videoPicker.selectVideo({ bytes, durationMs: 1e9 });
      return importVideo(pickRevision(({ mode }) => mode === 'video').address);
    },
    markVideo() {
      const { address } = pickVideoRevision();
      for (let count = pickRandomItem(range(1, 9)); count > 0; count -= 1) {
        const { revisions } = getDatabase().studies[address.studyId];
        const revision = revisions.find(({ id }) => id === address.revisionId);
        const type = pickRandomItem(['next', 'next', 'interrupt', 'skipStep']);
        const needsName = type === 'next' && getMarking(revision).needsStepName;
        const atMs = (listMarks(revision).at(-1) ?? 0) + pickRandomItem([0, ...DURATIONS_MS]);
        const newStepName = needsName ? pickRandomItem([undefined, ...NAMES]) : undefined;
        saveMark(address, { type, atMs, newStepName });
      }
    },
    moveMark() {
      const { revision, address } = pickVideoRevision();
      const fromMs = pickRandomItem(listMarks(revision));
      saveMarkPosition(
        address,
        fromMs,
        Math.max(0, fromMs + pickRandomItem([-1, 1]) * pickRandomItem(DURATIONS_MS)),
      );
    },
    undoMark() {
      const { revision, address } = pickVideoRevision();
      if (revision.video.cursor) removeLastMark(address);
    },
    addLine() {
      const timeBasis = pickRandomItem(['real', 'standard']);
      lineActions.addLine({ ...DEFAULT_LINE_SETTINGS, name: pickRandomItem(NAMES), timeBasis });
    },
    duplicateLine: () => lineActions.duplicateLine(pickLine().id, pickRandomItem(NAMES)),
    deleteLine: () => lineActions.deleteLine(pickLine().id),
    addElement: () => lineActions.saveLineElement(pickLine().id, pickElement()),
    changeCycle() {
      const line = pickLine();
      const station = {
        ...pickRandomItem(listStations(line)),
        studyId: undefined,
        knownCycleS: 12.3456,
      };
      lineActions.saveLineElement(line.id, station);
    },
    deleteElement() {
      const line = pickLine();
      lineActions.deleteLineElement(line.id, pickRandomItem(line.elements).id);
    },
    simulateLine() {
      const resolvedLine = pickResolvedLine();
      const failures = [
        createDefaultFailure(pickRandomItem(resolvedLine.stations).station.id, 0.05),
      ];
      return runSimulation(resolvedLine, { periodH: 0.05, failures });
    },
    rebalanceLine() {
      const resolvedLine = pickResolvedLine();
      const { line } = resolvedLine;
      const tasks = listLineTasks(resolvedLine);
      const constraints = resolveWorkOrder(tasks, line.workOrder);
      const task = pickRandomItem([...tasks.keys()].filter((index) => !tasks[index].isFixed));
      constraints.predecessorsByTask[task] = [];
      saveWorkOrder(line.id, serializeWorkOrder(tasks, constraints));

      const neighbor = { stationId: tasks[task].originalStationId, side: 'after' };
      const stationId = createTestId();
      const context = { createId: () => stationId, formatName: String };
      const widenedPlan = addStation(createOriginalPlan(line, tasks), neighbor, context);
      const plan = moveTasks(widenedPlan, [task], stationId);
      const snapshot = createSnapshotLine(line, tasks, constraints, plan);
      if (!findUnsavableStation(snapshot)) saveSnapshotLine(snapshot, pickRandomItem(NAMES));
    },
    loadSample,
    deleteSample,
    relaunch: () => launchApp(getServices()),
    async damageStorage() {
      const { values } = getServices().storage;
      const key = pickRandomItem([...values.keys()].filter((key) => key.includes('/generations/')));
      if (pickRandomItem([true, false])) values.set(key, values.get(key).slice(0, -1));
      else values.delete(key);
      await launchApp(getServices());
    },
  };
}

const REFUSALS = [UnavailableActionError, RecordingActiveError, MarkOrderError];

/** Runs random store actions from `actionNames`, and returns the names of those that were accepted. */
export async function runRandomActions(randomValues, actionNames, actionCount) {
  function pickRandomItem(items) {
    if (items.length === 0) throw new UnavailableActionError();
    return items[randomValues.next().value % items.length];
  }

  const actions = createActions(pickRandomItem);
  const acceptedNames = [];
  for (let index = 0; index < actionCount; index += 1) {
    const name = pickRandomItem(actionNames);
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
