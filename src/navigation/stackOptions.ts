import type { StackNavigationOptions } from '@react-navigation/stack';

import { colors } from '../theme';

/** Screens draw their own header. */
export const stackOptions: StackNavigationOptions = {
  headerShown: false,
  cardStyle: { flex: 1, backgroundColor: colors.white },
};
