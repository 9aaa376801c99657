import { useNavigation, usePreventRemove } from '@react-navigation/native';

/** Calls `onBack` instead of closing the screen on the back button and the back gesture. */
export function useBackHandler(onBack: () => void, isEnabled = true): void {
  const navigation = useNavigation();
  usePreventRemove(isEnabled, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') onBack();
    else navigation.dispatch(action);
  });
}
