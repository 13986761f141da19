import { screen } from '@testing-library/react-native';

import { buildPayment, buildPromise } from '@/__tests__/support/builders';
import { returnToForeground } from '@/__tests__/support/deviceEvents';
import {
	doublePressButton,
	enterText,
	navigateBack,
	pressButton,
	pressRadio,
} from '@/__tests__/support/interactions';
import { renderMessagePreview } from '@/__tests__/support/renderMessagePreview';
import { getButton, getFieldValue, getHeading, getRadio } from '@/__tests__/support/screenQueries';

describe('Message Preview', () => {
	describe('text', () => {
		it('should state the outstanding amount after a partial payment', async () => {
			await renderMessagePreview({ payments: [buildPayment({ amountMinor: 40_000 })] });

			expect(getFieldValue('Message')).toContain('€600.00');
		});

		it('should state the promised date after a broken promise', async () => {
			await renderMessagePreview({ promises: [buildPromise({ promisedDate: '2027-03-10' })] });

			expect(getFieldValue('Message')).toContain('March 10, 2027');
		});

		it('should warn that a message during a promise is early', async () => {
			await renderMessagePreview({ promises: [buildPromise({ promisedDate: '2027-03-25' })] });

			expect(screen.getByText(/promised for Mar 25.*early/)).toBeOnTheScreen();
		});

		it('should pass the same edited text to Copy and Share', async () => {
			const { services } = await renderMessagePreview();
			await enterText('Message', 'Any news on INV-1?');

			await pressButton('Copy');
			await pressButton('Not yet');
			await pressButton('Share');

			expect(services.sharing.getClipboardText()).toBe('Any news on INV-1?');
			expect(services.sharing.getSharedItems()).toEqual([{ text: 'Any news on INV-1?' }]);
		});

		it('should disable the sharing actions for an empty text', async () => {
			await renderMessagePreview();

			await enterText('Message', ' ');

			expect(getButton('Copy')).toBeDisabled();
			expect(getButton('Share')).toBeDisabled();
		});

		it('should request confirmation before discarding edits', async () => {
			await renderMessagePreview();
			await enterText('Message', 'Any news?');

			await navigateBack();

			expect(getHeading('Discard changes?')).toBeOnTheScreen();
		});
	});

	describe('tone', () => {
		it('should preselect the tone of the due step', async () => {
			await renderMessagePreview();

			expect(getRadio('Firm')).toBeChecked();
		});

		it('should record the step of the chosen tone', async () => {
			await renderMessagePreview();

			await pressRadio('Friendly');
			await pressButton('Mark as sent');

			expect(getButton('Firm · Mar 26')).toBeOnTheScreen();
		});

		it('should replace an edited text only after a confirmation', async () => {
			await renderMessagePreview();
			await enterText('Message', 'Any news?');

			await pressRadio('Final');
			await pressButton('Discard');

			expect(getFieldValue('Message')).toContain('final reminder');
		});

		it('should preselect the friendly tone on Free', async () => {
			await renderMessagePreview({ isPro: false });

			expect(getRadio('Friendly')).toBeChecked();
		});

		it.each([
			['2027-03-21', 1],
			['2027-03-03', 0],
		])('should explain the Free text on %s in %i lines', async (now, expectedCount) => {
			await renderMessagePreview({ isPro: false, now });

			expect(screen.queryAllByText(/^Free uses the friendly tone/)).toHaveLength(expectedCount);
		});

		it('should open the Paywall for a firmer tone on Free', async () => {
			const { getPathname } = await renderMessagePreview({ isPro: false });

			await pressRadio('Firm');

			expect(getPathname()).toBe('/paywall');
		});
	});

	describe('sharing', () => {
		it('should record nothing when "Mark as sent?" is declined', async () => {
			const { store } = await renderMessagePreview();

			await pressButton('Share');
			await pressButton('Not yet');

			expect(store.state.getState().records.events).toEqual([]);
		});

		it('should not prompt after a dismissed share sheet', async () => {
			const { services } = await renderMessagePreview();
			services.sharing.setNextShareResult('dismissed');

			await pressButton('Share');

			expect(screen.queryByText('Mark as sent?')).toBeNull();
		});

		it('should report a share sheet that fails to open', async () => {
			const { services } = await renderMessagePreview();
			services.sharing.setNextShareResult('failed');

			await pressButton('Share');

			expect(screen.getByText("Couldn't share, try again")).toBeOnTheScreen();
		});
	});

	describe('recorded tone', () => {
		async function startTrial() {
			await pressRadio('Firm');
			await pressButton('Start free trial');
		}

		it('should keep the text after a purchase', async () => {
			await renderMessagePreview({ isPro: false });
			const freeText = getFieldValue('Message');

			await startTrial();

			expect(getFieldValue('Message')).toBe(freeText);
		});

		it('should record an edited friendly text as friendly after a purchase', async () => {
			const { store } = await renderMessagePreview({ isPro: false });
			await enterText('Message', 'Any news?');
			await startTrial();

			await pressButton('Mark as sent');

			expect(store.state.getState().records.events).toMatchObject([{ stage: 'friendly', step: 1 }]);
		});

		it('should keep the text after midnight', async () => {
			const { services } = await renderMessagePreview({ now: '2027-03-08T23:59' });
			const eveningText = getFieldValue('Message');

			services.setNow('2027-03-09T00:01');
			await returnToForeground();

			expect(getFieldValue('Message')).toBe(eveningText);
		});

		it.each([
			['pre_due', '2027-03-01T23:59', '2027-03-02T00:01'],
			['friendly', '2027-03-08T23:59', '2027-03-09T00:01'],
		])('should record stage %s when it is confirmed after midnight', async (stage, now, later) => {
			const { services, store } = await renderMessagePreview({ now });
			await pressButton('Share');
			services.setNow(later);
			await returnToForeground();

			await pressButton('Mark as sent');

			expect(store.state.getState().records.events).toMatchObject([{ stage }]);
		});

		it("should update an earlier day's draft on request", async () => {
			const { services } = await renderMessagePreview({ now: '2027-03-08' });
			services.setNow('2027-03-12');
			await returnToForeground();

			await pressButton('Update for today');

			expect(getRadio('Firm')).toBeChecked();
		});
	});

	describe('Mark as sent', () => {
		it('should add one event on a double tap', async () => {
			const { store } = await renderMessagePreview();

			await doublePressButton('Mark as sent');

			expect(store.state.getState().records.events).toHaveLength(1);
		});

		it('should keep the edited text after a failed write', async () => {
			const { services } = await renderMessagePreview();
			await enterText('Message', 'Any news?');
			services.storage.failNextWrite();

			await pressButton('Mark as sent');

			expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
			expect(getFieldValue('Message')).toBe('Any news?');
		});

		it('should close an edited message without a confirmation', async () => {
			const { getPathname } = await renderMessagePreview();
			await enterText('Message', 'Any news?');

			await pressButton('Mark as sent');

			expect(getPathname()).toBe('/');
		});
	});
});
