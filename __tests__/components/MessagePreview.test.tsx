import { screen } from '@testing-library/react-native';

import {
	buildClient,
	buildInvoice,
	buildPayment,
	buildPromise,
} from '@/__tests__/support/builders';
import {
	doublePressButton,
	enterText,
	navigateBack,
	pressButton,
	pressRadio,
} from '@/__tests__/support/interactions';
import { renderApp, type RenderAppOptions } from '@/__tests__/support/renderApp';
import { getButton, getFieldValue, getHeading, getRadio } from '@/__tests__/support/screenQueries';

/** The invoice is EUR 1,000.00 and 20 days overdue. */
function renderPreview(options: RenderAppOptions = {}) {
	const route = '/invoices/invoice-1/message';
	return renderApp({ invoices: [buildInvoice()], now: '2027-03-21', route, ...options });
}

describe('Message Preview', () => {
	describe('text', () => {
		it('should state the outstanding amount after a partial payment', async () => {
			await renderPreview({ payments: [buildPayment({ amountMinor: 40_000 })] });

			expect(getFieldValue('Message')).toContain('€600.00');
		});

		it('should state the promised date after a broken promise', async () => {
			await renderPreview({ promises: [buildPromise({ promisedDate: '2027-03-10' })] });

			expect(getFieldValue('Message')).toContain('March 10, 2027');
		});

		it('should warn that a message during a promise is early', async () => {
			await renderPreview({ promises: [buildPromise({ promisedDate: '2027-03-25' })] });

			expect(screen.getByText(/promised for Mar 25.*early/)).toBeOnTheScreen();
		});

		it('should pass the same edited text to Copy and Share', async () => {
			const { services } = await renderPreview();
			await enterText('Message', 'Any news on INV-1?');

			await pressButton('Copy');
			await pressButton('Not yet');
			await pressButton('Share');

			expect(services.sharing.getClipboardText()).toBe('Any news on INV-1?');
			expect(services.sharing.getSharedItems()).toEqual([{ text: 'Any news on INV-1?' }]);
		});

		it('should disable Copy and Share for an empty text', async () => {
			await renderPreview();

			await enterText('Message', ' ');

			expect(getButton('Copy')).toBeDisabled();
			expect(getButton('Share')).toBeDisabled();
		});

		it('should request confirmation before discarding edits', async () => {
			await renderPreview();
			await enterText('Message', 'Any news?');

			await navigateBack();

			expect(getHeading('Discard changes?')).toBeOnTheScreen();
		});
	});

	describe('tone', () => {
		it('should preselect the tone of the due step', async () => {
			await renderPreview();

			expect(getRadio('Firm')).toBeChecked();
		});

		it('should record the step of the chosen tone', async () => {
			await renderPreview();

			await pressRadio('Friendly');
			await pressButton('Mark as sent');

			expect(getButton('Firm reminder · Mar 26')).toBeOnTheScreen();
		});

		it('should replace an edited text only after a confirmation', async () => {
			await renderPreview();
			await enterText('Message', 'Any news?');

			await pressRadio('Final');
			await pressButton('Discard');

			expect(getFieldValue('Message')).toContain('final reminder');
		});

		it('should open on the friendly text with an explanation on Free', async () => {
			await renderPreview({ isPro: false });

			expect(getFieldValue('Message')).toContain('friendly reminder');
			expect(screen.getByText(/firmer tone is part of Pro/)).toBeOnTheScreen();
		});

		it('should open the Paywall for a firmer tone on Free', async () => {
			const { getPathname } = await renderPreview({ isPro: false });

			await pressRadio('Firm');

			expect(getPathname()).toBe('/paywall');
		});
	});

	describe('sharing', () => {
		it('should record nothing when "Mark as sent?" is declined', async () => {
			const { store } = await renderPreview();

			await pressButton('Share');
			await pressButton('Not yet');

			expect(store.state.getState().records.events).toEqual([]);
		});

		it('should not prompt after a dismissed share sheet', async () => {
			const { services } = await renderPreview();
			services.sharing.setNextShareResult('dismissed');

			await pressButton('Share');

			expect(screen.queryByText('Mark as sent?')).toBeNull();
		});

		it('should report a share sheet that fails to open', async () => {
			const { services } = await renderPreview();
			services.sharing.setNextShareResult('failed');

			await pressButton('Share');

			expect(screen.getByText("Couldn't share, try again")).toBeOnTheScreen();
		});
	});

	describe('drafts', () => {
		const clients = [buildClient({ email: 'billing@example.com', phone: '+1 202 555 0143' })];

		it.each([
			['Email', /^mailto:billing@example\.com\?subject=[^&]*INV-1&body=Hello%20Acme/],
			['WhatsApp', /^whatsapp:\/\/send\?phone=12025550143&text=Hello%20Acme/],
		])('should open the %s draft', async (channel, expectedUrl) => {
			const { services } = await renderPreview({ clients });

			await pressButton(channel);

			expect(services.appLauncher.getOpenedUrls()).toEqual([expect.stringMatching(expectedUrl)]);
		});

		it.each(['Email', 'Text', 'WhatsApp'])('should prompt after the %s draft', async (channel) => {
			await renderPreview({ clients });

			await pressButton(channel);

			expect(getHeading('Mark as sent?')).toBeOnTheScreen();
		});

		it('should offer Share when no app handles the draft', async () => {
			const { services } = await renderPreview({ clients });
			services.appLauncher.setCanOpenUrls(false);
			await pressButton('Email');
			expect(getHeading('No email app found')).toBeOnTheScreen();

			await pressButton('Share');

			expect(services.sharing.getSharedItems()).toHaveLength(1);
		});
	});

	describe('Mark as sent', () => {
		it('should add one event on a double tap', async () => {
			const { store } = await renderPreview();

			await doublePressButton('Mark as sent');

			expect(store.state.getState().records.events).toHaveLength(1);
		});

		it('should keep the edited text after a failed write', async () => {
			const { services } = await renderPreview();
			await enterText('Message', 'Any news?');
			services.storage.failNextWrite();

			await pressButton('Mark as sent');

			expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
			expect(getFieldValue('Message')).toBe('Any news?');
		});

		it('should close an edited message without a confirmation', async () => {
			const { getPathname } = await renderPreview();
			await enterText('Message', 'Any news?');

			await pressButton('Mark as sent');

			expect(getPathname()).toBe('/');
		});
	});
});
