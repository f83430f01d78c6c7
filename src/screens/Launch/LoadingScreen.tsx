import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ScreenBackground } from '@/components/ScreenBackground';
import { StopwatchIllustration } from '@/components/StopwatchIllustration';
import { SPACE } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

/** Shows no text, because the fonts may still be loading. */
export function LoadingScreen({ label }: { label: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <ScreenBackground>
      <View style={styles.content}>
        <StopwatchIllustration />
        <ActivityIndicator aria-label={label} color={colors.textMuted} />
      </View>
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.xl },
});
