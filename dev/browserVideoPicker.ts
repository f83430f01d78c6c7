import { MS_PER_SECOND } from '@/domain/numbers/units';
import { expoVideoPicker } from '@/services/expo/videoPicker';
import type { VideoPicker } from '@/services/videoPicker';

/**
 * In a browser, expo-image-picker opens a file chooser and reports the duration in seconds. A
 * browser has no gallery permission, so `galleryPermission=denied` in `sessionStorage` stands for it.
 */
export const browserVideoPicker: VideoPicker = {
  async pickVideo() {
    if (sessionStorage.getItem('galleryPermission') === 'denied') return { status: 'denied' };
    const result = await expoVideoPicker.pickVideo();
    if (result.status !== 'picked') return result;
    const durationMs = result.video.durationMs * MS_PER_SECOND;
    return { ...result, video: { ...result.video, durationMs } };
  },
};
