import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SPACE } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

/** `isInset` aligns the line with the content of the rows of an unpadded card. */
export function Divider({ isInset = true }: { isInset?: boolean }): ReactNode {
  const styles = useStyles();
  return <View style={[styles.line, isInset && styles.inset]} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  line: { height: 1, backgroundColor: colors.divider },
  inset: { marginHorizontal: SPACE.lg },
}));
