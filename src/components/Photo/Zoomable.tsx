import type { PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { layoutStyles } from '../Layout/Layout';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 60;

/** Pinch or double-tap to zoom, and drag to move. While it is not zoomed, a horizontal drag is a swipe. */
export function Zoomable({ onSwipe, children }: PropsWithChildren<{ onSwipe(isLeftward: boolean): void }>) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const settleAtScale = (newScale: number) => {
    'worklet';
    const overflow = (newScale - 1) / 2;
    scale.set(withTiming(newScale));
    offsetX.set(withTiming(clamp(offsetX.get(), -overflow * width, overflow * width)));
    offsetY.set(withTiming(clamp(offsetY.get(), -overflow * height, overflow * height)));
  };

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)))
    .onEnd(() => settleAtScale(scale.get()));
  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(offsetX.get() + changeX);
      if (scale.get() > 1) offsetY.set(offsetY.get() + changeY);
    })
    .onEnd(({ translationX }) => {
      if (scale.get() === 1 && Math.abs(translationX) > SWIPE_DISTANCE) scheduleOnRN(onSwipe, translationX < 0);
      settleAtScale(scale.get());
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => settleAtScale(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
  const transform = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }, { scale: scale.get() }],
  }));

  return (
    <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pinch, pan), doubleTap)}>
      <View collapsable={false} style={layoutStyles.flexible}>
        <Animated.View style={[layoutStyles.flexible, transform]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
