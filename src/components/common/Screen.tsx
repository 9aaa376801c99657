import { type ReactElement, type ReactNode, useState } from 'react';
import { type RefreshControlProps, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { shadows } from '../../theme';
import { ScreenFrame, type ScreenFrameProps, useBottomInset } from './ScreenFrame';

/** Room under the focused field for its error text. */
const FIELD_CLEARANCE = 44;

interface ScreenProps extends ScreenFrameProps {
  /** Stays at the bottom of the page, and above the keyboard. */
  footer?: ReactNode;
  refreshControl?: ReactElement<RefreshControlProps>;
}

/** A scrolling page that keeps the focused field and the footer above the keyboard. */
export function Screen({ footer, refreshControl, children, ...frameProps }: ScreenProps): ReactNode {
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <ScreenFrame {...frameProps}>
      <KeyboardAwareScrollView
        bottomOffset={(footer ? footerHeight - bottomInset : 0) + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        style={{ flex: 1 }}
        contentContainerStyle={{ flexGrow: 1, paddingBottom: footer ? 0 : bottomInset }}
      >
        <View className="grow gap-3 px-5 pb-6 pt-1">{children}</View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            className="rounded-t-3xl bg-white"
            style={[shadows.footer, { paddingBottom: bottomInset }]}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            <View className="gap-2 px-5 py-3">{footer}</View>
          </View>
        </KeyboardStickyView>
      ) : null}
    </ScreenFrame>
  );
}
