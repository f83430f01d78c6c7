import Feather from '@expo/vector-icons/Feather';
import type { ReactNode } from 'react';
import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/useTheme';

export type IconName = keyof typeof Feather.glyphMap;

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** Decorative: the control around it carries the accessibility label. */
export function Icon({ name, size = 20, color = 'textPrimary' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <Feather name={name} size={size} color={colors[color]} aria-hidden />;
}
