import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

interface ZoomableImageProps {
  uri: string;
  label: string;
  onError(): void;
}

/** Fills its parent. Pinch or double-tap to zoom, and drag to pan. */
export function ZoomableImage({ uri, label, onError }: ZoomableImageProps): ReactNode {
  const frameSize = useSharedValue({ width: 0, height: 0 });
  const viewport = useSharedValue({ scale: 1, x: 0, y: 0 });

  const updateViewport = (scaleFactor: number, deltaX: number, deltaY: number): void => {
    'worklet';
    const previous = viewport.get();
    const scale = clamp(previous.scale * scaleFactor, 1, MAX_SCALE);
    const ratio = scale / previous.scale;
    const maxX = (frameSize.get().width * (scale - 1)) / 2;
    const maxY = (frameSize.get().height * (scale - 1)) / 2;
    viewport.set({
      scale,
      x: clamp(previous.x * ratio + deltaX, -maxX, maxX),
      y: clamp(previous.y * ratio + deltaY, -maxY, maxY),
    });
  };

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => updateViewport(scaleChange, 0, 0)),
    Gesture.Pan().onChange(({ changeX, changeY }) => updateViewport(1, changeX, changeY)),
    Gesture.Tap()
      .numberOfTaps(2)
      .onStart(() =>
        updateViewport(viewport.get().scale > 1 ? 1 / MAX_SCALE : DOUBLE_TAP_SCALE, 0, 0),
      ),
  );
  const transformStyle = useAnimatedStyle(() => {
    const { scale, x, y } = viewport.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  }, [viewport]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={event => frameSize.set(event.nativeEvent.layout)}
        style={styles.frame}
      >
        <Animated.Image
          accessible
          aria-label={label}
          source={{ uri }}
          resizeMode="contain"
          onError={onError}
          style={[styles.image, transformStyle]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  image: { flex: 1 },
});
