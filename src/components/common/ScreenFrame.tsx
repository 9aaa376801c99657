import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import { type ReactNode, use } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Header, type HeaderProps } from './Header';

export interface ScreenFrameProps extends Partial<HeaderProps> {
  children: ReactNode;
}

function useIsInTabs(): boolean {
  return use(BottomTabBarHeightContext) !== undefined;
}

/** The height of the system's bottom bar under this screen. In a tab, the tab bar already clears it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useIsInTabs() ? 0 : bottom;
}

/** A page below the status bar. With a `title` it has a header, which outside the tabs has a back button. */
export function ScreenFrame({ title, onBack, action, children }: ScreenFrameProps): ReactNode {
  const navigation = use(NavigationContext);
  const { top } = useSafeAreaInsets();
  const defaultOnBack = useIsInTabs() ? undefined : navigation?.goBack;
  return (
    <View className="flex-1 bg-white" style={{ paddingTop: top }}>
      {title !== undefined && <Header title={title} onBack={onBack ?? defaultOnBack} action={action} />}
      {children}
    </View>
  );
}
