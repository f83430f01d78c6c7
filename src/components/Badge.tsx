import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyAlpha } from '@/theme/colors';
import { RADIUS, SPACE } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type BadgeProps = {
  label: string;
  icon?: IconName;
  color?: 'textSecondary' | 'accentText' | 'success' | 'warning' | 'danger';
};

export function Badge({ label, icon, color = 'textSecondary' }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: applyAlpha(colors[color], 0.12) }]}>
        {icon && <Icon name={icon} size={11} color={color} />}
        <AppText preset="microStrong" color={color} numberOfLines={1}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The row keeps the badge at its content's width inside a column.
  container: { flexDirection: 'row' },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.small,
  },
});
