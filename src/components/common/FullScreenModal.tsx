import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Modal } from 'react-native';

import { ConfirmationProvider } from './ConfirmationProvider';
import type { DismissalProps } from './hooks/useModalDismissal';
import { ToastHost } from './ToastHost';

interface FullScreenModalProps extends DismissalProps {
  onClose: () => void;
  children: ReactNode;
}

/**
 * Covers the page and the tab bar while it is mounted. The Android back button calls `onClose`.
 * A modal is a separate native window, so dialogs and toasts show over it only when rendered inside it.
 */
export function FullScreenModal({ onClose, children, ...dismissalProps }: FullScreenModalProps): ReactNode {
  return (
    <Modal
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      {...dismissalProps}
    >
      <BottomTabBarHeightContext value={undefined}>
        <ConfirmationProvider>{children}</ConfirmationProvider>
      </BottomTabBarHeightContext>
      <ToastHost />
    </Modal>
  );
}
