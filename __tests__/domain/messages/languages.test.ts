import { buildClient } from '@/__tests__/support/builders';
import { buildLocale, renderMessage } from '@/__tests__/support/renderMessage';
import { buildInvoices } from '@/__tests__/support/scenario';
import { getDefaultLanguage } from '@/domain/messages/languages';
import type { MessageLanguage } from '@/types/records';

function renderBody(body: string, language: MessageLanguage, languageTag: string, dueDate: string) {
	return renderMessage({
		languageTag,
		today: '2027-03-20',
		clients: [buildClient({ language })],
		invoices: buildInvoices({ dueDate, amountMinor: 1_234_550 }),
		templates: [{ stage: 'friendly', language, body }],
	}).text;
}

describe('getDefaultLanguage', () => {
	it.each([
		['de-CH', 'de'],
		['fr', 'fr'],
		['es-419', 'es'],
		['pt-Latn-BR', 'pt'],
		['sv-SE', 'en'],
		['frr-DE', 'en'],
		['zh-Hant-DE', 'en'],
	])('should map %s to %s', (languageTag, expectedLanguage) => {
		expect(getDefaultLanguage(buildLocale(languageTag))).toBe(expectedLanguage);
	});
});

describe('the language of a message', () => {
	it("should be the device's for a client without one", () => {
		expect(renderMessage({ languageTag: 'de-DE' }).subject).toBe(
			'Zahlungserinnerung: Rechnung INV-1',
		);
	});

	it("should be the client's, also on Free", () => {
		const clients = [buildClient({ language: 'fr' })];
		expect(renderMessage({ languageTag: 'de-DE', isPro: false, clients }).subject).toBe(
			'Rappel\u00a0: facture INV-1',
		);
	});

	it('should select the template', () => {
		const { text } = renderMessage({
			clients: [buildClient({ language: 'nl' })],
			templates: [
				{ stage: 'friendly', language: 'nl', body: 'Hoi' },
				{ stage: 'friendly', language: 'en', body: 'Hi' },
			],
		});
		expect(text).toBe('Hoi');
	});

	it.each([
		['en', 'en-US', 'March 5, 2027: €12,345.50'],
		['en', 'en-GB', '5 March 2027: €12,345.50'],
		['en', 'en-TH', '5 March 2027: €12,345.50'],
		['en', 'en-US-u-ca-buddhist-nu-thai', 'March 5, 2027: €12,345.50'],
		['en', 'de-DE', 'March 5, 2027: €12,345.50'],
		['en', 'th-TH', 'March 5, 2027: €12,345.50'],
		['en', 'fa-IR', 'March 5, 2027: €12,345.50'],
		['de', 'ar-EG', '5. März 2027: 12.345,50\u00a0€'],
		['fr', 'en-US', '5 mars 2027: 12\u202f345,50\u00a0€'],
		['es', 'en-US', '5 de marzo de 2027: 12.345,50\u00a0€'],
		['it', 'en-US', '5 marzo 2027: 12.345,50\u00a0€'],
		['nl', 'en-US', '5 maart 2027: €\u00a012.345,50'],
		['pt', 'pt-BR', '5 de março de 2027: €\u00a012.345,50'],
		['pt', 'pt-PT', '5 de março de 2027: 12\u00a0345,50\u00a0€'],
	] as const)('should format %s on a %s device as %p', (language, languageTag, expectedText) => {
		expect(renderBody('{due_date}: {amount}', language, languageTag, '2027-03-05')).toBe(
			expectedText,
		);
	});

	it.each([
		['de', 'de-AT', '2027-01-20', 'am 20. Jänner 2027 (vor 59 Tagen)'],
		['fr', 'fr-FR', '2027-03-01', 'le 1er mars 2027, il y a 19 jours'],
		['it', 'it-IT', '2027-03-01', 'il 1º marzo 2027, 19 giorni fa'],
		['it', 'it-IT', '2027-03-08', 'l’8 marzo 2027, 12 giorni fa'],
		['it', 'it-IT', '2027-03-11', 'l’11 marzo 2027, 9 giorni fa'],
		['it', 'it-IT', '2027-03-18', 'il 18 marzo 2027, 2 giorni fa'],
		['pt', 'pt-BR', '2027-03-01', 'no dia 1º de março de 2027, há 19 dias'],
		['es', 'es-MX', '2027-03-19', 'ayer, 19 de marzo de 2027'],
	] as const)(
		'should write %s on a %s device for %s as %p',
		(language, languageTag, dueDate, expectedText) => {
			expect(renderBody('{when_due}', language, languageTag, dueDate)).toBe(expectedText);
		},
	);
});
