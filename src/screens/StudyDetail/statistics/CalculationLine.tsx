import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Figure } from '@/components/Figure';
import { MISSING_VALUE } from '@/locales/formatText';
import { SPACE } from '@/theme/metrics';

type CalculationLineProps = {
  operator?: '×' | '+' | '÷' | '=';
  label: string;
  value: string | null;
  unit?: string;
  emphasis?: 'subtotal' | 'total';
};

export function CalculationLine({
  operator,
  label,
  value,
  unit = '',
  emphasis,
}: CalculationLineProps): ReactNode {
  const spokenValue = value === null ? MISSING_VALUE : `${value} ${unit}`.trim();
  return (
    <View accessible aria-label={`${label}: ${spokenValue}`} style={styles.line}>
      <AppText preset="figure" color="textMuted" style={styles.operator}>
        {operator}
      </AppText>
      <AppText
        preset={emphasis ? 'bodyStrong' : 'body'}
        color={emphasis ? 'textPrimary' : 'textSecondary'}
        style={styles.label}
      >
        {label}
      </AppText>
      <Figure value={value} unit={unit} preset={emphasis === 'total' ? 'figureMedium' : 'figure'} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  operator: { minWidth: SPACE.md },
  label: { flex: 1 },
});
