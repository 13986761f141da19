import { Platform } from 'react-native';

import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

import { confirmDateTime } from '@/__tests__/support/dateTimePicker';
import { advanceTime, pressAndroidBack } from '@/__tests__/support/deviceEvents';
import { type ElementName, getButton, getRadio } from '@/__tests__/support/screenQueries';
import { waitUntilTouchable } from '@/__tests__/support/touchGuard';
import type { IsoDate } from '@/types/records';

/** Runs `action`, then renders the results of all the work that it starts without a delay. */
export async function runAction(action: () => unknown) {
	await act(async () => {
		await action();
	});
	await advanceTime(0);
}

export async function pressButton(name: ElementName) {
	const button = getButton(name);
	await waitUntilTouchable(button);
	await runAction(() => fireEvent.press(button));
}

/** Both presses arrive before React renders the result of the first. */
export async function doublePressButton(name: ElementName) {
	const button = getButton(name);
	await waitUntilTouchable(button);
	await runAction(() => {
		fireEvent.press(button);
		fireEvent.press(button);
	});
}

export async function pressRadio(name: ElementName) {
	const radio = getRadio(name);
	await waitUntilTouchable(radio);
	await runAction(() => fireEvent.press(radio));
}

export async function setSwitch(label: string, isOn: boolean) {
	const control = screen.getByLabelText(label);
	await runAction(() => fireEvent(control, 'valueChange', isOn));
}

/** Replaces the text of a field. */
export async function enterText(label: string, text: string) {
	await fireEventAsync.changeText(screen.getByLabelText(label), text);
}

export async function selectDate(label: string, date: IsoDate) {
	await pressButton(new RegExp(`^${label}, `));
	await confirmDateTime(`${date}T12:00`);
}

/** The iOS picker is in a modal with a Done button. The Android picker is the field itself. */
export async function selectOption(label: string, value: string) {
	if (Platform.OS === 'ios') await pressButton(new RegExp(`^${label}, `));
	await fireEventAsync(screen.getByLabelText(label), 'valueChange', value);
	if (Platform.OS === 'ios') await pressButton('Done');
}

/** Uses the system's Back on Android, and the header's Back button on iOS. */
export async function navigateBack() {
	if (Platform.OS === 'android') await pressAndroidBack();
	else await pressButton('Back');
}

/** Uses the system's Back on Android, and VoiceOver's escape gesture on iOS. */
export async function dismissOverlay(title: string) {
	const overlay = screen.getByLabelText(title);
	if (Platform.OS === 'android') await pressAndroidBack();
	else await fireEventAsync(overlay, 'accessibilityEscape');
}

/** Starts on Invoice Detail. */
export async function submitPayment(amount: string) {
	await pressButton('Log payment');
	await enterText('Amount', amount);
	await pressButton('Save payment');
}

export async function pressMenuItem(name: ElementName) {
	await pressButton('More actions');
	await pressButton(name);
}
