// A finger on the glass. The testing library's own `press` holds for 130 ms, gives every touch one place
// and the real time, which the app takes for a double tap, and does not know what lies over a control.
import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

// The touches' own clock, so that a test's speed plays no part.
let clock = 0;

const ancestorsOf = ({ parent }) => (parent ? [parent, ...ancestorsOf(parent)] : []);

const pointerEventsOf = ({ props }) => StyleSheet.flatten(props.style)?.pointerEvents ?? props.pointerEvents;

/** What comes later in the tree is drawn on top. */
function isBehindDialog(control) {
  const layers = screen.container.queryAll((node) => node === control || node.props.role === 'dialog');
  return layers.slice(layers.indexOf(control) + 1).some((layer) => !isHiddenFromAccessibility(layer));
}

function obstacleTo(control) {
  if (isHiddenFromAccessibility(control)) return 'it is hidden';
  if (isBehindDialog(control)) return 'it is behind a dialog or sheet';
  const isUntouchable =
    ['none', 'box-none'].includes(pointerEventsOf(control)) ||
    ancestorsOf(control).some((view) => ['none', 'box-only'].includes(pointerEventsOf(view)));
  return isUntouchable ? 'pointerEvents keeps touches from it' : null;
}

/** Views are asked from the outside in whether they capture a touch, then from the inside out. */
function responderTo(event) {
  const views = [event.target, ...ancestorsOf(event.target)];
  return (
    views.findLast(({ props }) => props.onStartShouldSetResponderCapture?.(event)) ??
    views.find(({ props }) => props.onStartShouldSetResponder?.(event))
  );
}

const touchOn = (target, pageY) => ({
  target,
  currentTarget: { measure() {} },
  nativeEvent: { timestamp: clock, pageX: 200, pageY, touches: [], changedTouches: [] },
  persist() {},
});

/** Why a finger could not press this control now, or null if it could. */
export const whyOutOfReach = (control) =>
  obstacleTo(control) ?? (responderTo(touchOn(control)) === control ? null : 'it does not take the touch');

/** Comes down and lifts at once, `afterMs` after the last touch. The caller wraps it in `act`. */
export function touch(control, { afterMs = 1000, pageY = 400 } = {}) {
  clock += afterMs;
  const event = touchOn(control, pageY);
  control.props.onResponderGrant(event);
  control.props.onResponderRelease(event);
}
