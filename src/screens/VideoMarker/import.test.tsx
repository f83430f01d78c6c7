import { buildDatabase, buildStudy } from '@test/builders';
import { createFakeServices } from '@test/fakes/services';
import { getVideoPlayer } from '@test/fakes/videoPlayer';
import { enterText, getCurrentRoute, pressControl, renderApp, runAndSettle } from '@test/renderApp';
import { buildVideoStudy, describeTimes } from '@test/videoBuilders';
import {
  expectFrame,
  loadVideo,
  openMarker,
  readRevision,
  stepSeconds,
} from '@test/videoMarkerControls';
import { listStoredVideos } from '@test/videoStorage';
import { screen } from '@testing-library/react-native';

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

test('a new video study leads through the picker and the marker to its result', async () => {
  const { services } = await renderApp({ route: ['NewStudy'] });
  services.videoPicker.selectVideo();
  await enterText('Name', 'Leak test');
  await pressControl(/^Video study/, 'radio');
  await pressControl('Save and choose video');
  await loadVideo();
  await pressControl('Set start');
  await enterText('Step 1', 'Clamp');
  await pressControl('Add step');
  await stepSeconds(2);
  await pressControl('Mark step');
  await pressControl('Close the cycle');
  await pressControl('Done');
  expect(getCurrentRoute().name).toBe('StudyDetail');
  expect(describeTimes(readRevision())).toEqual(['1 Clamp 2000']);
});

describe('a slow copy', () => {
  /** Stops at the second of four chunks, after a first one that outlasts a time slice. */
  async function startSlowCopy() {
    const services = createFakeServices();
    services.videoPicker.selectVideo();
    let resolveSecondChunk;
    const secondChunk = new Promise((resolve) => (resolveSecondChunk = resolve));
    services.files.openPickedReader = async () => ({
      sizeBytes: 8 * 1024 * 1024,
      async readBytes(offset) {
        await (offset === 0 ? new Promise((resolve) => setTimeout(resolve, 40)) : secondChunk);
        return new Uint8Array(1);
      },
      close: async () => {},
    });
    await openStudy(buildStudy({ mode: 'video' }), services);
    await screen.findByText('25 %');
    return { services, continueCopy: () => runAndSettle(resolveSecondChunk) };
  }

  test('shows its progress and then the video', async () => {
    const { continueCopy } = await startSlowCopy();
    await continueCopy();
    expect(await screen.findByRole('button', { name: 'Set start' })).toBeVisible();
  });

  test('can be cancelled, which leaves no file', async () => {
    const { services, continueCopy } = await startSlowCopy();
    await pressControl('Cancel');
    await continueCopy();
    expect(await screen.findByText('Choose a video')).toBeVisible();
    expect(await listStoredVideos(services)).toEqual([]);
  });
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
