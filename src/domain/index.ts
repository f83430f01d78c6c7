export { balanceLine } from './balance/balanceLine';
export { analyzeLine } from './line/analyzeLine';
export { formatDuration } from './numbers/formatDuration';
export { parseDuration } from './numbers/parseDuration';
export { simulateLine } from './simulation/simulateLine';
export { calculateAccuracy } from './statistics/calculateAccuracy';
export { calculateStatistics } from './statistics/calculateStatistics';
