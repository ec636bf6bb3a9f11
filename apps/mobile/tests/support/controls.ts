import { act, fireEvent, screen } from "expo-router/testing-library";
import { DeviceEventEmitter, StyleSheet } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { fireGestureHandler } from "react-native-gesture-handler/jest-utils";
import type { ReactTestInstance } from "react-test-renderer";

const CONTROL_ROLES = /^(button|checkbox|radio|switch|tab)$/;
/** gesture-handler's `TouchEventType.TOUCHES_DOWN`, which `fireGestureHandler` does not emit. */
const TOUCHES_DOWN = 1;

/** Tries the label first, because a query by role takes several times longer. */
export function getControl(name: string | RegExp) {
  return screen.queryByLabelText(name) ?? screen.getByRole(CONTROL_ROLES, { name });
}

export function getHeading(name: string | RegExp) {
  return screen.getByRole("heading", { name });
}

function listAncestors(element: ReactTestInstance): ReactTestInstance[] {
  return element.parent ? [element.parent, ...listAncestors(element.parent)] : [];
}

export function findGesture(element: ReactTestInstance) {
  return listAncestors(element).find(({ type }) => type === GestureDetector)?.props.gesture;
}

export function listAncestorStyles(element: ReactTestInstance) {
  return listAncestors(element).map(({ props }) => StyleSheet.flatten(props.style) ?? {});
}

function canReceiveTouch(element: ReactTestInstance) {
  return listAncestorStyles(element).every(({ pointerEvents }) => pointerEvents !== "none");
}

/** Sends all `tapCount` taps before React renders again. */
export async function pressControl(name: string | RegExp, { tapCount = 1 } = {}) {
  const control = getControl(name);
  const gesture = findGesture(control);
  await act(async () => {
    for (let tapIndex = 0; tapIndex < tapCount; tapIndex++) {
      if (!gesture) fireEvent.press(control);
      else if (canReceiveTouch(control)) emitTap(gesture);
    }
  });
}

function emitTap(gesture) {
  const { handlerTag } = gesture;
  DeviceEventEmitter.emit("onGestureHandlerEvent", { handlerTag, eventType: TOUCHES_DOWN });
  fireGestureHandler(gesture);
}

export async function pressControls(...names: (string | RegExp)[]) {
  for (const name of names) await pressControl(name);
}
