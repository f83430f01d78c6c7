import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/theme/metrics';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export type MenuItem = {
  label: string;
  icon: IconName;
  /** On a disabled item, give the reason here. */
  description?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
};

type MenuSheetProps = { title: string; items: readonly MenuItem[]; onClose: () => void };

/** Pressing an item calls `onClose`, then the item's `onPress`. */
export function MenuSheet({ title, items, onClose }: MenuSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.items}>
        {items.map((item) => (
          <ListRow
            key={item.label}
            title={item.label}
            accessibilityLabel={item.label}
            subtitle={item.description}
            icon={item.icon}
            color={item.isDestructive ? 'danger' : undefined}
            isDisabled={item.isDisabled}
            onPress={() => {
              onClose();
              item.onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ items: { marginHorizontal: -SPACE.lg } });
