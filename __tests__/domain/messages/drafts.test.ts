import fc from 'fast-check';

import { buildCallUrl, buildEmailDraftUrl, buildWhatsAppDraftUrl } from '@/domain/messages/drafts';

const SPECIAL_TEXT = `<b>A&B</b> #1 100% "x" 'y' a+b=c? &bcc=x 🎉`;

function parseQuery(url: string) {
	return Object.fromEntries(new URL(url).searchParams);
}

describe('buildEmailDraftUrl', () => {
	it.each([
		['a@example.com', 'mailto:a@example.com?subject=S&body=T'],
		['a@example.com, b+ap@example.com', 'mailto:a@example.com,b%2Bap@example.com?subject=S&body=T'],
		['a?cc=b&c@example.com', 'mailto:a%3Fcc%3Db%26c@example.com?subject=S&body=T'],
		[undefined, 'mailto:?subject=S&body=T'],
	])('should address %j as %s', (emailList, expectedUrl) => {
		expect(buildEmailDraftUrl(emailList, { subject: 'S', text: 'T' })).toBe(expectedUrl);
	});

	it('should keep reserved characters as text', () => {
		const url = buildEmailDraftUrl('a@example.com', { subject: SPECIAL_TEXT, text: SPECIAL_TEXT });

		expect(parseQuery(url)).toEqual({ subject: SPECIAL_TEXT, body: SPECIAL_TEXT });
	});

	it('should use CRLF line breaks', () => {
		const url = buildEmailDraftUrl('a@example.com', { subject: 'S', text: 'a\nb\r\nc' });

		expect(parseQuery(url).body).toBe('a\r\nb\r\nc');
	});
});

describe('buildWhatsAppDraftUrl', () => {
	it.each([
		['+44 07700 900123', 'US', '447700900123'],
		['+44 (0)20 7946 0000', 'US', '442079460000'],
		['0044 20 7946 0000', 'US', '442079460000'],
		['+39 06 6988 1234', 'DE', '390669881234'],
		['+49 (0)30 23125 000', undefined, '493023125000'],
		['07700 900123', 'GB', '447700900123'],
		['(202) 555-0143', 'US', '12025550143'],
		['0171 3920012', 'DE', '491713920012'],
	])('should address %j in region %s as %s', async (phone, regionCode, expectedDigits) => {
		expect(await buildWhatsAppDraftUrl(phone, 'Hi', regionCode)).toBe(
			`whatsapp://send?phone=${expectedDigits}&text=Hi`,
		);
	});

	it.each([
		[undefined, 'GB'],
		['07700 900123', undefined],
		['07700 900123', '419'],
		['07700 900123', 'US'],
		['555 0143', 'US'],
	])('should omit the recipient %j in region %s', async (phone, regionCode) => {
		expect(await buildWhatsAppDraftUrl(phone, 'Hi', regionCode)).toBe('whatsapp://send?text=Hi');
	});

	it('should drop an unpaired surrogate', async () => {
		const url = await buildWhatsAppDraftUrl(undefined, 'a\ud83cb\udf89🎉', 'US');

		expect(parseQuery(url)).toEqual({ text: 'ab🎉' });
	});

	it('should carry any text unchanged', async () => {
		const property = fc.asyncProperty(fc.string({ unit: 'binary' }), async (suffix) => {
			const text = `${SPECIAL_TEXT}\n${suffix}`;
			expect(parseQuery(await buildWhatsAppDraftUrl(undefined, text, 'US'))).toEqual({ text });
		});
		await fc.assert(property, { seed: 1 });
	});
});

describe('buildCallUrl', () => {
	it.each([
		['+44 07700 900123', 'tel:+447700900123'],
		['\u202a+1 202\u2011555\u20110143\u202c', 'tel:+12025550143'],
		['020 7946 0000', 'tel:02079460000'],
	])('should dial %j as %s', async (phone, expectedUrl) => {
		expect(await buildCallUrl(phone)).toBe(expectedUrl);
	});
});
