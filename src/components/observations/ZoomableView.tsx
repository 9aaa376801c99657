import { type ReactNode, useState } from 'react';
import { type LayoutRectangle, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** Pinch or double-tap to zoom, and drag to pan. */
export function ZoomableView({ children }: { children: ReactNode }): ReactNode {
  const [{ width, height }, setSize] = useState<Pick<LayoutRectangle, 'width' | 'height'>>({
    width: 0,
    height: 0,
  });
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  /** Keeps the zoomed content from leaving a gap at an edge of length `extent`. */
  function limitOffset(value: number, extent: number): number {
    'worklet';
    const limit = (extent * (scale.get() - 1)) / 2;
    return clamp(value, -limit, limit);
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange((event) => scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE))),
    Gesture.Pan().onChange((event) =>
      offset.set({
        x: limitOffset(offset.get().x + event.changeX, width),
        y: limitOffset(offset.get().y + event.changeY, height),
      }),
    ),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE))),
  );
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: limitOffset(offset.get().x, width) },
      { translateY: limitOffset(offset.get().y, height) },
      { scale: scale.get() },
    ],
  }));

  // On Android a modal is outside the app's gesture root, so it needs one of its own.
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          className="flex-1 overflow-hidden"
          onLayout={(event) => setSize(event.nativeEvent.layout)}
        >
          <Animated.View style={[{ flex: 1 }, animatedStyle]}>{children}</Animated.View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
