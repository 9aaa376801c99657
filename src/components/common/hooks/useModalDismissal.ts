import { useState } from 'react';
import { type ModalProps, Platform } from 'react-native';

export type DismissalProps = Pick<ModalProps, 'visible' | 'onDismiss'>;

interface ModalDismissal {
  dismissalProps: DismissalProps;
  /** Calls `onDismissed`, which must unmount the modal, once another modal may open or close. */
  dismissModal: (onDismissed: () => void) => void;
}

/** While iOS dismisses one modal, it ignores a request to dismiss the modal beneath, which then stays on screen. */
export function useModalDismissal(): ModalDismissal {
  const [pending, setPending] = useState<{ onDismissed: () => void } | null>(null);

  function dismissModal(onDismissed: () => void): void {
    if (Platform.OS === 'ios') setPending({ onDismissed });
    else onDismissed();
  }

  function completeDismissal(): void {
    setPending(null);
    pending?.onDismissed();
  }

  return { dismissalProps: { visible: pending === null, onDismiss: completeDismissal }, dismissModal };
}
