import type { ReactNode } from 'react';
import { SIZE } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';
import { IconButton } from './IconButton';

/** Pass it to `Screen` as `floatingAction`. */
export function Fab({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <IconButton
      label={label}
      icon="plus"
      iconSize={26}
      variant="primary"
      onPress={onPress}
      style={styles.fab}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  fab: {
    width: SIZE.fab,
    height: SIZE.fab,
    borderRadius: 18,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
}));
