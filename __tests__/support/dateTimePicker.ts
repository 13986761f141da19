import { Platform } from 'react-native';

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { advanceTime } from '@/__tests__/support/deviceEvents';
import { waitUntilTouchable } from '@/__tests__/support/touchGuard';

/** Selects and confirms a local date and time, such as `2027-03-25T12:00`, in the open picker. */
export async function confirmDateTime(localDateTime: string) {
	const value = new Date(localDateTime);
	const event = { nativeEvent: { timestamp: value.getTime(), utcOffset: 0 } };

	if (Platform.OS === 'ios') {
		await fireEventAsync(screen.getByTestId('date-time-picker'), 'valueChange', event, value);
		const doneButton = screen.getByRole('button', { name: 'Done' });
		await waitUntilTouchable(doneButton);
		await fireEventAsync.press(doneButton);
	} else {
		const dialogOptions = jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
		if (!dialogOptions) throw new Error('DateTimePickerAndroid.open was not called');
		await act(async () => dialogOptions.onValueChange?.(event, value));
	}
	await advanceTime(0);
}

export function isDateTimePickerOpen(): boolean {
	if (Platform.OS === 'ios') {
		return screen.queryByTestId('date-time-picker', { includeHiddenElements: true }) !== null;
	}
	const { open, dismiss } = jest.mocked(DateTimePickerAndroid);
	return (
		(open.mock.invocationCallOrder.at(-1) ?? 0) > (dismiss.mock.invocationCallOrder.at(-1) ?? 0)
	);
}
