import type { LineAnalysis } from './analyzeLine';
import { isLongerThan } from './elementTimes';
import type { Line } from './schema';
import { calculateWorkingTimeMs } from './workingTime';

export type TaktAnalysis = {
  taktMs: number;
  isMet: boolean;
  /** Takt less line cycle time; negative when the line is too slow. */
  slackMs: number;
  /** The work content divided by the takt, rounded up. Each parallel machine counts as one. */
  minimumStationCount: number;
};

/** Returns undefined for a line without a demand. */
export function analyzeTakt(line: Line, analysis: LineAnalysis): TaktAnalysis | undefined {
  if (line.demandPerShift === undefined) return undefined;
  const workingTimeMs = calculateWorkingTimeMs(line);
  const taktMs = workingTimeMs / line.demandPerShift;
  // Multiplying the integers first keeps an exact quotient from being rounded up.
  const shiftWorkMs = analysis.leadTimeTerms.stationMs * line.demandPerShift;
  return {
    taktMs,
    isMet: !isLongerThan(analysis.lineCycleMs, taktMs),
    slackMs: taktMs - analysis.lineCycleMs,
    minimumStationCount: Math.ceil(shiftWorkMs / workingTimeMs),
  };
}
