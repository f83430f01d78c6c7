import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ScalePressable } from '@/components/ScalePressable';
import { useTranslation } from '@/hooks/useTranslation';
import { RADIUS, SPACE } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';
import type { TabRoutes } from './routes';

const TABS = {
  Studies: { icon: 'clock', labelKey: 'common.tabs.studies' },
  Lines: { icon: 'git-commit', labelKey: 'common.tabs.lines' },
  Settings: { icon: 'sliders', labelKey: 'common.tabs.settings' },
} as const satisfies Record<keyof TabRoutes, object>;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  return (
    <View
      role="tablist"
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {state.routes.map((route, routeIndex) => {
        const { icon, labelKey } = TABS[route.name as keyof TabRoutes];
        const isSelected = routeIndex === state.index;
        const color = isSelected ? 'textPrimary' : 'textMuted';
        return (
          <ScalePressable
            key={route.key}
            role="tab"
            aria-label={t(labelKey)}
            aria-selected={isSelected}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(route.name);
            }}
            style={styles.tab}
          >
            <View style={[styles.icon, isSelected && styles.selectedIcon]}>
              <Icon name={icon} color={color} />
            </View>
            <AppText preset={isSelected ? 'microStrong' : 'micro'} color={color} numberOfLines={1}>
              {t(labelKey)}
            </AppText>
          </ScalePressable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.backgroundEnd,
  },
  tab: { flex: 1, maxWidth: 200, alignItems: 'center', gap: 3, paddingVertical: SPACE.sm },
  icon: {
    width: 52,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
  selectedIcon: { backgroundColor: colors.fill },
}));
