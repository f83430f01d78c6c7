import findLast from 'lodash/findLast';
import { useEffect, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type LayoutRectangle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';
import { removeSheet, useSheetStack, type SheetEntry } from './sheetStack';

const OPEN_DURATION_MS = 220;
const CLOSE_DURATION_MS = 160;

type SheetModalProps = { entry: SheetEntry; isActive: boolean; hostLayout?: LayoutRectangle };

function SheetModal({ entry, isActive, hostLayout }: SheetModalProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <View aria-hidden={!isActive} style={[styles.layer, !entry.isOpen && styles.closing]}>
      <Modal
        // A native modal would take the volume keys from the Android activity.
        coverScreen={false}
        isVisible={entry.isOpen}
        // The default, the window's size, can exclude Android's system bars.
        deviceWidth={hostLayout?.width}
        deviceHeight={hostLayout?.height}
        customBackdrop={
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={entry.onDismiss}
            style={[styles.fill, { backgroundColor: colors.backdrop }]}
          />
        }
        backdropOpacity={0.55}
        animationIn={isMotionReduced ? 'fadeIn' : 'slideInUp'}
        animationOut={isMotionReduced ? 'fadeOut' : 'slideOutDown'}
        animationInTiming={OPEN_DURATION_MS}
        animationOutTiming={CLOSE_DURATION_MS}
        backdropTransitionInTiming={OPEN_DURATION_MS}
        backdropTransitionOutTiming={CLOSE_DURATION_MS}
        onBackButtonPress={entry.onDismiss}
        onModalHide={() => removeSheet(entry.id)}
        style={styles.modal}
      >
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          pointerEvents="box-none"
          style={styles.fill}
        >
          <View style={[styles.area, { marginTop: insets.top + SPACE.sm }]}>{entry.content}</View>
        </KeyboardAvoidingView>
      </Modal>
    </View>
  );
}

/** Draws all sheets over `children`, which screen readers skip while one is open. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const entries = useSheetStack((state) => state.entries);
  const [hostLayout, setHostLayout] = useState<LayoutRectangle>();
  const activeEntry = findLast(entries, (entry) => entry.isOpen);

  useEffect(() => () => useSheetStack.setState({ entries: [] }), []);

  return (
    <View style={styles.host} onLayout={(event) => setHostLayout(event.nativeEvent.layout)}>
      <View aria-hidden={activeEntry !== undefined} collapsable={false} style={styles.host}>
        {children}
      </View>
      {entries.map((entry) => (
        <SheetModal
          key={entry.id}
          entry={entry}
          isActive={entry === activeEntry}
          hostLayout={hostLayout}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  host: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  layer: StyleSheet.absoluteFill,
  closing: { pointerEvents: 'none' },
  modal: { margin: 0 },
  area: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
});
