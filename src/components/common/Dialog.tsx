import type { ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { DismissalProps } from './hooks/useModalDismissal';
import { Text } from './Text';

interface DialogProps extends DismissalProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Buttons, the main one first. They stay visible when the content scrolls. */
  actions: ReactNode;
}

/** Open while it is mounted. The Android back button calls `onClose`. */
export function Dialog({ title, onClose, children, actions, ...dismissalProps }: DialogProps): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      {...dismissalProps}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View
          className="flex-1 justify-center bg-scrim px-5"
          style={{ paddingTop: top, paddingBottom: bottom }}
        >
          <View className="my-3 shrink gap-4 rounded-3xl bg-white p-5" onAccessibilityEscape={onClose}>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              className="grow-0"
              contentContainerClassName="gap-2"
            >
              <Text role="heading" variant="title">
                {title}
              </Text>
              {children}
            </ScrollView>
            <View className="gap-2">{actions}</View>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
