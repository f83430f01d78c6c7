import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { RADIUS, SPACE } from '@/theme/metrics';
import { createStylesHook, useTheme } from '@/theme/useTheme';

const DIAGONAL_GRADIENT = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

type CardProps = ViewProps & {
  /** 'highlighted' tints a corner, for a screen's main result. 'accent' adds the accent border. */
  variant?: 'plain' | 'highlighted' | 'accent';
  borderColor?: ColorName;
  /** False for a card of rows, which bring their own padding. */
  isPadded?: boolean;
};

export function Card({
  variant = 'plain',
  borderColor = variant === 'accent' ? 'accent' : 'divider',
  isPadded = true,
  style,
  children,
  ...viewProps
}: CardProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { surface, surfaceEnd, surfaceHighlight } = colors;
  return (
    <View
      style={[styles.card, { borderColor: colors[borderColor] }, isPadded && styles.padded, style]}
      {...viewProps}
    >
      {variant === 'plain' ? (
        <LinearGradient colors={[surface, surfaceEnd]} style={styles.gradient} />
      ) : (
        <LinearGradient
          colors={[surfaceHighlight, surface, surfaceEnd]}
          style={styles.gradient}
          {...DIAGONAL_GRADIENT}
        />
      )}
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    overflow: 'hidden',
    backgroundColor: colors.surface,
    boxShadow: `0 3px 10px ${colors.shadow}`,
  },
  padded: { padding: SPACE.lg },
  gradient: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
}));
