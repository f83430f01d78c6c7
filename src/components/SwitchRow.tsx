import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { SIZE, SPACE } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';
import { AppText } from './AppText';

type SwitchRowProps = {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
};

/** Has no horizontal padding: it belongs in a form or a padded card. */
export function SwitchRow({ label, description, value, onChange }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText preset="bodyStrong">{label}</AppText>
        {description ? (
          <AppText preset="caption" color="textMuted">
            {description}
          </AppText>
        ) : null}
      </View>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: colors.controlBorder, true: colors.success }}
        ios_backgroundColor={colors.controlBorder}
        thumbColor={colors.textPrimary}
        hitSlop={SPACE.md}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, minHeight: SIZE.touchTarget },
  text: { flex: 1 },
});
