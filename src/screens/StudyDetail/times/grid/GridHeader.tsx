import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, type AppTextProps } from '@/components/AppText';
import { CardRow } from '@/components/CardRow';
import { getRowNamespace } from '@/components/times/cycleLabels';
import { useTranslation } from '@/hooks/useTranslation';
import { SPACE } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';
import { ColumnPager, PAGER_HEIGHT } from './ColumnPager';
import { ColumnViewport } from './ColumnViewport';
import { MAX_GRID_FONT_SCALE, type GridLayout } from './gridLayout';
import type { GridView } from './gridView';

/** The card's top border and the divider. */
const BORDERS_HEIGHT = 2;

export function getGridHeaderHeight({ labelsHeight, maxFirstIndex }: GridLayout): number {
  return labelsHeight + (maxFirstIndex > 0 ? PAGER_HEIGHT : 0) + BORDERS_HEIGHT;
}

function ColumnLabel(textProps: AppTextProps): ReactNode {
  return (
    <AppText
      preset="microStrong"
      color="textSecondary"
      align="right"
      numberOfLines={2}
      maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
      {...textProps}
    />
  );
}

/** While `isStuck`, a background hides the rows that scroll behind the rounded corners. */
export function GridHeader({ view, isStuck }: { view: GridView; isStuck: boolean }): ReactNode {
  const { steps, isStopwatch, layout, scroll } = view;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const namespace = getRowNamespace(isStopwatch);
  return (
    <View collapsable={false} style={isStuck && { backgroundColor: colors.background }}>
      <CardRow isFirst isLast={false}>
        {layout.maxFirstIndex > 0 && <ColumnPager view={view} />}
        <View style={[styles.labels, { height: layout.labelsHeight }]}>
          <View style={[styles.cycle, { width: layout.cycleWidth }]}>
            <ColumnLabel color="textMuted" align="left" numberOfLines={1}>
              {t(`${namespace}.column`)}
            </ColumnLabel>
          </View>
          <ColumnViewport
            steps={steps}
            layout={layout}
            scroll={scroll}
            renderColumn={(step) => (
              <View style={styles.step}>
                <ColumnLabel style={step.deleted && styles.deleted}>
                  {isStopwatch ? t('times.lap.time') : step.name}
                </ColumnLabel>
              </View>
            )}
          />
          <View style={[styles.sum, { width: layout.sumWidth }]}>
            <ColumnLabel>{t(`${namespace}.total`)}</ColumnLabel>
          </View>
        </View>
      </CardRow>
    </View>
  );
}

const labelCell = { justifyContent: 'flex-end', paddingBottom: SPACE.sm } as const;

const styles = StyleSheet.create({
  labels: { flexDirection: 'row' },
  cycle: { ...labelCell, paddingLeft: SPACE.lg },
  step: { ...labelCell, flex: 1, paddingLeft: SPACE.sm, paddingRight: SPACE.xs },
  sum: { ...labelCell, paddingRight: SPACE.lg },
  deleted: { textDecorationLine: 'line-through' },
});
