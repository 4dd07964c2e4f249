import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { DeviceEventEmitter, Platform } from 'react-native';

import { advanceClockTo } from './clock';
import { settleScreen } from './renderApp';
import { isSwitchOn, listElements } from './screenQueries';

const SEARCH_DEBOUNCE_MS = 150;

/** Fires `eventName` on `element`, and waits for the screen to settle. */
export async function sendEvent(element, eventName, ...values) {
  await fireEvent(element, eventName, ...values);
  await settleScreen();
}

export async function pressControl(label) {
  await fireEvent.press(screen.getByLabelText(label));
  await settleScreen();
}

export function toggleSwitch(label) {
  return sendEvent(screen.getByLabelText(label), 'valueChange', !isSwitchOn(label));
}

export function selectSegment(label) {
  if (Platform.OS === 'android') return pressControl(label);
  // On iOS the whole control is one native view.
  const [control] = listElements(({ props }) => props.values?.includes(label));
  const selectedSegmentIndex = control.props.values.indexOf(label);
  return sendEvent(control, 'change', { nativeEvent: { selectedSegmentIndex } });
}

/** Chooses `actionLabel` in the screen reader's actions menu of the control with `label`. */
export function runAccessibilityAction(label, actionLabel) {
  const element = screen.getByLabelText(label);
  const { name } = element.props.accessibilityActions.find((item) => item.label === actionLabel);
  return sendEvent(element, 'accessibilityAction', { nativeEvent: { actionName: name } });
}

export async function typeQuery(text) {
  await fireEvent.changeText(screen.getByRole('searchbox'), text);
  await settleScreen(() => jest.advanceTimersByTimeAsync(SEARCH_DEBOUNCE_MS));
}

export function pullToRefresh() {
  const [control] = listElements(({ type }) => type === 'RCTRefreshControl');
  return sendEvent(control, 'refresh');
}

export function pressHardwareBack() {
  return settleScreen(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

/** Closes the screens above the tabs, then navigates to `url`. */
export async function openUrl(url) {
  if (router.canDismiss()) await settleScreen(() => router.dismissAll());
  await settleScreen(() => router.navigate(url));
}

/** Keeps the app in the foreground until `time`. */
export function waitUntil(services, time) {
  return settleScreen(() => advanceClockTo(services, time));
}

export function resumeApp(services) {
  return settleScreen(services.device.resumeApp);
}

export function setIsOnline(services, isOnline) {
  return settleScreen(() => services.networkMonitor.setIsOnline(isOnline));
}

/** Suspends the calls of an async `mock`. The returned function lets them finish. */
export function suspendCalls(mock) {
  const implementation = mock.getMockImplementation();
  const { promise, resolve } = Promise.withResolvers();
  mock.mockImplementation((...values) => promise.then(() => implementation(...values)));
  return () => settleScreen(resolve);
}
