import { screen } from '@testing-library/react-native';
import { buildDatabase, buildStudy } from '@test/builders';
import { createFakeServices } from '@test/fakes/services';
import { getVideoPlayer } from '@test/fakes/videoPlayer';
import { pressControl, renderApp, runAndSettle } from '@test/renderApp';
import { buildVideoStudy, describeTimes } from '@test/videoBuilders';
import { expectFrame, loadVideo, openMarker, readRevision } from '@test/videoMarkerControls';

function openStudy(study, services) {
  const route = ['VideoMarker', { studyId: study.id }];
  return renderApp({ database: buildDatabase({ studies: [study] }), services, route });
}

test('a study without a video opens the picker and plays the stored copy', async () => {
  const services = createFakeServices();
  services.videoPicker.selectVideo({ bytes: new Uint8Array([4, 2]) });
  await openStudy(buildStudy({ mode: 'video' }), services);
  expect(services.files.getBytes(getVideoPlayer().uri)).toEqual(new Uint8Array([4, 2]));
});

test('cancelling the picker is no error', async () => {
  await openStudy(buildStudy({ mode: 'video' }));
  expect(screen.getByText('Choose a video')).toBeVisible();
});

test('a full disk is explained', async () => {
  const services = createFakeServices();
  services.videoPicker.selectVideo();
  services.files.freeSpaceBytes = 0;
  await openStudy(buildStudy({ mode: 'video' }), services);
  expect(screen.getByText('Not enough storage')).toBeVisible();
});

test('a missing video can be picked again, and its times are kept', async () => {
  const { services } = await openStudy(buildVideoStudy({ marks: [0, 2000] }));
  expect(screen.getByText('The video is missing')).toBeVisible();
  services.videoPicker.selectVideo();
  await pressControl('Choose video');
  await loadVideo();
  expectFrame(50);
  expect(describeTimes(readRevision())).toEqual(['1 A 2000']);
});

test('a video that the player rejects can be replaced', async () => {
  await openMarker();
  await runAndSettle(() => getVideoPlayer().fail());
  expect(screen.getByText('This video cannot be played')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Choose video' })).toBeEnabled();
});

test('a refused replacement leads back to the current video', async () => {
  const { services } = await openMarker({ marks: [0, 2000] });
  services.videoPicker.selectVideo({ durationMs: 1000 });
  await pressControl('Video options');
  await pressControl('Replace the video');
  await pressControl('Choose video');
  expect(screen.getByText('This is a different video')).toBeVisible();
  await pressControl('Keep the current video');
  await loadVideo();
  expectFrame(50);
});
