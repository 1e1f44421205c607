import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, type Role } from 'react-native';

import { emitAppState } from './app-state';

/** Fake time that passes after each interaction, so that its animations finish. */
export const ANIMATION_SETTLE_MS = 500;

/** Runs every timer that is due within `durationMs`, and the promises that follow from it. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `action`, commits the renders that it causes, then lets their animations finish. */
export async function performAction(action: () => void) {
  await act(async () => {
    // Not awaited: `fireEvent` returns the handler's promise, which may wait for a fake timer.
    action();
  });
  await advanceTime(ANIMATION_SETTLE_MS);
}

export async function pressByRole(role: Role, name: string | RegExp) {
  const element = screen.getByRole(role, { name });
  await performAction(() => fireEvent.press(element));
}

export async function pressButton(name: string | RegExp) {
  await pressByRole('button', name);
}

/** Replaces the text of the input whose accessibility label is `label`. */
export async function enterText(label: string | RegExp, text: string) {
  const input = screen.getByLabelText(label);
  await performAction(() => fireEvent.changeText(input, text));
}

export async function enterCoordinates(latitudeText: string, longitudeText: string) {
  await enterText('Latitude', latitudeText);
  await enterText('Longitude', longitudeText);
}

export async function pressAndroidBack() {
  if (Platform.OS !== 'android') {
    throw new Error(`pressAndroidBack needs the android preset, but Platform.OS is ${Platform.OS}`);
  }
  await performAction(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

export async function sendAppToBackground() {
  await act(async () => emitAppState('background'));
}

/** Sets the clock to `now` first. No timer runs in between, as in a suspended app. */
export async function returnAppToForeground({ now }: { now?: string } = {}) {
  if (now) {
    jest.setSystemTime(new Date(now));
  }
  await performAction(() => emitAppState('active'));
}
