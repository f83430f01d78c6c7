import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/theme/metrics';
import { AppText } from './AppText';

/** `trailing` is a note or a small control at the end of the line. */
export function SectionLabel({
  label,
  trailing,
}: {
  label: string;
  trailing?: ReactNode;
}): ReactNode {
  return (
    <View style={styles.row}>
      <AppText role="heading" preset="label" color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      {typeof trailing === 'string' ? (
        <AppText preset="caption" color="textMuted" style={styles.label}>
          {trailing}
        </AppText>
      ) : (
        trailing
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    flexWrap: 'wrap',
    columnGap: SPACE.md,
    marginTop: SPACE.xs,
  },
  label: { flexShrink: 1 },
});
