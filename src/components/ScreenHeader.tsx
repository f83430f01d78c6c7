import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useContainerWidth } from '@/hooks/useContainerWidth';
import { useTranslation } from '@/hooks/useTranslation';
import { SIZE, SPACE } from '@/theme/metrics';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const BACK_BUTTONS = {
  back: { icon: 'chevron-left', labelKey: 'common.back' },
  close: { icon: 'x', labelKey: 'common.close' },
  minimize: { icon: 'chevron-down', labelKey: 'common.minimize' },
} as const;

export type ScreenHeaderProps = {
  title: string;
  /** True if `title` is a name that the user typed. Other titles are set in capitals. */
  isTitleUserText?: boolean;
  backButton?: keyof typeof BACK_BUTTONS | 'none';
  /** `IconButton`s or a plain `Button`. */
  actions?: ReactNode;
};

export function ScreenHeader({
  title,
  isTitleUserText,
  backButton = 'back',
  actions,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width: actionsWidth, onLayout } = useContainerWidth();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {backButton !== 'none' && (
          <IconButton
            label={t(BACK_BUTTONS[backButton].labelKey)}
            icon={BACK_BUTTONS[backButton].icon}
            iconSize={24}
            onPress={() => navigation.goBack()}
          />
        )}
      </View>
      <View style={[styles.spacer, { width: Math.max(0, actionsWidth - SIZE.touchTarget) }]} />
      <AppText
        role="heading"
        preset="header"
        align="center"
        numberOfLines={1}
        style={[styles.title, !isTitleUserText && styles.capitals]}
      >
        {title}
      </AppText>
      <View style={styles.side} onLayout={onLayout}>
        {actions}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: SPACE.xs,
  },
  side: { flexDirection: 'row', alignItems: 'center', minWidth: SIZE.touchTarget },
  // Centres a short title between unequal sides, and collapses before a long title is truncated.
  spacer: { flexShrink: 100_000 },
  title: { flexGrow: 1, flexShrink: 1 },
  capitals: { textTransform: 'uppercase' },
});
