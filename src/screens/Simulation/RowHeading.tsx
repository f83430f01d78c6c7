import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { SPACE } from '@/theme/metrics';

export function RowHeading({ name, note }: { name: string; note?: string }): ReactNode {
  return (
    <View style={styles.heading}>
      <AppText preset="bodyStrong" numberOfLines={1} style={styles.name}>
        {name}
      </AppText>
      {note ? (
        <AppText preset="caption" color="textMuted">
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.sm },
  name: { flex: 1 },
});
