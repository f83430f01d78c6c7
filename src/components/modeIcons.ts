import type { StudyMode } from '@/domain/study/schema';
import type { IconName } from './Icon';

export const MODE_ICONS: Record<StudyMode, IconName> = {
  time: 'repeat',
  simple: 'watch',
  steptimer: 'grid',
  video: 'video',
};
