import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ResolvedLine } from '@/domain/line/resolveLine';
import { useLineFormat } from '@/hooks/useLineFormat';
import type { LineFormat } from '@/locales/lineFormat';
import type { ColorName } from '@/theme/colors';
import { SPACE } from '@/theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export function describeTaktStatus(
  { takt, analysis }: ResolvedLine,
  { t, formatTime }: LineFormat,
): { text: string; icon: IconName; color: ColorName } {
  if (!takt) {
    const text = t('lines.view.pace', { time: formatTime(analysis.lineCycleMs) });
    return { text, icon: 'clock', color: 'textSecondary' };
  }
  const time = formatTime(Math.abs(takt.slackMs));
  const isDifferenceVisible = time !== formatTime(0);
  if (takt.isMet) {
    const key = isDifferenceVisible ? 'lines.view.taktMet' : 'lines.view.taktJustMet';
    return { text: t(key, { time }), icon: 'check', color: 'success' };
  }
  const key = isDifferenceVisible ? 'lines.view.taktMissed' : 'lines.view.taktJustMissed';
  return { text: t(key, { time }), icon: 'alert-circle', color: 'danger' };
}

/** Says by how much a line meets or misses its takt. */
export function TaktStatus({ resolvedLine }: { resolvedLine: ResolvedLine }): ReactNode {
  const { text, icon, color } = describeTaktStatus(resolvedLine, useLineFormat());
  return (
    <View style={styles.status}>
      <Icon name={icon} size={14} color={color} />
      <AppText preset="caption" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs + 2 },
  text: { flex: 1 },
});
