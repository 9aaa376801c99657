import type { ReactNode } from 'react';
import { Modal } from 'react-native';

/** Covers the page while it is mounted. The Android back button calls `onClose`. */
export function FullScreenModal({
  onClose,
  children,
}: {
  onClose: () => void;
  children: ReactNode;
}): ReactNode {
  return (
    <Modal animationType="slide" statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
