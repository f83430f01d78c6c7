import chunk from 'lodash/chunk';
import { Fragment, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { MISSING_VALUE } from '@/locales/formatText';
import type { ColorName } from '@/theme/colors';
import { SPACE } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';
import { AppText } from './AppText';
import { Figure } from './Figure';
import { RowGroup } from './RowGroup';

type StripFigure = {
  label: string;
  value: string | null;
  unit?: string;
  /** A second line under the label. */
  note?: string;
  color?: ColorName;
  onPress?: () => void;
};

/** Below this window width, four figures form two rows. */
const MIN_WIDTH_FOR_FOUR_COLUMNS = 380;
/** A longer value is set smaller. */
const MAX_MEDIUM_VALUE_LENGTH = 6;

/** Two to four key figures side by side. */
export function FigureStrip({ figures }: { figures: readonly StripFigure[] }): ReactNode {
  const styles = useStyles();
  const { scaledWidth } = useScreenLayout();
  const isNarrow = scaledWidth < MIN_WIDTH_FOR_FOUR_COLUMNS;
  const hasLongValue = figures.some(({ value }) => (value?.length ?? 0) > MAX_MEDIUM_VALUE_LENGTH);
  const isWrapped = figures.length > 3 && (isNarrow || hasLongValue);
  const preset = hasLongValue && !isWrapped ? 'figure' : 'figureMedium';
  return (
    <RowGroup>
      {chunk(figures, isWrapped ? 2 : figures.length).map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map(({ label, value, unit, note, color, onPress }, columnIndex) => (
            <Fragment key={label}>
              {columnIndex > 0 && <View style={styles.separator} />}
              <Pressable
                role={onPress ? 'button' : undefined}
                aria-label={`${label}: ${value === null ? MISSING_VALUE : `${value} ${unit ?? ''}`.trim()}`}
                focusable={onPress !== undefined}
                onPress={onPress}
                style={({ pressed }) => [styles.cell, pressed && onPress && styles.pressed]}
              >
                <Figure
                  value={value}
                  unit={unit}
                  color={color}
                  preset={preset}
                  adjustsFontSizeToFit
                />
                <AppText preset="micro" color="textMuted" align="center">
                  {note ? `${label}\n${note}` : label}
                </AppText>
              </Pressable>
            </Fragment>
          ))}
        </View>
      ))}
    </RowGroup>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row' },
  cell: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 10, paddingHorizontal: 2 },
  pressed: { backgroundColor: colors.fill },
  separator: { width: 1, marginVertical: SPACE.md, backgroundColor: colors.divider },
}));
