import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import type { Progress } from '@/domain/recorder/schema';
import type { ColorName } from '@/theme/colors';
import { RADIUS, SPACE } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

/** The text colour on an interruption's filled card; undefined in the other phases. */
export function getFilledColor({ phase }: Progress): ColorName | undefined {
  return phase === 'interrupted' ? 'onAccent' : undefined;
}

/** Tells the phases apart at arm's length: plain when ready, lit when running, filled when interrupted. */
export function PhaseCard({
  progress,
  children,
}: {
  progress: Progress;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  if (progress.phase === 'interrupted') return <View style={styles.interrupted}>{children}</View>;
  return <Card variant={progress.phase === 'running' ? 'accent' : 'plain'}>{children}</Card>;
}

const useStyles = createStylesHook(({ colors }) => ({
  interrupted: {
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.warningFill,
    backgroundColor: colors.warningFill,
  },
}));
