import clamp from 'lodash/clamp';
import round from 'lodash/round';
import { MS_PER_SECOND } from '../numbers/units';
import { frameRateSchema } from './schema';

export const DEFAULT_FRAME_RATE = 25;
export const FRAME_RATE_DECIMAL_COUNT = 3;

/** Absorbs floating-point error in a playback time that lies exactly on a frame's start. */
const FRAME_TOLERANCE = 1e-6;

/** A video's frames. A position is the start of a frame, in whole milliseconds. */
export type FrameGrid = { frameRate: number; durationMs: number };

/** Returns undefined unless `reportedRate` is a usable frame rate. */
export function normalizeFrameRate(reportedRate: number | null | undefined): number | undefined {
  return frameRateSchema.safeParse(round(reportedRate ?? 0, FRAME_RATE_DECIMAL_COUNT)).data;
}

/** The nearest frame: a position that was stored at another frame rate lies between two. */
export function getFrameIndex(positionMs: number, frameRate: number): number {
  return Math.round((positionMs * frameRate) / MS_PER_SECOND);
}

/** Clamps `frameIndex` to the video. */
export function getFramePositionMs(frameIndex: number, grid: FrameGrid): number {
  const lastFrameIndex = Math.max(0, getFrameIndex(grid.durationMs, grid.frameRate) - 1);
  return Math.round((clamp(frameIndex, 0, lastFrameIndex) * MS_PER_SECOND) / grid.frameRate);
}

/** Counts in frame indices, so the rounding of positions never accumulates. */
export function offsetPosition(positionMs: number, frameCount: number, grid: FrameGrid): number {
  return getFramePositionMs(getFrameIndex(positionMs, grid.frameRate) + frameCount, grid);
}

/** The frame that a player shows after a seek: the one at that time, or the first from it on. */
export type SeekRounding = 'containingFrame' | 'nextFrame';

/** Half a frame from either boundary, so that a player's own rounding reaches no other frame. */
export function getSeekTimeS(
  positionMs: number,
  frameRate: number,
  rounding: SeekRounding,
): number {
  const offsetFrameCount = rounding === 'nextFrame' ? -0.5 : 0.5;
  return Math.max(0, getFrameIndex(positionMs, frameRate) + offsetFrameCount) / frameRate;
}

/** The position of the frame that a player shows at `playbackTimeS`. */
export function getDisplayedPositionMs(playbackTimeS: number, grid: FrameGrid): number {
  return getFramePositionMs(Math.floor(playbackTimeS * grid.frameRate + FRAME_TOLERANCE), grid);
}
