import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { useTranslation } from '@/hooks/useTranslation';
import { SIZE } from '@/theme/metrics';
import { Icon } from './Icon';

type DragHandleProps = {
  /** Names the row. */
  name: string;
  /** A screen reader's replacement for dragging. The caller ignores a move past either end. */
  onMove: (indexDelta: -1 | 1) => void;
};

const DRAG_DELAY_MS = 120;

/** Drags the row of a `ReorderableList` that contains it. */
export function DragHandle({ name, onMove }: DragHandleProps): ReactNode {
  const { t } = useTranslation();
  const startDrag = useReorderableDrag();
  return (
    <Pressable
      role="button"
      aria-label={t('common.reorder', { name })}
      accessibilityActions={[
        { name: 'moveUp', label: t('common.moveUp') },
        { name: 'moveDown', label: t('common.moveDown') },
      ]}
      onAccessibilityAction={({ nativeEvent }) =>
        onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1)
      }
      delayLongPress={DRAG_DELAY_MS}
      onLongPress={startDrag}
      style={styles.handle}
    >
      {({ pressed }) => (
        <Icon name="menu" size={18} color={pressed ? 'textPrimary' : 'textMuted'} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: SIZE.touchTarget,
    minHeight: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
