import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Figure } from '@/components/Figure';
import { Icon, type IconName } from '@/components/Icon';
import type { SimRun } from '@/domain/simulation/schema';
import { useTranslation } from '@/hooks/useTranslation';
import { describePartCounts } from '@/locales/describeSimRun';
import type { ColorName } from '@/theme/colors';
import { SPACE } from '@/theme/metrics';
import { OutputChart } from './OutputChart';

/** `gainCount` is positive where the line makes more parts. */
function getGainColor(gainCount: number): ColorName {
  if (gainCount === 0) return 'textSecondary';
  return gainCount > 0 ? 'success' : 'danger';
}

function PartCount({
  count,
  label,
  color,
}: {
  count: number;
  label: string;
  color: ColorName;
}): ReactNode {
  return (
    <View accessible aria-label={`${count} ${label}`} style={styles.partCount}>
      <Figure value={String(count).replace('-', '−')} preset="figureMedium" color={color} />
      <AppText preset="caption" color="textSecondary">
        {label}
      </AppText>
    </View>
  );
}

function Explanation({
  icon,
  color,
  text,
}: {
  icon: IconName;
  color: ColorName;
  text: string;
}): ReactNode {
  return (
    <View style={styles.explanation}>
      <View style={styles.explanationIcon}>
        <Icon name={icon} size={14} color={color} />
      </View>
      <AppText preset="caption" color="textSecondary" style={styles.explanationText}>
        {text}
      </AppText>
    </View>
  );
}

export const ResultCard = memo(function ResultCard({ run }: { run: SimRun }): ReactNode {
  const { t, language } = useTranslation();
  const { goodPartCount, lostPartCount, savedPartCount } = run.results;
  const sentences = describePartCounts(run, language);
  const lostColor = getGainColor(-lostPartCount);
  const savedColor = getGainColor(savedPartCount);
  const goodPartsLabel = t('simulation.result.goodParts');

  return (
    <Card variant="highlighted" style={styles.card}>
      <View style={styles.figures}>
        <View accessible aria-label={`${goodPartCount} ${goodPartsLabel}`}>
          <AppText preset="label" color="textSecondary">
            {goodPartsLabel}
          </AppText>
          <Figure value={String(goodPartCount)} preset="figureHero" />
        </View>
        <View style={styles.partCounts}>
          <PartCount count={lostPartCount} label={t('simulation.result.lost')} color={lostColor} />
          <PartCount
            count={savedPartCount}
            label={t('simulation.result.saved')}
            color={savedColor}
          />
        </View>
      </View>
      <OutputChart run={run} />
      <Divider isInset={false} />
      <View style={styles.explanations}>
        <Explanation icon="check" color="textSecondary" text={sentences.good} />
        <Explanation icon="zap" color={lostColor} text={sentences.lost} />
        <Explanation icon="layers" color={savedColor} text={sentences.saved} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACE.md },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.lg,
  },
  partCounts: { flexDirection: 'row', flexShrink: 1, gap: SPACE.lg },
  partCount: { flexShrink: 1 },
  explanations: { gap: SPACE.sm },
  explanation: { flexDirection: 'row', gap: SPACE.sm },
  explanationIcon: { paddingTop: SPACE.xs / 2 },
  explanationText: { flex: 1 },
});
