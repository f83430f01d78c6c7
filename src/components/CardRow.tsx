import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';
import { Divider } from './Divider';

type CardRowProps = {
  isFirst: boolean;
  isLast: boolean;
  hasDivider?: boolean;
  children: ReactNode;
};

/** One slice of a card, so that the rows of a virtualised list look like a single card. */
export function CardRow({
  isFirst,
  isLast,
  hasDivider = !isLast,
  children,
}: CardRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {children}
      {hasDivider && <Divider />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    overflow: 'hidden',
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
