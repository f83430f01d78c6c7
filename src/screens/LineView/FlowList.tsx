import range from 'lodash/range';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { CardRow } from '@/components/CardRow';
import { listContentStyles } from '@/components/Screen';
import type { ResolvedLine } from '@/domain/line/resolveLine';
import { useTranslation } from '@/hooks/useTranslation';
import { SIZE, SPACE } from '@/theme/metrics';
import { FlowRow } from './FlowRow';

/** Includes a share of the margins around the diagram. */
const WINDOW_WIDTH_PER_COLUMN = 94;

type FlowListProps = {
  resolvedLine: ResolvedLine;
  /** Scrolls with the diagram, above it. */
  header: ReactElement;
  onSelectElement: (elementId: string) => void;
};

/** The flow diagram as a virtualised list of its rows. It fills a 'fixed' screen. */
export function FlowList({ resolvedLine, header, onSelectElement }: FlowListProps): ReactNode {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const elementCount = resolvedLine.line.elements.length;
  const scaledWidth = Math.min(width, SIZE.maxContentWidth) / fontScale;
  const maxColumnCount = Math.max(2, Math.floor(scaledWidth / WINDOW_WIDTH_PER_COLUMN));
  const columnCount = Math.min(maxColumnCount, elementCount);
  const rowCount = Math.ceil(elementCount / columnCount);

  function renderRow(rowIndex: number): ReactElement {
    const isFirst = rowIndex === 0;
    const isLast = rowIndex === rowCount - 1;
    return (
      <CardRow isFirst={isFirst} isLast={isLast} hasDivider={false}>
        {isFirst && (
          <AppText role="heading" preset="bodyStrong" style={styles.title}>
            {t('lines.view.flow')}
          </AppText>
        )}
        <View style={isLast && styles.lastRow}>
          <FlowRow
            resolvedLine={resolvedLine}
            rowIndex={rowIndex}
            columnCount={columnCount}
            onSelectElement={onSelectElement}
          />
        </View>
      </CardRow>
    );
  }

  return (
    <FlatList
      data={range(rowCount)}
      renderItem={({ item }) => renderRow(item)}
      ListHeaderComponent={header}
      initialNumToRender={2}
      maxToRenderPerBatch={3}
      windowSize={3}
      contentContainerStyle={listContentStyles.regular}
    />
  );
}

const styles = StyleSheet.create({
  title: { margin: SPACE.lg, marginBottom: SPACE.xs },
  lastRow: { paddingBottom: SPACE.sm },
});
