import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Figure } from '@/components/Figure';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { useTranslation } from '@/hooks/useTranslation';
import { SIZE } from '@/theme/metrics';
import type { GridView } from './gridView';

export const PAGER_HEIGHT = SIZE.touchTarget;

/** The visible equivalent of panning the columns. */
export function ColumnPager({ view }: { view: GridView }): ReactNode {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const { firstIndex, scrollToColumn } = view.scroll;
  const { visibleColumnCount, maxFirstIndex } = view.layout;
  const rangeLabel = t('times.pager.range', {
    count: visibleColumnCount,
    first: firstIndex + 1,
    last: firstIndex + visibleColumnCount,
    total: view.steps.length,
  });
  return (
    <View style={styles.pager}>
      <IconButton
        label={t('times.pager.previous')}
        icon="chevron-left"
        isDisabled={firstIndex === 0}
        onPress={() => scrollToColumn(firstIndex - visibleColumnCount)}
      />
      <Button
        label={rangeLabel}
        accessibilityHint={t('times.pager.goTo')}
        variant="tonal"
        size="small"
        onPress={() => setIsPicking(true)}
        style={styles.range}
      />
      <IconButton
        label={t('times.pager.next')}
        icon="chevron-right"
        isDisabled={firstIndex === maxFirstIndex}
        onPress={() => scrollToColumn(firstIndex + visibleColumnCount)}
      />
      {isPicking && (
        <Sheet title={t('times.pager.goTo')} layout="fixed" onClose={() => setIsPicking(false)}>
          <FlatList
            data={view.steps}
            renderItem={({ item, index }) => (
              <ListRow
                title={item.name}
                leading={<Figure value={String(index + 1)} color="textMuted" />}
                onPress={() => {
                  setIsPicking(false);
                  scrollToColumn(index);
                }}
              />
            )}
          />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: {
    height: PAGER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  range: { flexShrink: 1, alignSelf: 'center' },
});
