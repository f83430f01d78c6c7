import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Duration } from '@/components/Duration';
import { formatPercent } from '@/domain/numbers/formatNumber';
import type { StandardTime, ValueClassKey } from '@/domain/study/analysis/standardTime';
import type { Unit } from '@/domain/study/schema';
import { useTranslation } from '@/hooks/useTranslation';
import { SPACE } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';
import { SegmentBar } from './SegmentBar';
import { getValueClassColor, VALUE_CLASS_KEYS } from './valueClasses';

type ValueClassCardProps = { standardTime: StandardTime; unit: Unit };

export function ValueClassCard({ standardTime, unit }: ValueClassCardProps): ReactNode {
  const { t, language } = useTranslation();
  const { colors } = useTheme();
  const { basicTimeMs, basicTimeMsByValueClass } = standardTime;
  const isListed = (key: ValueClassKey): boolean =>
    key !== 'unclassified' || basicTimeMsByValueClass[key] > 0;
  const shares = VALUE_CLASS_KEYS.filter(isListed).map((key) => ({
    key,
    label: t(`statistics.valueClasses.${key}`),
    value: basicTimeMsByValueClass[key],
    percent: formatPercent(basicTimeMsByValueClass[key] / basicTimeMs, 1, language),
    color: getValueClassColor(colors, key),
  }));
  const isClassified = shares.some(({ key, value }) => key !== 'unclassified' && value > 0);
  const summary = shares.map(({ label, percent }) => `${label} ${percent}`).join(', ');

  return (
    <Card style={styles.card}>
      <AppText role="heading" preset="bodyStrong">
        {t('statistics.valueClasses.title')}
      </AppText>
      {isClassified ? (
        <>
          <View accessible role="img" aria-label={summary} style={styles.bar}>
            <SegmentBar segments={shares} maxValue={basicTimeMs} height={20} />
          </View>
          {shares.map(({ key, label, value, percent, color }) => (
            <View key={key} accessible style={styles.row}>
              <View style={[styles.swatch, { backgroundColor: color }]} />
              <AppText preset="caption" color="textSecondary" style={styles.label}>
                {label}
              </AppText>
              <Duration durationMs={value} unit={unit} preset="figureSmall" color="textMuted" />
              <AppText preset="figureSmall" align="right" style={styles.percent}>
                {percent}
              </AppText>
            </View>
          ))}
        </>
      ) : (
        <AppText preset="caption" color="textMuted">
          {t('statistics.valueClasses.hint')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm },
  bar: { marginBottom: SPACE.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  label: { flex: 1 },
  percent: { minWidth: 56 },
});
