import { memoize } from 'es-toolkit/function';

import { buildContext, buildInvoice, buildRecords } from '@/__tests__/support/builders';
import { buildLocale } from '@/__tests__/support/renderMessage';
import { MESSAGE_LANGUAGES } from '@/domain/messages/languages';
import { createLocalizer } from '@/domain/messages/localizer';
import type { MessageFacts } from '@/domain/messages/messageFacts';
import { composeMessage } from '@/domain/messages/messages';
import type { MessageLanguage } from '@/types/records';

const LANGUAGE_TAGS = ['en-GB-u-ca-buddhist', 'de-DE', 'th-TH', 'fa-IR', 'ar-EG'];
const CHANNELS = ['email', 'text', 'whatsapp'] as const;

const invoice = buildInvoice({ number: 'INV-0142', dueDate: '2027-09-08' });
const promise = { promisedDate: '2027-09-20', overdueMinor: 40_000 };

const VARIANT_FACTS: (Partial<MessageFacts> & Pick<MessageFacts, 'stage' | 'today'>)[] = [
	{ stage: 'pre_due', today: '2027-09-05' },
	{ stage: 'pre_due', today: '2027-09-08' },
	{ stage: 'friendly', today: '2027-09-09' },
	{ stage: 'firm', step: 2, today: '2027-09-09' },
	{ stage: 'firm', step: 3, today: '2027-09-23' },
	{ stage: 'final', today: '2027-11-09' },
	{ stage: 'promise_follow_up', today: '2027-09-21', promise: { ...promise, isPlan: false } },
	{ stage: 'promise_follow_up', today: '2027-09-21', promise: { ...promise, isPlan: true } },
];

const ALL_OPTIONAL_FACTS: Partial<MessageFacts> = {
	invoice: { ...invoice, reference: 'PO 7731' },
	sender: { senderName: 'Elm Design', paymentInstructions: 'IBAN DE00 0000 0000 0000 0000 00' },
	receivedMinor: 90_000,
	lastReminderDate: '2027-09-04',
	includedInvoices: [
		{ invoice: buildInvoice({ currency: 'USD' }), outstandingMinor: 700, receivedMinor: 0 },
	],
};

/** None of the optional facts, each one alone, and all together. */
const OPTIONAL_FACT_SETS: Partial<MessageFacts>[] = [
	{},
	...Object.entries(ALL_OPTIONAL_FACTS).map(([name, value]) => ({ [name]: value })),
	ALL_OPTIONAL_FACTS,
];

function getFactSets(): MessageFacts[] {
	const client = { name: 'Northfield Studio' };
	const baseFacts = {
		client,
		invoice,
		sender: {},
		outstandingMinor: 230_000,
		receivedMinor: 0,
		includedInvoices: [],
	};
	return VARIANT_FACTS.flatMap((variantFacts) =>
		OPTIONAL_FACT_SETS.map((optionalFacts) => ({
			...baseFacts,
			...variantFacts,
			...optionalFacts,
		})),
	);
}

const renderDrafts = memoize((language: MessageLanguage) =>
	LANGUAGE_TAGS.flatMap((languageTag) => {
		const context = buildContext({ locale: buildLocale(languageTag) });
		const localizer = createLocalizer(buildRecords(), language, context);
		return getFactSets().flatMap((facts) =>
			CHANNELS.map((channel) => ({
				facts,
				channel,
				...composeMessage({ facts, channel }, localizer),
			})),
		);
	}),
);

function findMatchingText(language: MessageLanguage, pattern: RegExp) {
	return renderDrafts(language)
		.flatMap(({ subject, text }) => [subject, text])
		.find((text) => pattern.test(text));
}

describe.each(MESSAGE_LANGUAGES)('every default draft in %s', (language) => {
	it.each([
		['a leftover placeholder', /[{}]|undefined|NaN/],
		['a gap', /^\s|\s$| {2}| \n|\n |\n{3}|\(\)| [.,]|[.,]{2}/],
		['non-Latin digits or a non-Gregorian year', /[\u0600-\u0e7f]|2570|1406/],
		[
			'a legal term',
			/legal|court\b|collection|mahn|verzug|inkasso|demeure|huissier|requerimiento|\bmora\b|diffida|gebreke|aanmaning|incasso|interpela|judici/i,
		],
	])('should be free of %s', (_fault, pattern) => {
		expect(findMatchingText(language, pattern)).toBeUndefined();
	});

	it.each<[string, (facts: MessageFacts) => string | undefined]>([
		['invoice number', (facts) => facts.invoice.number],
		['reference', (facts) => facts.invoice.reference],
		['sender', (facts) => facts.sender.senderName],
	])('should name the %s', (_name, getValue) => {
		expect(
			renderDrafts(language).find(({ facts, text }) => !text.includes(getValue(facts) ?? '')),
		).toBeUndefined();
	});

	it('should have at most 320 characters as a text or WhatsApp message', () => {
		const shortDrafts = renderDrafts(language).filter(({ channel }) => channel !== 'email');
		expect(shortDrafts.find(({ text }) => text.length > 320)?.text).toBeUndefined();
	});
});

describe('every default draft', () => {
	it.each(['de', 'fr', 'es', 'it', 'nl', 'pt'] as const)(
		'should have no English in %s',
		(language) => {
			const englishWords =
				/\b(hello|invoices?|pay|payment|due|overdue|days?|ago|and|the|by|thank|please|reminder|today|yesterday|march)\b/i;
			expect(findMatchingText(language, englishWords)).toBeUndefined();
		},
	);

	it('should have a no-break space before double punctuation in French', () => {
		expect(findMatchingText('fr', /[^\u00a0][:;?!]/)).toBeUndefined();
	});
});
