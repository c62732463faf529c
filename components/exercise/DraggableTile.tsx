import type { ReactNode } from "react";
import { type LayoutRectangle, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { Tile, type TileState } from "@/components/tile";

import type { Point } from "./tileLayout";

type DraggableTileProps = {
  text: string;
  accessibilityHint: string;
  state?: TileState;
  isDisabled: boolean;
  onPress: () => void;
  onDrop: (translation: Point) => void;
  onLayout: (layout: LayoutRectangle) => void;
};

const MIN_DRAG_DISTANCE = 6;
const RETURN_DURATION_MS = 120;

export function DraggableTile({
  text,
  accessibilityHint,
  state,
  isDisabled,
  onPress,
  onDrop,
  onLayout,
}: DraggableTileProps): ReactNode {
  const translation = useSharedValue({ x: 0, y: 0 });
  const wasDragged = useSharedValue(false);
  const dragStyle = useAnimatedStyle(() => {
    const { x, y } = translation.get();
    return {
      zIndex: x === 0 && y === 0 ? 0 : 1,
      transform: [{ translateX: x }, { translateY: y }],
    };
  });
  const pan = Gesture.Pan()
    .enabled(!isDisabled)
    .minDistance(MIN_DRAG_DISTANCE)
    .onBegin(() => wasDragged.set(false))
    .onStart(() => wasDragged.set(true))
    .onUpdate((event) => translation.set({ x: event.translationX, y: event.translationY }))
    .onEnd((_event, wasReleased) => {
      // A drag that the scroll view or a system gesture cancels also ends here.
      if (wasReleased) {
        scheduleOnRN(onDrop, translation.get());
      }
    })
    .onFinalize(() =>
      translation.set(withTiming({ x: 0, y: 0 }, { duration: RETURN_DURATION_MS }))
    );

  return (
    <Animated.View
      style={[{ maxWidth: "100%" }, dragStyle]}
      onLayout={(event) => onLayout(event.nativeEvent.layout)}
    >
      <GestureDetector gesture={pan}>
        <View collapsable={false}>
          <Tile
            label={text}
            accessibilityHint={accessibilityHint}
            state={state}
            disabled={isDisabled}
            onPress={() => !wasDragged.get() && onPress()}
          />
        </View>
      </GestureDetector>
    </Animated.View>
  );
}
