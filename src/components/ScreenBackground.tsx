import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '@/theme/useTheme';

export function ScreenBackground({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  return (
    <LinearGradient colors={[colors.background, colors.backgroundEnd]} style={styles.background}>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({ background: { flex: 1 } });
