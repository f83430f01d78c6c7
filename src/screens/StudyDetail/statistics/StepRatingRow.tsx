import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardRow } from '@/components/CardRow';
import { Duration } from '@/components/Duration';
import { ListRow } from '@/components/ListRow';
import type { RevisionProps } from '@/components/study/revisionProps';
import { formatTrimmedNumber } from '@/domain/numbers/formatNumber';
import type { StepSummary } from '@/domain/study/analysis/summarizeStep';
import { useDurationFormatter } from '@/hooks/useDurationFormatter';
import { useIsBeingRecorded } from '@/hooks/useIsBeingRecorded';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useTranslation } from '@/hooks/useTranslation';
import { joinFacts } from '@/locales/formatText';
import { useTheme } from '@/theme/useTheme';
import { describeOccurrence } from './describeOccurrence';
import { StepSettingsSheet } from './StepSettingsSheet';
import { getValueClassColor } from './valueClasses';

/** Below this window width, the chevron would break the name of a value class. */
const MIN_WIDTH_FOR_CHEVRON = 300;

type StepRatingRowProps = RevisionProps & {
  summary: StepSummary;
  isFirst: boolean;
  isLast: boolean;
};

export function StepRatingRow({
  study,
  revision,
  summary,
  ...position
}: StepRatingRowProps): ReactNode {
  const { t, language } = useTranslation();
  const { scaledWidth } = useScreenLayout();
  const { colors } = useTheme();
  const { formatWithUnit } = useDurationFormatter(study.unit);
  const isBeingRecorded = useIsBeingRecorded(study.id);
  const [isEditing, setIsEditing] = useState(false);
  const { step, valueMs, appliedRatingPercent, basicTimeMs } = summary;

  const value = valueMs === null ? t('statistics.standardTime.noTimes') : formatWithUnit(valueMs);
  const facts = [
    `${value} ×\u00A0${formatTrimmedNumber(appliedRatingPercent, 2, language)}\u00A0%`,
    ...describeOccurrence(summary, t),
  ];
  if (step.isMachine) facts.push(t('statistics.stepSettings.machine'));
  if (step.valueClass) facts.push(t(`statistics.valueClasses.${step.valueClass}`));
  const backgroundColor = getValueClassColor(colors, step.valueClass ?? 'unclassified');

  return (
    <CardRow {...position}>
      <ListRow
        title={step.name}
        subtitle={joinFacts(facts)}
        leading={<View style={[styles.marker, { backgroundColor }]} />}
        trailing={<Duration durationMs={valueMs === null ? null : basicTimeMs} unit={study.unit} />}
        hasChevron={!isBeingRecorded && scaledWidth >= MIN_WIDTH_FOR_CHEVRON}
        isDisabled={isBeingRecorded}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <StepSettingsSheet
          study={study}
          revision={revision}
          step={step}
          onClose={() => setIsEditing(false)}
        />
      )}
    </CardRow>
  );
}

const styles = StyleSheet.create({ marker: { alignSelf: 'stretch', width: 4, borderRadius: 2 } });
