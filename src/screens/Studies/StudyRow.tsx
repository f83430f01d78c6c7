import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { CardRow } from '@/components/CardRow';
import { Duration } from '@/components/Duration';
import { ListRow } from '@/components/ListRow';
import { MODE_ICONS } from '@/components/modeIcons';
import { RowMenuButton } from '@/components/RowMenuButton';
import type { Study } from '@/domain/study/schema';
import { getCurrentRevision } from '@/domain/study/study';
import { summarizeRevision } from '@/domain/study/summarizeRevision';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useSummaryOptions } from '@/hooks/useSummaryOptions';
import { useTranslation } from '@/hooks/useTranslation';
import { describeCycleCount } from '@/locales/describeProgress';
import { SPACE } from '@/theme/metrics';

/** In a narrower window the name needs the icon's space. */
const MIN_WIDTH_FOR_ICON = 360;

type StudyRowProps = {
  study: Study;
  isFirst: boolean;
  isLast: boolean;
  onOpen: (studyId: string) => void;
  onOpenMenu: (studyId: string) => void;
};

export const StudyRow = memo(function StudyRow({
  study,
  isFirst,
  isLast,
  onOpen,
  onOpenMenu,
}: StudyRowProps): ReactNode {
  const { t } = useTranslation();
  const { scaledWidth } = useScreenLayout();
  const summaryOptions = useSummaryOptions(study);
  const revision = getCurrentRevision(study);
  const { cycleCount, realCycleMs } = summarizeRevision(revision, summaryOptions);
  const countText =
    cycleCount === 0 ? t('studies.noTimes') : describeCycleCount(cycleCount, study.mode, t);
  const isWide = scaledWidth >= MIN_WIDTH_FOR_ICON;

  return (
    <CardRow isFirst={isFirst} isLast={isLast}>
      <ListRow
        title={study.name}
        subtitle={`${t(`common.modes.${study.mode}`)} · ${countText.replaceAll(' ', '\u00A0')}`}
        icon={isWide ? MODE_ICONS[study.mode] : undefined}
        onPress={() => onOpen(study.id)}
        onLongPress={() => onOpenMenu(study.id)}
        trailing={
          <View style={styles.result}>
            <Duration
              durationMs={realCycleMs}
              unit={study.unit}
              preset={isWide && study.unit !== 'mmss' ? 'figureMedium' : 'figure'}
            />
            <AppText preset="caption" color="textMuted">
              {t('studies.revisionNumber', { number: revision.number })}
            </AppText>
          </View>
        }
        action={<RowMenuButton name={study.name} onPress={() => onOpenMenu(study.id)} />}
      >
        {study.isSample && (
          <View style={styles.badge}>
            <Badge label={t('common.sample')} />
          </View>
        )}
      </ListRow>
    </CardRow>
  );
});

const styles = StyleSheet.create({
  result: { alignItems: 'flex-end' },
  badge: { marginTop: SPACE.xs },
});
