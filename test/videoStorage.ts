import { getVideoPath, listVideoFileNames } from '@/domain/video/paths';
import { buildDatabase } from './builders';
import { createFakeServices } from './fakes/services';
import { seedStorage } from './seedStorage';

/** Services whose storage holds `studies`, with a file for each of their videos. */
export async function createServicesWithVideos(studies, damagedRecords = []) {
  const services = createFakeServices();
  await seedStorage(services.storage, buildDatabase({ studies }), damagedRecords);
  const { generationId } = JSON.parse(services.storage.values.get('centitakt/manifest'));
  const addVideoFile = (fileName) =>
    services.files.setBytes(getVideoPath(generationId, fileName), new Uint8Array([9]));
  listVideoFileNames(studies).forEach(addVideoFile);
  return { services, addVideoFile };
}

/** Waits for a pending clean-up, then lists the name of every stored video. */
export async function listStoredVideos({ files }) {
  await new Promise(setImmediate);
  return (await files.listFiles('videos')).map(({ path }) => path.split('/').at(-1));
}
