import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** The line under a field: its error if it has one, otherwise its hint. */
export function FieldMessage({ error, hint }: { error?: string; hint?: string }): ReactNode {
  if (error) {
    return (
      <View style={styles.error}>
        <View style={styles.icon}>
          <Icon name="alert-circle" size={14} color="danger" />
        </View>
        <AppText
          role="alert"
          aria-live="polite"
          preset="caption"
          color="danger"
          style={styles.text}
        >
          {error}
        </AppText>
      </View>
    );
  }
  return hint ? (
    <AppText preset="caption" color="textMuted">
      {hint}
    </AppText>
  ) : null;
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: SPACE.xs },
  icon: { paddingTop: 2 },
  text: { flex: 1 },
});
