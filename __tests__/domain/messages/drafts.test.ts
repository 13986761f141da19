import fc from 'fast-check';

import { buildClient } from '@/__tests__/support/builders';
import { buildDrafts, type DraftChannel } from '@/domain/messages/drafts';
import type { Client } from '@/types/records';

const CONTACT = { email: 'billing@example.com', phone: '+1 (202) 555-0143' };
const SPECIAL_TEXT = `<b>A&B</b> #1 100% "x" 'y' a+b=c? &bcc=x 🎉`;

function getDraftUrl(
	channel: DraftChannel,
	text: string,
	fields: Partial<Client> = {},
	platform = 'android',
) {
	const drafts = buildDrafts(
		buildClient({ ...CONTACT, ...fields }),
		{ subject: SPECIAL_TEXT, text },
		platform,
	);
	return drafts.find((draft) => draft.channel === channel)?.url ?? '';
}

function parseQuery(url: string) {
	return Object.fromEntries(new URL(url).searchParams);
}

describe('buildDrafts', () => {
	describe('channels', () => {
		it.each([
			[{}, []],
			[{ email: CONTACT.email }, ['mailto:']],
			[{ phone: CONTACT.phone }, ['sms:', 'whatsapp:']],
			[CONTACT, ['mailto:', 'sms:', 'whatsapp:']],
		])('should give the contact %j the schemes %j', (contact, expectedSchemes) => {
			const drafts = buildDrafts(buildClient(contact), { subject: 'S', text: 'T' }, 'ios');
			expect(drafts.map(({ url }) => new URL(url).protocol)).toEqual(expectedSchemes);
		});

		it.each([
			['ios', 'sms:+12025550143&body=Hi%20there'],
			['android', 'sms:+12025550143?body=Hi%20there'],
		])('should build the %s URL %s', (platform, expectedUrl) => {
			expect(getDraftUrl('text', 'Hi there', {}, platform)).toBe(expectedUrl);
		});

		it.each([
			['+44 (0)20 7946 0000', 'whatsapp://send?phone=442079460000&text=Hi'],
			['0044 20 7946 0000', 'whatsapp://send?phone=442079460000&text=Hi'],
			['020 7946 0000', 'whatsapp://send?text=Hi'],
		])('should convert the phone number %s to %s', (phone, expectedUrl) => {
			expect(getDraftUrl('whatsapp', 'Hi', { phone })).toBe(expectedUrl);
		});
	});

	describe('encoding', () => {
		it.each([
			['email', { subject: SPECIAL_TEXT, body: SPECIAL_TEXT }],
			['text', { body: SPECIAL_TEXT }],
			['whatsapp', { phone: '12025550143', text: SPECIAL_TEXT }],
		] as const)(
			'should keep reserved characters as text in the %s draft',
			(channel, expectedQuery) => {
				expect(parseQuery(getDraftUrl(channel, SPECIAL_TEXT))).toEqual(expectedQuery);
			},
		);

		it('should use CRLF line breaks in an email', () => {
			expect(parseQuery(getDraftUrl('email', 'a\nb\r\nc')).body).toBe('a\r\nb\r\nc');
		});

		it('should not let an address add a header', () => {
			expect(getDraftUrl('email', 'Hi', { email: 'a?cc=b&c@example.com' })).toMatch(
				/^mailto:a%3Fcc%3Db%26c@example\.com\?subject=/,
			);
		});

		it('should drop an unpaired surrogate', () => {
			expect(parseQuery(getDraftUrl('text', 'a\ud83cb\udf89🎉'))).toEqual({ body: 'ab🎉' });
		});

		it('should carry any text unchanged', () => {
			const property = fc.property(fc.string({ unit: 'binary' }), (text) => {
				expect(parseQuery(getDraftUrl('text', `Hi\n${text}`))).toEqual({ body: `Hi\n${text}` });
			});
			fc.assert(property, { seed: 1 });
		});
	});
});
