import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { shadows } from '../../theme';
import { Button, type ButtonProps } from './Button';
import { ScreenFrame, type ScreenFrameProps, useBottomInset } from './ScreenFrame';

interface ListScreenProps extends ScreenFrameProps {
  /** Search and filters, which stay above the list. */
  toolbar?: ReactNode;
  floatingAction?: ButtonProps;
  /** Stays below the list. */
  footer?: ReactNode;
}

/** A page whose child is a list that scrolls by itself and ends above the keyboard. */
export function ListScreen({
  toolbar,
  floatingAction,
  footer,
  children,
  ...frameProps
}: ListScreenProps): ReactNode {
  const bottomInset = useBottomInset();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} style={{ flex: 1 }}>
      <ScreenFrame {...frameProps}>
        {toolbar ? <View className="gap-1 px-5 pb-1 pt-1">{toolbar}</View> : null}
        <View className="flex-1" style={{ marginBottom: bottomInset }}>
          {children}
          {footer ? (
            <View className="gap-2 rounded-t-3xl bg-white px-5 py-3" style={shadows.footer}>
              {footer}
            </View>
          ) : null}
          {floatingAction && (
            <View
              className="absolute bottom-5 right-5 max-w-[88%] rounded-full bg-white"
              style={shadows.floating}
            >
              <Button icon="plus" {...floatingAction} />
            </View>
          )}
        </View>
      </ScreenFrame>
    </KeyboardAvoidingView>
  );
}
