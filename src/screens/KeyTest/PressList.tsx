import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Duration } from '@/components/Duration';
import { Figure } from '@/components/Figure';
import { SectionLabel } from '@/components/SectionLabel';
import type { KeyPress } from '@/domain/recorder/keyTest';
import { useTranslation } from '@/hooks/useTranslation';
import { SPACE } from '@/theme/metrics';

const VISIBLE_PRESS_COUNT = 3;
const ROW_HEIGHT = 28;

function PressRow({
  press,
  pressNumber,
  isLatest,
}: {
  press: KeyPress;
  pressNumber: number;
  isLatest: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const color = isLatest ? 'textPrimary' : 'textMuted';
  return (
    <View style={styles.row}>
      <Figure value={String(pressNumber)} preset="figureSmall" color="textMuted" />
      <AppText preset={isLatest ? 'bodyStrong' : 'body'} color={color} style={styles.name}>
        {t(`keyTest.presses.${press.type}`)}
      </AppText>
      {press.isInBackground && <Badge label={t('keyTest.screenOff')} icon="moon" />}
      {press.heldMs !== undefined && <Duration durationMs={press.heldMs} unit="s" color={color} />}
    </View>
  );
}

/** The latest presses, newest first. */
export function PressList({ presses }: { presses: readonly KeyPress[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionLabel
        label={t('keyTest.pressesLabel')}
        trailing={t('keyTest.pressCount', { count: presses.length })}
      />
      <Card style={styles.card}>
        <View style={[styles.content, presses.length === 0 && styles.centered]}>
          {presses.length === 0 && (
            <AppText preset="caption" color="textMuted" align="center">
              {t('keyTest.noPresses')}
            </AppText>
          )}
          {presses
            .slice(-VISIBLE_PRESS_COUNT)
            .reverse()
            .map((press, rowIndex) => (
              <PressRow
                key={presses.length - rowIndex}
                press={press}
                pressNumber={presses.length - rowIndex}
                isLatest={rowIndex === 0}
              />
            ))}
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.sm },
  // The fixed minimum keeps the checks below from moving as presses arrive.
  content: { minHeight: VISIBLE_PRESS_COUNT * ROW_HEIGHT },
  centered: { justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, minHeight: ROW_HEIGHT },
  name: { flex: 1 },
});
