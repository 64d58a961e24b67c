import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { COMPACT_FONT_SCALE_LIMIT, radius, shadows, sizes, spacing, useAppTheme } from '@/theme';

import { AppText } from '../AppText/AppText';
import { CountBadge } from '../CountBadge/CountBadge';
import { Icon, type IconName } from '../Icon/Icon';
import { Column, layoutStyles } from '../Layout/Layout';

type FilledIconName = { [Name in IconName]: `${Name}-outline` extends IconName ? Name : never }[IconName];

export interface Tab {
  /** The name of the route file. */
  name: string;
  label: string;
  icon: FilledIconName;
  count?: number;
}

export function TabBar({ tabs, state, navigation, insets }: BottomTabBarProps & { tabs: Tab[] }) {
  const { palette } = useAppTheme();
  const activeName = state.routes[state.index]?.name;

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom, backgroundColor: palette.card }]}>
      {tabs.map(({ name, label, icon, count }) => {
        const isActive = name === activeName;
        const tone = isActive ? 'primary' : 'neutral';
        return (
          <TouchableRipple
            key={name}
            borderless
            role="tab"
            aria-selected={isActive}
            aria-label={count ? `${label}, ${count}` : label}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Column gap="xxs" style={layoutStyles.centered}>
              <View>
                <Icon name={isActive ? icon : `${icon}-outline`} tone={tone} />
                <CountBadge count={count} style={styles.badge} />
              </View>
              <AppText
                variant={isActive ? 'captionStrong' : 'caption'}
                tone={tone}
                numberOfLines={1}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
              >
                {label}
              </AppText>
            </Column>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopStartRadius: radius.tabBar,
    borderTopEndRadius: radius.tabBar,
    boxShadow: shadows.bar,
  },
  tab: {
    flex: 1,
    minHeight: sizes.tabBar,
    paddingVertical: spacing.sm,
    justifyContent: 'center',
    borderRadius: radius.tabBar,
  },
  badge: { position: 'absolute', top: -spacing.sm, start: spacing.md },
});
