import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '@/hooks/useTranslation';
import { RADIUS, SIZE, SPACE } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';
import { AppText } from './AppText';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { useToastClearance } from './toast';

export type SheetPanelProps = {
  title: string;
  onClose: () => void;
  /** 'scroll' pads its children, spaces them and scrolls them. 'fixed' is for a virtualised list. */
  layout?: 'scroll' | 'fixed';
  /** Stays visible under the content, and above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
};

export function SheetPanel({
  title,
  onClose,
  layout = 'scroll',
  footer,
  children,
}: SheetPanelProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  useToastClearance(height);
  return (
    <View
      role="dialog"
      aria-label={title}
      onAccessibilityEscape={onClose}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={[styles.panel, { paddingBottom: insets.bottom + SPACE.xs }]}
    >
      <View style={styles.header}>
        <AppText role="heading" preset="title" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        <IconButton label={t('common.close')} icon="x" color="textSecondary" onPress={onClose} />
      </View>
      {layout === 'scroll' ? (
        <FormScrollView style={styles.body} contentContainerStyle={styles.content}>
          {children}
        </FormScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZE.maxContentWidth,
    alignSelf: 'center',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACE.md,
    paddingBottom: SPACE.xs,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.xs,
  },
  title: { flex: 1, minWidth: 0, marginVertical: SPACE.xs },
  body: { flexGrow: 0, flexShrink: 1 },
  content: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.md,
  },
}));
