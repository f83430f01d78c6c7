import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type EmptyStateProps = {
  title: string;
  message: string;
  icon?: IconName;
  /** A drawing in place of `icon`, for a state that fills a whole tab. */
  illustration?: ReactNode;
  /** The buttons that lead on. */
  children?: ReactNode;
};

export function EmptyState({
  title,
  message,
  icon,
  illustration,
  children,
}: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {illustration}
      {icon && (
        <View style={styles.disc}>
          <Icon name={icon} size={28} color="textSecondary" />
        </View>
      )}
      <AppText role="heading" preset={illustration ? 'featured' : 'title'} align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    padding: SPACE.lg,
  },
  disc: {
    width: 72,
    height: 72,
    marginBottom: SPACE.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.fill,
  },
  actions: { alignSelf: 'stretch', gap: SPACE.md, marginTop: SPACE.md },
}));
