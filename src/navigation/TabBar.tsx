import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from '../components/common/Icon';
import { Text } from '../components/common/Text';
import type { TabParamList } from './routeTypes';

type TabName = keyof TabParamList;

const tabIcons: Record<TabName, IconName> = {
  Home: 'home-outline',
  Reports: 'chart-box-outline',
  Sync: 'sync',
  Profile: 'account-outline',
};

function Tab({
  name,
  isSelected,
  onPress,
}: {
  name: TabName;
  isSelected: boolean;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const color = isSelected ? 'white' : 'tab-bar-text';
  const discClasses = isSelected
    ? '-top-4 bg-accent-light border-tab-bar-background'
    : 'top-0 border-transparent';
  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      className="flex-1 items-center pb-2 pt-10 active:opacity-70"
    >
      <View
        className={`absolute h-[54px] w-[54px] items-center justify-center rounded-full border-[5px] ${discClasses}`}
      >
        <Icon name={tabIcons[name]} size={26} color={color} />
      </View>
      <Text variant="caption" color={color} numberOfLines={1}>
        {t(`tabs.${name}`)}
      </Text>
    </Pressable>
  );
}

interface TabBarProps extends BottomTabBarProps {
  hiddenTabs: readonly TabName[];
}

export function TabBar({ state, navigation, insets, hiddenTabs }: TabBarProps): ReactNode {
  const visibleRoutes = state.routes.filter((route) => !hiddenTabs.includes(route.name as TabName));
  return (
    <View
      role="tablist"
      className="flex-row rounded-t-3xl bg-tab-bar-background px-2"
      style={{ paddingBottom: insets.bottom }}
    >
      {visibleRoutes.map((route) => (
        <Tab
          key={route.key}
          name={route.name as TabName}
          isSelected={route === state.routes[state.index]}
          onPress={() => navigation.navigate(route.name, route.params)}
        />
      ))}
    </View>
  );
}
