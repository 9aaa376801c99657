import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { shadows } from '../../theme';
import { FullScreenModal } from '../common/FullScreenModal';
import { useBottomInset } from '../common/ScreenFrame';

/** A full-screen page with a map. On Android, a modal is a separate window that needs its own gesture root. */
export function MapModal({ onClose, children }: { onClose: () => void; children: ReactNode }): ReactNode {
  return (
    <FullScreenModal onClose={onClose}>
      <GestureHandlerRootView style={{ flex: 1 }}>{children}</GestureHandlerRootView>
    </FullScreenModal>
  );
}

export function MapFooter({ children }: { children: ReactNode }): ReactNode {
  const bottomInset = useBottomInset();
  return (
    <View className="bg-white" style={[shadows.footer, { paddingBottom: bottomInset }]}>
      <View className="gap-1.5 px-5 py-3">{children}</View>
    </View>
  );
}
