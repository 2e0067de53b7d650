import { memo, useEffect } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import { Circle, Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';

import { useColors } from '@/theme/useColors';

import { CircleFrame, getCircleRadius } from './CircleFrame';
import {
  getAngleDegrees,
  getCirclePoint,
  getCosinePath,
  getRadiusPath,
  getSectorPath,
  getSinePath,
} from './circleGeometry';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Nearer to the centre than this, the smallest movement would swing the angle. */
const DEAD_ZONE_RADIUS = 16;

/** @param {(degrees: number, radius: number) => string} props.getPath a worklet */
function AnglePath({ angle, radius, getPath, ...props }) {
  const animatedProps = useAnimatedProps(() => ({ d: getPath(angle.get(), radius) }));
  return <AnimatedPath animatedProps={animatedProps} {...props} />;
}

function AnglePoint({ angle, radius, ...props }) {
  const animatedProps = useAnimatedProps(() => {
    const { x, y } = getCirclePoint(angle.get(), radius);
    return { cx: x, cy: y };
  });
  return <AnimatedCircle animatedProps={animatedProps} {...props} />;
}

/**
 * The circle whose point follows the finger on the UI thread.
 * @param {number} props.degrees the settled angle
 * @param {(fromDegrees: number, toDegrees: number) => void} props.onMove
 * @param {(degrees: number) => void} props.onSettle called when the finger lifts
 */
export const AngleDial = memo(function AngleDial({ size, degrees, onMove, onSettle }) {
  const colors = useColors();
  const angle = useSharedValue(degrees);
  const isDragging = useSharedValue(false);
  const shapeProps = { angle, radius: getCircleRadius(size) };

  useEffect(() => {
    angle.set(degrees);
  }, [angle, degrees]);

  const followTouch = (event) => {
    'worklet';
    const x = event.x - size / 2;
    const y = event.y - size / 2;
    if (Math.hypot(x, y) < DEAD_ZONE_RADIUS) return;
    isDragging.set(true);
    const fromDegrees = angle.get();
    const toDegrees = getAngleDegrees(x, y);
    if (toDegrees === fromDegrees) return;
    angle.set(toDegrees);
    scheduleOnRN(onMove, fromDegrees, toDegrees);
  };

  const settleAngle = () => {
    'worklet';
    if (!isDragging.get()) return;
    isDragging.set(false);
    scheduleOnRN(onSettle, angle.get());
  };

  // With no minimum distance the pan activates before a scroll view can. A tap may never activate
  // it, but always begins and finalises it.
  const pan = Gesture.Pan()
    .withTestId('angle-dial')
    .minDistance(0)
    .maxPointers(1)
    .onBegin(followTouch)
    .onUpdate(followTouch)
    .onFinalize(settleAngle);

  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false}>
        <CircleFrame size={size}>
          <AnglePath
            {...shapeProps}
            getPath={getSectorPath}
            fill={colors.primaryTint}
            stroke={colors.primary}
            strokeWidth={2}
          />
          <AnglePath
            {...shapeProps}
            getPath={getRadiusPath}
            stroke={colors.primary}
            strokeWidth={3}
          />
          <AnglePath {...shapeProps} getPath={getCosinePath} stroke={colors.info} strokeWidth={4} />
          <AnglePath
            {...shapeProps}
            getPath={getSinePath}
            stroke={colors.success}
            strokeWidth={4}
          />
          <AnglePoint {...shapeProps} r={24} fill={colors.primary} fillOpacity={0.16} />
          <AnglePoint
            {...shapeProps}
            r={13}
            fill={colors.primary}
            stroke={colors.cardBackground}
            strokeWidth={3}
          />
        </CircleFrame>
      </View>
    </GestureDetector>
  );
});
