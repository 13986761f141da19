import { screen } from '@testing-library/react-native';

import { buildPromise } from '@/__tests__/support/builders';
import { swipeSheetDown } from '@/__tests__/support/deviceEvents';
import {
	dismissOverlay,
	doublePressButton,
	enterText,
	navigateBack,
	pressButton,
	pressMenuItem,
	pressRadio,
	selectDate,
	submitPayment,
} from '@/__tests__/support/interactions';
import { renderInvoiceDetail } from '@/__tests__/support/renderApp';
import {
	getButton,
	getFieldMessage,
	getFieldValue,
	getHeading,
	getQueueRows,
	queryButton,
} from '@/__tests__/support/screenQueries';

const openPromise = buildPromise({ promisedDate: '2027-03-25' });

describe('Payment Sheet', () => {
	it('should list a backdated payment with its method', async () => {
		await renderInvoiceDetail();
		await pressButton('Log payment');

		await selectDate('Date', '2027-02-27');
		await enterText('Method (optional)', 'Bank transfer');
		await pressButton('Save payment');

		expect(screen.getByText('Feb 27 · Bank transfer')).toBeOnTheScreen();
	});

	it('should keep the amount after a failed write', async () => {
		const { services } = await renderInvoiceDetail();
		services.storage.failNextWrite();

		await submitPayment('400');

		expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
		expect(getFieldValue('Amount')).toBe('400');
	});

	it('should log one payment on a double tap', async () => {
		const { store } = await renderInvoiceDetail();
		await pressButton('Log payment');
		await pressRadio(/^Half/);

		await doublePressButton('Save payment');

		expect(store.state.getState().records.payments).toMatchObject([{ amountMinor: 50_000 }]);
	});

	it('should offer to mark a covered partial promise as kept', async () => {
		const { store } = await renderInvoiceDetail({
			promises: [{ ...openPromise, amountMinor: 50_000 }],
		});
		await submitPayment('500');

		await pressButton('Mark promise kept');

		expect(store.state.getState().records.promises).toMatchObject([{ state: 'kept' }]);
	});
});

describe('Promise Sheet', () => {
	it('should edit the open promise instead of adding one', async () => {
		const { store } = await renderInvoiceDetail({ promises: [openPromise] });
		await pressButton('Edit promise');

		await pressRadio('End of month');
		await pressButton('Save promise');

		expect(store.state.getState().records.promises).toMatchObject([{ promisedDate: '2027-03-31' }]);
	});

	it('should reject an amount above the outstanding amount', async () => {
		await renderInvoiceDetail();
		await pressButton('Record promise');

		await enterText('Amount (optional)', '1000.01');
		await pressButton('Save promise');

		expect(getFieldMessage('Amount (optional)')).toBe('Amount exceeds the outstanding €1,000.00');
	});

	it('should keep the note after a failed write', async () => {
		const { services } = await renderInvoiceDetail();
		await pressButton('Record promise');
		await enterText('Note (optional)', 'By phone');
		services.storage.failNextWrite();

		await pressButton('Save promise');

		expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
		expect(getFieldValue('Note (optional)')).toBe('By phone');
	});

	it('should resume the sequence when the promise is cleared', async () => {
		await renderInvoiceDetail({ promises: [openPromise] });
		await pressButton('Edit promise');

		await pressButton('Clear promise');
		await navigateBack();

		expect(getQueueRows()).toEqual(['Needs action today', 'INV-1']);
	});
});

describe('Pause Sheet', () => {
	async function saveDispute() {
		const settings = { notificationsOn: true };
		const { services } = await renderInvoiceDetail({ settings, isPro: false, now: '2027-03-21' });
		await pressMenuItem('Pause');
		await pressRadio('Disputed');
		await selectDate('Until', '2027-04-05');
		await enterText('Note (optional)', 'Hours queried');
		await pressButton('Save pause');
		return services;
	}

	it('should move the invoice to Upcoming with its reason', async () => {
		await saveDispute();

		await navigateBack();

		expect(getQueueRows()).toEqual(['Upcoming', 'INV-1']);
		expect(getButton('Disputed until Apr 5')).toBeOnTheScreen();
	});

	it('should schedule no notice before the date', async () => {
		const { notifier } = await saveDispute();

		expect(notifier.getScheduledNotices()).toMatchObject([{ fireAt: '2027-04-05T09:00:00.000Z' }]);
	});

	it('should add the pause to the history', async () => {
		await saveDispute();

		expect(screen.getByText('Disputed until Apr 5 · Hours queried')).toBeOnTheScreen();
	});

	it('should make the step due again on Resume', async () => {
		await saveDispute();

		await pressButton('Resume');

		expect(screen.getByLabelText('Step 1, Friendly, Today')).toBeOnTheScreen();
	});
});

describe('Note Sheet', () => {
	it('should add the note to the history', async () => {
		await renderInvoiceDetail();
		await pressButton('Add note');

		await enterText('Note', 'Left a voicemail');
		await pressButton('Save note');

		expect(screen.getByText('Left a voicemail')).toBeOnTheScreen();
	});

	it('should reject an empty note', async () => {
		await renderInvoiceDetail();
		await pressButton('Add note');

		await pressButton('Save note');

		expect(getFieldMessage('Note')).toBe('Enter a note');
	});
});

describe('closing a sheet', () => {
	it('should close only the dialog above it on the first Back', async () => {
		await renderInvoiceDetail();
		await pressMenuItem('Delete');

		await dismissOverlay('Delete INV-1?');

		expect(getButton('Archive')).toBeOnTheScreen();
	});

	it('should close only the sheet on the second Back', async () => {
		await renderInvoiceDetail();
		await pressMenuItem('Delete');

		await dismissOverlay('Delete INV-1?');
		await dismissOverlay('INV-1');

		expect(getButton('Prepare follow-up')).toBeOnTheScreen();
	});

	it('should close on a swipe without edits', async () => {
		await renderInvoiceDetail();
		await pressButton('Log payment');

		await swipeSheetDown();

		expect(queryButton('Save payment')).toBeNull();
	});

	it('should keep edits on a swipe', async () => {
		await renderInvoiceDetail();
		await pressButton('Log payment');
		await enterText('Amount', '400');

		await swipeSheetDown();

		expect(getFieldValue('Amount')).toBe('400');
	});

	it('should ask before Back discards edits', async () => {
		await renderInvoiceDetail();
		await pressButton('Add note');
		await enterText('Note', 'Left a voicemail');

		await dismissOverlay('Add note');

		expect(getHeading('Discard changes?')).toBeOnTheScreen();
	});
});
