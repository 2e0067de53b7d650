import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

export const DIAL_LABEL = 'Point on the unit circle';
const TOUCH_RADIUS = 100;

function getTouch(degrees) {
  const center = screen.getByLabelText(DIAL_LABEL).findByType('RNSVGSvgView').props.width / 2;
  const radians = (degrees * Math.PI) / 180;
  return {
    x: center + TOUCH_RADIUS * Math.cos(radians),
    y: center - TOUCH_RADIUS * Math.sin(radians),
  };
}

const firePan = (events) =>
  act(async () => fireGestureHandler(getByGestureTestId('angle-dial'), events));

/** Drags a finger round the unit circle through `angles`, in degrees, and lifts it. */
export function dragThroughAngles(angles) {
  const touches = angles.map(getTouch);
  return firePan([
    { ...touches[0], state: State.BEGAN },
    ...touches.map((touch) => ({ ...touch, state: State.ACTIVE })),
    { ...touches.at(-1), state: State.END },
  ]);
}

/** A finger that never moves fails the pan. */
export function tapAngle(degrees) {
  const touch = getTouch(degrees);
  return firePan([
    { ...touch, state: State.BEGAN },
    { ...touch, state: State.FAILED },
  ]);
}

export function performAction(label, actionName) {
  fireEvent(screen.getByRole('adjustable', { name: label }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}
