import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import {
  cancelAnimation,
  Easing,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withSequence,
  withSpring,
  withTiming,
  type DerivedValue,
  type SharedValue,
} from "react-native-reanimated";

import {
  computeRigFrame,
  ENTRY_GESTURES,
  POSE_DEFINITIONS,
  selectVariantIndex,
  type MascotGesture,
  type MascotPose,
  type RigFrame,
} from "@/domain/mascot";

const IDLE_LOOP_MS = 3600;
const MIN_BLINK_INTERVAL_MS = 3000;
const MAX_BLINK_INTERVAL_MS = 6000;
const POSE_SPRING = { mass: 1, stiffness: 220, damping: 19 };
const EAR_SPRING = { mass: 1, stiffness: 80, damping: 8 };

/** Shared by all instances, so that consecutive answers differ even if the mascot remounts. */
let previousGestureIndex: number | undefined;

type MascotAnimation = {
  frame: DerivedValue<RigFrame>;
  playGesture: (candidates: MascotGesture[]) => void;
};

function useIdlePhase(isEnabled: boolean): SharedValue<number> {
  const phase = useSharedValue(0);
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    phase.set(0);
    phase.set(withRepeat(withTiming(1, { duration: IDLE_LOOP_MS, easing: Easing.linear }), -1));
    return () => cancelAnimation(phase);
  }, [isEnabled, phase]);
  return phase;
}

function useBlink(isEnabled: boolean): SharedValue<number> {
  const blink = useSharedValue(0);
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    let timer: ReturnType<typeof setTimeout>;
    function scheduleBlink(): void {
      const delayMs =
        MIN_BLINK_INTERVAL_MS + Math.random() * (MAX_BLINK_INTERVAL_MS - MIN_BLINK_INTERVAL_MS);
      timer = setTimeout(() => {
        blink.set(withSequence(withTiming(1, { duration: 70 }), withTiming(0, { duration: 110 })));
        scheduleBlink();
      }, delayMs);
    }
    scheduleBlink();
    return () => clearTimeout(timer);
  }, [isEnabled, blink]);
  return blink;
}

/** Drives the rig on the UI thread. Reduced motion stops it, and an unfocused screen stops its loops. */
export function useMascotAnimation(pose: MascotPose, hasOpenEyes: boolean): MascotAnimation {
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const isAnimated = isFocused && !isMotionReduced;
  const target = POSE_DEFINITIONS[pose].parameters;

  const parameters = useSharedValue(target);
  const delayedHeadAngle = useSharedValue(target.headAngle);
  const gesture = useSharedValue<MascotGesture | null>(null);
  const gestureProgress = useSharedValue(0);
  const idlePhase = useIdlePhase(isAnimated);
  const blink = useBlink(isAnimated && hasOpenEyes);

  // Inside a memoised component, React 19.2 keeps the first closure that useEffectEvent receives,
  // so this function must not read a value that changes, such as `isFocused`.
  function playGesture(candidates: MascotGesture[]): void {
    if (isMotionReduced) {
      return;
    }
    previousGestureIndex = selectVariantIndex(candidates.length, previousGestureIndex, Math.random);
    const selected = candidates[previousGestureIndex];
    gesture.set(selected);
    gestureProgress.set(0);
    gestureProgress.set(withTiming(1, { duration: selected.durationMs, easing: Easing.linear }));
  }

  useEffect(() => {
    parameters.set(isAnimated ? withSpring(target, POSE_SPRING) : target);
    delayedHeadAngle.set(isAnimated ? withSpring(target.headAngle, EAR_SPRING) : target.headAngle);
  }, [target, isAnimated, parameters, delayedHeadAngle]);

  const playEntryGesture = useEffectEvent(playGesture);
  useEffect(() => {
    const candidates = ENTRY_GESTURES[pose];
    if (candidates) {
      playEntryGesture(candidates);
    }
  }, [pose]);

  const frame = useDerivedValue(() =>
    computeRigFrame({
      pose: parameters.get(),
      delayedHeadAngle: delayedHeadAngle.get(),
      idlePhase: idlePhase.get(),
      blink: blink.get(),
      gesture: gesture.get(),
      gestureProgress: gestureProgress.get(),
    })
  );

  return { frame, playGesture };
}
