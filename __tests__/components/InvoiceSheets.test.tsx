import { ScrollView, View } from 'react-native';

import { screen } from '@testing-library/react-native';

import { returnToForeground, swipeSheetDown } from '@/__tests__/support/deviceEvents';
import {
	dismissOverlay,
	enterText,
	pressButton,
	pressMenuItem,
} from '@/__tests__/support/interactions';
import { renderInvoiceDetail } from '@/__tests__/support/renderApp';
import {
	getButton,
	getFieldMessage,
	getFieldValue,
	getHeading,
	queryButton,
} from '@/__tests__/support/screenQueries';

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

		expect(screen.queryByText('Delete INV-1?')).toBeNull();
		expect(getButton('Archive')).toBeOnTheScreen();
	});

	it('should close only the sheet on the second Back', async () => {
		await renderInvoiceDetail();
		await pressMenuItem('Delete');

		await dismissOverlay('Delete INV-1?');
		await dismissOverlay('INV-1');

		expect(queryButton('Archive')).toBeNull();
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

	it('should request confirmation before Back discards edits', async () => {
		await renderInvoiceDetail();
		await pressButton('Add note');
		await enterText('Note', 'Left a voicemail');

		await dismissOverlay('Add note');

		expect(getHeading('Discard changes?')).toBeOnTheScreen();
	});
});

describe('a sheet with an invalid date', () => {
	it('should scroll to the date field on Save', async () => {
		const { services } = await renderInvoiceDetail({ now: '2027-03-02' });
		await pressButton('Record promise');
		services.setNow(new Date('2027-04-01T12:00'));
		await returnToForeground();
		jest
			.spyOn(View.prototype, 'measureLayout')
			.mockImplementationOnce((_content, onSuccess) => onSuccess(0, 120, 300, 48));
		const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo');

		await pressButton('Save promise');

		expect(scrollTo).toHaveBeenLastCalledWith({ y: 112 });
	});
});
