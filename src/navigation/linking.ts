import type { LinkingOptions } from '@react-navigation/native';

import { routes } from './routes';
import type { MainParamList } from './routeTypes';

export const linking: LinkingOptions<MainParamList> = {
  prefixes: ['kothar://'],
  // The development client starts the app with a link of its own.
  filter: (url) => !url.includes('expo-development-client'),
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Home: '', Reports: 'reports', Sync: 'sync', Profile: 'profile' } },
      ...Object.fromEntries(Object.entries(routes).map(([name, route]) => [name, route.path])),
    },
  },
};
