import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { SIZE, SPACE } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type ListRowProps = {
  title: string;
  subtitle?: string;
  /** Shown on a tile. `leading` takes any other content. */
  icon?: IconName;
  leading?: ReactNode;
  /** Colours the title and the icon. */
  color?: ColorName;
  /** Shown under the subtitle, such as a badge. */
  children?: ReactNode;
  /** Passive content at the end, such as a figure. */
  trailing?: ReactNode;
  /** A control at the end. It lies outside the row's own touch area. */
  action?: ReactNode;
  hasChevron?: boolean;
  isDisabled?: boolean;
  /** By default a screen reader reads all of the row's text. */
  accessibilityLabel?: string;
  onPress?: () => void;
  onLongPress?: () => void;
};

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  color,
  children,
  trailing,
  action,
  hasChevron,
  isDisabled,
  accessibilityLabel,
  onPress,
  onLongPress,
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const contentStyle = [styles.content, action ? styles.beforeAction : null];
  const content = (
    <>
      {icon && (
        <View style={styles.tile}>
          <Icon
            name={icon}
            size={18}
            color={isDisabled ? 'textMuted' : (color ?? 'textSecondary')}
          />
        </View>
      )}
      {leading}
      <View style={styles.text}>
        <AppText preset="bodyStrong" color={isDisabled ? 'textMuted' : color} numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText preset="caption" color="textMuted">
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-right" size={18} color="textMuted" />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Pressable
          role="button"
          aria-label={accessibilityLabel}
          disabled={isDisabled}
          onPress={onPress}
          onLongPress={onLongPress}
          style={({ pressed }) => [contentStyle, pressed && styles.pressed]}
        >
          {content}
        </Pressable>
      ) : (
        <View aria-label={accessibilityLabel} style={contentStyle}>
          {content}
        </View>
      )}
      {action}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: SIZE.button,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  beforeAction: { paddingRight: 0 },
  pressed: { backgroundColor: colors.fill },
  tile: {
    width: 40,
    height: 40,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.inset,
  },
  text: { flex: 1 },
}));
