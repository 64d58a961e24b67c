/** A pan-and-pinch view of the bundled tiles. Everything is centred and then translated, which RTL does not mirror. */
import { Image } from 'expo-image';
import { useImperativeHandle, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useAppTheme } from '@/theme';

import { tileImages } from '../../../assets/map/tileImages';

import { CAMERA_MOVE_MS } from './mapData';
import { MapPin } from './MapPin';
import {
  BASE_TILE_RANGE,
  constrainCamera,
  getPlanePosition,
  getScale,
  getVisibleRange,
  listTiles,
  PLANE_SIZE,
  type PlaneCamera,
  type Size,
  type TileRange,
  zoomCamera,
} from './tileGeometry';
import type { CompoundMapProps, MapCamera, MapMarker } from './types';

/** A released drag continues as far as its velocity carries it in this time. */
const FLING_SECONDS = 0.12;

function convertCamera(camera: MapCamera): PlaneCamera {
  return { ...getPlanePosition(camera), scale: getScale(camera.zoom) };
}

function TileLayer({ range }: { range: TileRange }) {
  const images = tileImages[useAppTheme().dark ? 'dark' : 'light'];

  return listTiles(range).map(({ name, size, x, y }) => (
    <Image
      key={name}
      source={images[name]}
      accessibilityLabel=""
      allowDownscaling={false}
      style={[styles.centered, { width: size, height: size, transform: [{ translateX: x }, { translateY: y }] }]}
    />
  ));
}

function PositionedPin({ marker, camera }: { marker: MapMarker; camera: SharedValue<PlaneCamera> }) {
  const position = getPlanePosition(marker);
  const translation = useAnimatedStyle(() => {
    const { x, y, scale } = camera.get();
    return { transform: [{ translateX: (position.x - x) * scale }, { translateY: (position.y - y) * scale }] };
  });

  return (
    <Animated.View style={[styles.centered, translation]}>
      <MapPin marker={marker} />
    </Animated.View>
  );
}

export function TileMap({ handleRef, initialCamera, markers }: CompoundMapProps) {
  const camera = useSharedValue(convertCamera(initialCamera));
  const viewport = useSharedValue<Size>({ width: 0, height: 0 });
  const [visibleRange, setVisibleRange] = useState<TileRange>();

  const animateCamera = (target: PlaneCamera) => {
    'worklet';
    const timing = { duration: CAMERA_MOVE_MS, easing: Easing.out(Easing.cubic) };
    camera.set(withTiming({ ...constrainCamera(target, viewport.get()) }, timing));
  };
  const getDraggedCamera = (distanceX: number, distanceY: number) => {
    'worklet';
    const { x, y, scale } = camera.get();
    return constrainCamera({ x: x - distanceX / scale, y: y - distanceY / scale, scale }, viewport.get());
  };

  useImperativeHandle(handleRef, () => ({
    moveCamera: (target) => animateCamera(convertCamera(target)),
    changeZoom: (step) => animateCamera({ ...camera.get(), scale: camera.get().scale * 2 ** step }),
  }));
  useAnimatedReaction(
    () => getVisibleRange(camera.get(), viewport.get()),
    (range, earlierRange) => {
      if (range.join() !== earlierRange?.join()) scheduleOnRN(setVisibleRange, range);
    },
  );

  function resizeViewport({ width, height }: Size) {
    viewport.set({ width, height });
    camera.set(constrainCamera(camera.get(), { width, height }));
  }

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => camera.set(getDraggedCamera(changeX, changeY)))
    .onEnd(({ velocityX, velocityY }) =>
      animateCamera(getDraggedCamera(velocityX * FLING_SECONDS, velocityY * FLING_SECONDS)),
    );
  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) =>
    camera.set(zoomCamera(camera.get(), scaleChange, { x: focalX, y: focalY }, viewport.get())),
  );
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => animateCamera(zoomCamera(camera.get(), 2, { x, y }, viewport.get())));
  const planeTransform = useAnimatedStyle(() => {
    const { x, y, scale } = camera.get();
    return { transform: [{ scale }, { translateX: -x }, { translateY: -y }] };
  });

  return (
    <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pan, pinch), doubleTap)}>
      <View collapsable={false} onLayout={(event) => resizeViewport(event.nativeEvent.layout)} style={styles.viewport}>
        <Animated.View aria-hidden style={[styles.centered, styles.plane, planeTransform]}>
          {/* The coarse tiles fill the view while the detailed ones load. */}
          <TileLayer range={BASE_TILE_RANGE} />
          {visibleRange && <TileLayer range={visibleRange} />}
        </Animated.View>
        {markers.map((marker) => (
          <PositionedPin key={marker.id} marker={marker} camera={camera} />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  plane: { ...PLANE_SIZE, alignItems: 'center', justifyContent: 'center' },
  centered: { position: 'absolute', pointerEvents: 'none' },
});
