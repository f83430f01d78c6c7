import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import type { IconName } from '@/components/Icon';
import { ScreenBackground } from '@/components/ScreenBackground';
import { SPACE } from '@/theme/metrics';

type FailureLayoutProps = {
  icon: IconName;
  title: string;
  message: string;
  /** Its message is shown in small print, for a bug report. */
  error?: unknown;
  children: ReactNode;
};

/** A full-screen message that works without the navigator. */
export function FailureLayout({ error, children, ...stateProps }: FailureLayoutProps): ReactNode {
  return (
    <ScreenBackground>
      <SafeAreaView style={styles.safeArea}>
        <ScrollView contentContainerStyle={styles.content}>
          <EmptyState {...stateProps}>
            {children}
            {error instanceof Error && (
              <AppText preset="figureMicro" color="textMuted" align="center" selectable>
                {error.message}
              </AppText>
            )}
          </EmptyState>
        </ScrollView>
      </SafeAreaView>
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  safeArea: { flex: 1 },
  content: { flexGrow: 1, padding: SPACE.lg },
});
