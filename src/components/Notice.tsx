import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyAlpha } from '@/theme/colors';
import { RADIUS, SPACE } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

export const TONES = {
  info: { icon: 'info', color: 'textSecondary' },
  success: { icon: 'check-circle', color: 'success' },
  warning: { icon: 'alert-triangle', color: 'warning' },
  error: { icon: 'alert-circle', color: 'danger' },
} as const;

export type Tone = keyof typeof TONES;

type NoticeProps = {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  actions?: readonly { label: string; onPress: () => void }[];
};

export function Notice({
  message,
  title,
  tone = 'info',
  icon,
  actions = [],
}: NoticeProps): ReactNode {
  const { color, icon: toneIcon } = TONES[tone];
  const { colors } = useTheme();
  const frame = { backgroundColor: colors.surface, borderColor: applyAlpha(colors[color], 0.3) };
  return (
    <View style={[styles.notice, frame]}>
      <View style={[styles.tint, { backgroundColor: applyAlpha(colors[color], 0.07) }]} />
      <Icon name={icon ?? toneIcon} size={18} color={color} />
      <View style={styles.content}>
        {title ? <AppText preset="captionStrong">{title}</AppText> : null}
        <AppText preset="caption" color={title ? 'textSecondary' : 'textPrimary'}>
          {message}
        </AppText>
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map(({ label, onPress }) => (
              <Button key={label} label={label} onPress={onPress} variant="tonal" size="small" />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: 10,
    padding: SPACE.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    overflow: 'hidden',
  },
  tint: StyleSheet.absoluteFill,
  content: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm, marginTop: SPACE.sm },
});
