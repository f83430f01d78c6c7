import type { SampleStudyKey } from './sampleStudies';

/** The names of the sample records in one language. */
export type SampleTexts = {
  lineName: string;
  part: string;
  revisionNote: string;
  buffer: string;
  conveyor: string;
  testBench: string;
  /** `stepNames` has one name per line. */
  studies: Record<SampleStudyKey, { name: string; workplace: string; stepNames: string }>;
};
