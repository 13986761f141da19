import { Platform } from 'react-native';

import { screen } from '@testing-library/react-native';

import { buildClient, buildInvoice } from '@/__tests__/support/builders';
import { createMockDevice } from '@/__tests__/support/device/mockDevice';
import { renderOnDevice } from '@/__tests__/support/device/renderOnDevice';
import { enterText, pressButton, pressRadio } from '@/__tests__/support/interactions';
import { getHeading } from '@/__tests__/support/screenQueries';
import type { Client } from '@/types/records';

const CONTACTS = { email: 'ap@pine.example, sam+bills@pine.example', phone: '07700 900123' };
const TEXT = 'Pine & Post:\n2% + €5?';

async function writeDraft(contacts: Partial<Client> = CONTACTS) {
	const { device } = await renderOnDevice({
		device: createMockDevice({ locale: { languageTag: 'en-GB', regionCode: 'GB' } }),
		clients: [buildClient(contacts)],
		invoices: [buildInvoice()],
		route: '/invoices/invoice-1/message?channel=email',
	});
	await enterText('Subject', 'Q&A #7');
	await enterText('Message', TEXT);
	return device;
}

describe('drafts on the production services', () => {
	it.each([
		[
			'Email',
			'Open in Email',
			'mailto:ap@pine.example,sam%2Bbills@pine.example?subject=Q%26A%20%237&body=Pine%20%26%20Post%3A%0D%0A2%25%20%2B%20%E2%82%AC5%3F',
		],
		[
			'WhatsApp',
			'Open in WhatsApp',
			'whatsapp://send?phone=447700900123&text=Pine%20%26%20Post%3A%0A2%25%20%2B%20%E2%82%AC5%3F',
		],
		['Call', 'Call now', 'tel:07700900123'],
	])('should open the URL for %s', async (channel, buttonName, expectedUrl) => {
		const { apps } = await writeDraft();

		await pressRadio(channel);
		await pressButton(buttonName);

		expect(apps.openedUrls).toEqual([expectedUrl]);
	});

	it.each([
		[CONTACTS.phone, ['07700900123']],
		[undefined, []],
	])('should pass the whole text to the SMS composer for phone %s', async (phone, addresses) => {
		const { apps } = await writeDraft({ phone });

		await pressRadio('Text');
		await pressButton('Open in Messages');

		expect(apps.smsDrafts).toEqual([{ addresses, message: TEXT }]);
	});

	it.each([
		['mailto', 'Email', 'Open in Email', /share the message through another app/],
		['sms', 'Text', 'Open in Messages', /share the message through another app/],
		['whatsapp', 'WhatsApp', 'Open in WhatsApp', /share the message through another app/],
		['tel', 'Call', 'Call now', /call 07700 900123 from any phone/],
	])(
		'should offer an alternative without an app for %s',
		async (scheme, channel, buttonName, expectedText) => {
			const { apps } = await writeDraft();
			apps.uninstallApp(scheme);

			await pressRadio(channel);
			await pressButton(buttonName);

			expect(screen.getByText(expectedText)).toBeOnTheScreen();
		},
	);

	it('should ask to mark a text as sent', async () => {
		await writeDraft();

		await pressRadio('Text');
		await pressButton('Open in Messages');

		expect(getHeading('Mark as sent?')).toBeOnTheScreen();
	});

	it.each(['Open in Messages', 'Share'])(
		'should ask after a cancelled %p only on Android, which reports no outcome',
		async (buttonName) => {
			const { apps } = await writeDraft();
			apps.cancelSheets();

			await pressRadio('Text');
			await pressButton(buttonName);

			expect(screen.queryAllByText('Mark as sent?')).toHaveLength(
				Platform.select({ android: 1, default: 0 }),
			);
		},
	);

	it('should pass the subject to the share sheet', async () => {
		const { apps } = await writeDraft();

		await pressButton('Share');

		expect(apps.sharedTexts).toEqual([{ subject: 'Q&A #7', text: TEXT }]);
	});

	it('should copy the text', async () => {
		const { copiedTexts } = await writeDraft();

		await pressButton('Copy');

		expect(copiedTexts).toEqual([TEXT]);
	});
});
