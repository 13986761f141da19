import { buildClient, buildReminderEvent } from '@/__tests__/support/builders';
import { enterText, pressButton, pressRadio } from '@/__tests__/support/interactions';
import { renderMessagePreview } from '@/__tests__/support/renderMessagePreview';
import { getFieldValue, getHeading } from '@/__tests__/support/screenQueries';
import { findLastChannel } from '@/domain/followUp/lastContact';

const clients = [buildClient({ email: 'a@example.com, b@example.com', phone: '+44 07700 900123' })];

describe('taps from the Queue', () => {
	it('should reach the share sheet in 2 taps when no channel is known', async () => {
		const { services } = await renderMessagePreview({ route: '/' });

		await pressButton('Send firm reminder');
		await pressButton('Share');

		expect(services.sharing.getSharedItems()).toHaveLength(1);
	});

	it.each([
		['email', 'Open in Email', 'mailto:a@example.com,b@example.com?subject='],
		['whatsapp', 'Open in WhatsApp', 'whatsapp://send?phone=447700900123&text='],
	] as const)(
		'should reach the last channel %s in 2 taps',
		async (channel, button, expectedUrl) => {
			const { services } = await renderMessagePreview({
				route: '/',
				clients,
				events: [buildReminderEvent({ channel })],
			});

			await pressButton('Send firm reminder');
			await pressButton(button);

			expect(services.appLauncher.getOpenedUrls()).toEqual([expect.stringContaining(expectedUrl)]);
		},
	);

	it('should reach the last channel text in 2 taps', async () => {
		const { services } = await renderMessagePreview({
			route: '/',
			clients,
			events: [buildReminderEvent({ channel: 'text' })],
		});

		await pressButton('Send firm reminder');
		await pressButton('Open in Messages');

		expect(services.appLauncher.getSmsDrafts()).toMatchObject([{ phoneNumber: '+447700900123' }]);
	});

	it('should reach a first text without a stored number in 3 taps', async () => {
		const { services } = await renderMessagePreview({ route: '/' });

		await pressButton('Send firm reminder');
		await pressRadio('Text');
		const text = getFieldValue('Message');
		await pressButton('Open in Messages');

		expect(services.appLauncher.getSmsDrafts()).toEqual([{ text }]);
	});
});

describe('channels', () => {
	it("should give a local number the region's country code for WhatsApp", async () => {
		const { services } = await renderMessagePreview({
			clients: [buildClient({ phone: '07700 900123' })],
			locale: { regionCode: 'GB' },
		});

		await pressRadio('WhatsApp');
		await pressButton('Open in WhatsApp');

		expect(services.appLauncher.getOpenedUrls()).toEqual([
			expect.stringContaining('phone=447700900123&'),
		]);
	});

	it('should shorten the text for Text', async () => {
		await renderMessagePreview();
		const longText = getFieldValue('Message');

		await pressRadio('Text');

		expect(getFieldValue('Message').length).toBeLessThan(longText.length);
	});

	it('should keep an edited text in another channel', async () => {
		await renderMessagePreview();
		const editedText = `${getFieldValue('Message')} See you soon.`;
		await enterText('Message', editedText);

		await pressRadio('WhatsApp');

		expect(getFieldValue('Message')).toBe(editedText);
	});

	it('should pass the edits to an email without an address', async () => {
		const { services } = await renderMessagePreview();
		await pressRadio('Email');
		await enterText('Subject', 'Q&A');
		await enterText('Message', 'Hi');

		await pressButton('Open in Email');

		expect(services.appLauncher.getOpenedUrls()).toEqual(['mailto:?subject=Q%26A&body=Hi']);
	});

	it.each([
		['Email', 'Open in Email', 'email'],
		['Text', 'Open in Messages', 'text'],
		['WhatsApp', 'Open in WhatsApp', 'whatsapp'],
		['Email', 'Share', undefined],
	])('should record %s with "%s" as channel %s', async (label, button, expectedChannel) => {
		const { store } = await renderMessagePreview({ clients });
		await pressRadio(label);
		await pressButton(button);
		expect(getHeading('Mark as sent?')).toBeOnTheScreen();

		await pressButton('Mark as sent');

		expect(findLastChannel(store.state.getState().records, 'client-1', '2027-03-21')).toBe(
			expectedChannel,
		);
	});

	it.each([
		['Email', 'Open in Email', 'No email app found'],
		['Text', 'Open in Messages', "Can't text from this device"],
		['WhatsApp', 'Open in WhatsApp', "WhatsApp isn't installed"],
	])('should offer Share when %s has no app', async (label, button, expectedTitle) => {
		const { services } = await renderMessagePreview({ clients });
		services.appLauncher.setCanOpenUrls(false);
		await pressRadio(label);
		await pressButton(button);
		expect(getHeading(expectedTitle)).toBeOnTheScreen();

		await pressButton('Share');

		expect(services.sharing.getSharedItems()).toHaveLength(1);
	});
});
