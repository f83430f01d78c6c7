import clamp from 'lodash/clamp';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '@/hooks/useTranslation';
import { RADIUS, SPACE } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';
import { AppText } from './AppText';
import { Figure } from './Figure';
import { IconButton } from './IconButton';

export type StepperProps = {
  label: string;
  value: number;
  min: number;
  max: number;
  increment?: number;
  onChange: (value: number) => void;
  /** Replaces the displayed value. */
  children?: ReactNode;
};

export function Stepper({
  label,
  value,
  min,
  max,
  increment = 1,
  onChange,
  children,
}: StepperProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <AppText preset="bodyStrong" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.track}>
        <IconButton
          label={t('common.decrease', { label })}
          icon="minus"
          variant="tonal"
          isDisabled={value <= min}
          onPress={() => onChange(clamp(value - increment, min, max))}
        />
        <View style={styles.value}>
          {children ?? <Figure value={String(value)} preset="figureMedium" />}
        </View>
        <IconButton
          label={t('common.increase', { label })}
          icon="plus"
          variant="tonal"
          isDisabled={value >= max}
          onPress={() => onChange(clamp(value + increment, min, max))}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  label: { flex: 1 },
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: RADIUS.control + 3,
    backgroundColor: colors.inset,
  },
  value: { width: 64, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
}));
