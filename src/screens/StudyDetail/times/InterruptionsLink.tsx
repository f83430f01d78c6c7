import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Duration } from '@/components/Duration';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import type { RevisionProps } from '@/components/study/revisionProps';
import { MARKER_ICONS } from '@/components/times/timeMarkers';
import { useToastClearance } from '@/components/toast';
import { listSpecialTimes } from '@/domain/times/timeGrid';
import { useRevisionAnalysis } from '@/hooks/useRevisionAnalysis';
import { useTranslation } from '@/hooks/useTranslation';
import { SPACE } from '@/theme/metrics';

/** Below this window width, the total would break the title. */
const MIN_WIDTH_FOR_TOTAL = 360;

/** A pinned link stays under the grid, in reach however many cycles the study has. */
export function InterruptionsLink({
  study,
  revision,
  isPinned,
}: RevisionProps & { isPinned: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, height, fontScale } = useWindowDimensions();
  const { entries, totalMs } = useRevisionAnalysis(study, revision).specialTimes;
  const hasSpecialTimes = listSpecialTimes(revision).length > 0;

  const viewRef = useRef<View>(null);
  const [top, setTop] = useState(height);
  useToastClearance(useIsFocused() && isPinned && hasSpecialTimes ? height - top : 0);

  if (!hasSpecialTimes) return null;
  return (
    <View
      ref={viewRef}
      onLayout={() => viewRef.current?.measureInWindow((_left, windowTop) => setTop(windowTop))}
      style={isPinned ? styles.pinned : styles.inline}
    >
      <RowGroup>
        <ListRow
          title={t('times.interruptions.count', { count: entries.length })}
          leading={<Icon name={MARKER_ICONS.interrupted} size={16} color="warning" />}
          trailing={
            width / fontScale >= MIN_WIDTH_FOR_TOTAL && (
              <Duration
                durationMs={totalMs}
                unit={study.unit}
                preset="figureSmall"
                color="textSecondary"
              />
            )
          }
          hasChevron
          onPress={() =>
            navigation.navigate('Interruptions', { studyId: study.id, revisionId: revision.id })
          }
        />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  pinned: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm },
  inline: { paddingTop: SPACE.md },
});
