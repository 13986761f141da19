import { confirmDateTime } from '@/__tests__/support/dateTimePicker';
import { renderOnDevice } from '@/__tests__/support/device/renderOnDevice';
import { enterText, pressButton } from '@/__tests__/support/interactions';

/** One tap on the day, and one on Done or OK. */
const DATE_PICKER_TAP_COUNT = 2;

describe('a fresh install', () => {
	it("should share a late invoice's first reminder within 7 taps and 3 typed fields", async () => {
		const pressCountedButton = jest.fn(pressButton);
		const enterCountedText = jest.fn(enterText);
		const { device } = await renderOnDevice();

		await pressCountedButton('Add invoice');
		// The first field has the focus and Return moves it on, so typing takes no tap.
		await enterCountedText('Client name', 'Harbor Press');
		await enterCountedText('Invoice number', 'INV-7');
		await enterCountedText('Amount', '250');
		await pressCountedButton(/^Due date/);
		await confirmDateTime('2027-03-01T12:00');
		await pressCountedButton('Save invoice');
		await pressCountedButton('Prepare follow-up');
		await pressCountedButton('Share');

		expect(device.apps.sharedTexts[0]?.text).toMatch(/Harbor Press.*INV-7.*\$250\.00/s);
		expect(pressCountedButton.mock.calls.length + DATE_PICKER_TAP_COUNT).toBeLessThanOrEqual(7);
		expect(enterCountedText.mock.calls.length).toBeLessThanOrEqual(3);
	});
});
