import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useTranslation } from '@/hooks/useTranslation';
import { createStylesHook } from '@/theme/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';

type SwipeToDeleteProps = {
  /** Names the delete button for screen readers, such as "Delete cycle 2". */
  label: string;
  isEnabled?: boolean;
  /** Limits the start of the swipe to this many points at the right edge. */
  startAreaWidth?: number;
  onDelete: () => void;
  children: ReactNode;
};

/** A swipe to the left reveals a delete button. The row also needs a visible way to delete. */
export function SwipeToDelete({
  label,
  isEnabled = true,
  startAreaWidth,
  onDelete,
  children,
}: SwipeToDeleteProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Swipeable
      enabled={isEnabled}
      hitSlop={startAreaWidth === undefined ? undefined : { right: 0, width: startAreaWidth }}
      overshootRight={false}
      renderRightActions={(_progress, _translation, swipeable) => (
        <Pressable
          role="button"
          aria-label={label}
          aria-hidden={!isEnabled}
          onPress={() => {
            swipeable.close();
            onDelete();
          }}
          style={({ pressed }) => [styles.action, pressed && styles.pressed]}
        >
          <Icon name="trash-2" size={18} color="textInverse" />
          <AppText preset="microStrong" color="textInverse">
            {t('common.delete')}
          </AppText>
        </Pressable>
      )}
    >
      <View style={styles.content}>{children}</View>
    </Swipeable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  action: {
    width: 80,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.danger,
  },
  pressed: { opacity: 0.75 },
  content: { backgroundColor: colors.surface },
}));
