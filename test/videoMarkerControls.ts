import { screen } from '@testing-library/react-native';
import { getDatabase } from '@/store/databaseStore';
import { getVideoPlayer } from './fakes/videoPlayer';
import { pressControl, renderApp, runAndSettle } from './renderApp';
import { buildVideoStudy } from './videoBuilders';
import { createServicesWithVideos } from './videoStorage';

export function loadVideo(metadata) {
  return runAndSettle(() => getVideoPlayer().load(metadata));
}

/** Opens the Video Marker on a 60 s video. The other options are those of `buildVideoStudy`. */
export async function openMarker({ reportedFrameRate, ...options } = {}) {
  const study = buildVideoStudy(options);
  const { services } = await createServicesWithVideos([study]);
  const app = await renderApp({ services, route: ['VideoMarker', { studyId: study.id }] });
  await loadVideo({ frameRate: reportedFrameRate });
  return { ...app, study };
}

export async function stepSeconds(secondCount) {
  for (let index = 0; index < secondCount; index += 1) await pressControl('One second forward');
}

export function readRevision() {
  return Object.values(getDatabase().studies)[0].revisions[0];
}

export function expectFrame(frameIndex) {
  expect(screen.getByText(new RegExp(`· frame ${frameIndex}$`))).toBeVisible();
}
