import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/theme/metrics';
import { OptionRow } from './OptionRow';
import { Sheet } from './Sheet';

type OptionSheetProps<Value> = {
  title: string;
  options: readonly { value: Value; label: string; description?: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  onClose: () => void;
};

/** Picks one of a few values. Choosing one calls `onClose`, then `onChange`. */
export function OptionSheet<Value extends string | number>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title} style={styles.options}>
        {options.map((option) => (
          <OptionRow
            key={option.value}
            title={option.label}
            description={option.description}
            isSelected={option.value === value}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ options: { gap: SPACE.sm } });
