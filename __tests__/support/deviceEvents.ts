import { DeviceEventEmitter } from 'react-native';

import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { APP_STATE_EVENT } from '@/__tests__/support/mocks/appState';

/** Advances Jest's fake timers and renders the results. `services.setNow` changes the date. */
export async function advanceTime(durationMs: number) {
	await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function emitDeviceEvent(eventName: string, payload?: string) {
	await act(async () => DeviceEventEmitter.emit(eventName, payload));
	await advanceTime(0);
}

/** Moves the app to the background and back. */
export async function returnToForeground() {
	await emitDeviceEvent(APP_STATE_EVENT, 'background');
	await emitDeviceEvent(APP_STATE_EVENT, 'active');
}

/** Has no effect under the iOS preset. */
export async function pressAndroidBack() {
	await emitDeviceEvent('hardwareBackPress');
}

export async function swipeSheetDown() {
	await fireEventAsync(screen.getByTestId('bottom-sheet'), 'swipeDown');
}
