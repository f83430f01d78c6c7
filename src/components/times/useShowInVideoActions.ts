import { useNavigation } from '@react-navigation/native';
import type { TimeEntry } from '@/domain/study/schema';
import { isMarkedEntry } from '@/domain/video/marks';
import { useTranslation } from '@/hooks/useTranslation';
import type { RevisionProps } from '../study/revisionProps';
import type { TimeAction } from './TimeFormSheet';

/** The action that opens the video at the start of `entry`, or none if it was not marked in one. */
export function useShowInVideoActions(
  { study, revision }: RevisionProps,
  entry: TimeEntry | undefined,
): TimeAction[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!revision.video || !entry || !isMarkedEntry(entry)) return [];
  const params = { studyId: study.id, revisionId: revision.id, positionMs: entry.startMs };
  return [
    {
      label: t('video.showInVideo'),
      icon: 'film',
      async onPress() {
        navigation.navigate('VideoMarker', params);
        return true;
      },
    },
  ];
}
