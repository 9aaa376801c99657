import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { shadows } from '../../theme';
import { Banner } from './Banner';

type ToastTone = 'success' | 'danger';
const DURATIONS_MS: Record<ToastTone, number> = { success: 2000, danger: 6000 };

/** Each mounted host's setter of whether it is the topmost one, in the order of mounting. */
let hostSetters: ((isTopmost: boolean) => void)[] = [];
let visibleToast: { tone: ToastTone; message: string } | undefined;

export function showToast(tone: ToastTone, message: string): void {
  visibleToast = { tone, message };
  Toast.show({ type: tone, text1: message, visibilityTime: DURATIONS_MS[tone] });
}

function renderToast(tone: ToastTone, { text1: message, isVisible }: ToastConfigParams<unknown>): ReactNode {
  // The width leaves the header's buttons uncovered. A hidden toast stays mounted, above the screen's edge.
  return (
    <View
      aria-hidden={!isVisible}
      className={`rounded-2xl ${tone === 'success' ? 'w-[58%]' : 'w-[90%]'}`}
      style={shadows.floating}
    >
      <Banner tone={tone} message={message} />
    </View>
  );
}

const config: ToastConfig = {
  success: (params) => renderToast('success', params),
  danger: (params) => renderToast('danger', params),
};

function updateHosts(nextSetters: typeof hostSetters): void {
  hostSetters = nextSetters;
  hostSetters.forEach((setIsTopmost) => setIsTopmost(setIsTopmost === hostSetters.at(-1)));
  if (hostSetters.length === 0) visibleToast = undefined;
}

function TopmostToast(): ReactNode {
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    if (visibleToast) showToast(visibleToast.tone, visibleToast.message);
  }, []);
  return <Toast config={config} topOffset={top + 8} onHide={() => (visibleToast = undefined)} />;
}

/**
 * Each native window needs a host. The library sends a toast to whichever instance rendered last, so only the
 * topmost host mounts one, and it takes over the visible toast when a modal opens or closes.
 */
export function ToastHost(): ReactNode {
  const [isTopmost, setIsTopmost] = useState(false);
  useEffect(() => {
    updateHosts([...hostSetters, setIsTopmost]);
    return () => updateHosts(hostSetters.filter((setter) => setter !== setIsTopmost));
  }, []);
  return isTopmost && <TopmostToast />;
}
