import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { shadows } from '../../theme';
import { Banner } from './Banner';

type ToastTone = 'success' | 'danger';
const DURATIONS_MS: Record<ToastTone, number> = { success: 2000, danger: 6000 };

export function showToast(tone: ToastTone, message: string): void {
  Toast.show({ type: tone, text1: message, visibilityTime: DURATIONS_MS[tone] });
}

function renderToast(tone: ToastTone, message: string | undefined): ReactNode {
  // The width leaves the header's buttons uncovered.
  return (
    <View className={`rounded-2xl ${tone === 'success' ? 'w-[58%]' : 'w-[90%]'}`} style={shadows.floating}>
      <Banner tone={tone} message={message} />
    </View>
  );
}

const config: ToastConfig = {
  success: ({ text1 }) => renderToast('success', text1),
  danger: ({ text1 }) => renderToast('danger', text1),
};

export function ToastHost(): ReactNode {
  const { top } = useSafeAreaInsets();
  return <Toast config={config} topOffset={top + 8} />;
}
