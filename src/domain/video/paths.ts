import type { Study } from '../study/schema';

export const VIDEO_ROOT_DIRECTORY = 'videos';

/** Each storage generation has its own directory, so a restore never touches the videos in use. */
export function getVideoDirectory(generationId: string): string {
  return `${VIDEO_ROOT_DIRECTORY}/${generationId}`;
}

export function getVideoPath(generationId: string, fileName: string): string {
  return `${getVideoDirectory(generationId)}/${fileName}`;
}

/** The distinct file names that the revisions of `studies` refer to. */
export function listVideoFileNames(studies: readonly Study[]): string[] {
  const revisions = studies.flatMap((study) => study.revisions);
  return [...new Set(revisions.flatMap(({ video }) => video?.fileName ?? []))];
}
