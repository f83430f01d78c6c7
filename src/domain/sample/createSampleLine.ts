import type { RecordContext } from '../commonSchemas';
import type { Line, Station } from '../line/schema';
import { getSampleStudyId } from './createSampleStudy';
import type { SampleStudyKey } from './sampleStudies';
import type { SampleTexts } from './texts';

export const SAMPLE_LINE_ID = 'sample-line';

/** The takt is 50 s: 7.5 working hours for 540 parts. */
export function createSampleLine(texts: SampleTexts, { createId, createdAt }: RecordContext): Line {
  function createStation(name: string, fields: Partial<Station>): Station {
    return { id: createId(), type: 'station', name, parallel: 1, stops: [], ...fields };
  }

  function createLinkedStation(key: SampleStudyKey, fields?: Partial<Station>): Station {
    return createStation(texts.studies[key].name, { studyId: getSampleStudyId(key), ...fields });
  }

  return {
    id: SAMPLE_LINE_ID,
    name: texts.lineName,
    createdAt,
    shiftHours: 8,
    breakMinutes: 30,
    demandPerShift: 540,
    timeBasis: 'real',
    isSample: true,
    elements: [
      createLinkedStation('housing'),
      createLinkedStation('bearings'),
      {
        id: createId(),
        type: 'buffer',
        name: texts.buffer,
        capacity: 12,
        handlingInS: 2,
        handlingOutS: 2,
        stops: [],
      },
      createLinkedStation('gearbox', { parallel: 2 }),
      {
        id: createId(),
        type: 'conveyor',
        name: texts.conveyor,
        places: 6,
        transportS: 45,
        stops: [],
      },
      createLinkedStation('motor'),
      createStation(texts.testBench, {
        knownCycleS: 40,
        stops: [
          {
            id: createId(),
            kind: 'plannedStop',
            trigger: 'everyHours',
            interval: 2,
            durationS: 180,
          },
        ],
      }),
      createLinkedStation('packing', {
        stops: [
          {
            id: createId(),
            kind: 'specialCycle',
            trigger: 'everyParts',
            interval: 24,
            durationS: 60,
          },
        ],
      }),
    ],
  };
}
