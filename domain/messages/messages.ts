import type { QueryContext } from '@/domain/context';
import type { MessageInput } from '@/domain/followUp/reminders';
import { getClientLanguage } from '@/domain/messages/languages';
import {
	createDeviceLocalizer,
	createLocalizer,
	type Localizer,
} from '@/domain/messages/localizer';
import { getMessageFacts, type MessageFacts } from '@/domain/messages/messageFacts';
import { fillPlaceholders } from '@/domain/messages/placeholders';
import {
	getPlaceholderValues,
	getShortPlaceholderValues,
	type PlaceholderValues,
} from '@/domain/messages/placeholderValues';
import {
	findTemplate,
	getDefaultBody,
	getShortBody,
	type Placeholder,
} from '@/domain/messages/templates';
import type { MessageVariant } from '@/templates/messages/languageTexts';
import type { Channel, RecordCollections, ReminderStep, Template } from '@/types/records';

export interface Message {
	subject: string;
	text: string;
}

interface Composition {
	facts: MessageFacts;
	/** Replaces the default text, on every channel. */
	template?: Template;
	channel?: Channel;
}

const SECOND_FIRM_STEP: ReminderStep = 3;
const MAX_SHORT_TEXT_LENGTH = 320;

/** A short text has each of these only if it fits. The most useful comes first. */
const OPTIONAL_PLACEHOLDERS: Placeholder[] = [
	'payment_instructions',
	'payment_thanks',
	'last_reminder',
];

/** What follows a template that has no placeholder for it. */
const APPENDED_TOKENS = ['{invoice_list}', '{payment_instructions}'];

function getVariant({ stage, step, promise }: MessageFacts): MessageVariant {
	if (promise?.isPlan) return 'missed_instalment';
	return stage === 'firm' && step === SECOND_FIRM_STEP ? 'second_firm' : stage;
}

function composeSubject(
	facts: MessageFacts,
	values: PlaceholderValues,
	{ texts, formatNumber }: Localizer,
): string {
	if (facts.includedInvoices.length === 0) {
		return fillPlaceholders(texts.variants[getVariant(facts)].subject, values);
	}
	const { subject, finalSubject } = texts.combined;
	const count = formatNumber(facts.includedInvoices.length + 1);
	return fillPlaceholders(facts.stage === 'final' ? finalSubject : subject, { count });
}

function composeText(body: string, values: PlaceholderValues): string {
	const missingTokens = APPENDED_TOKENS.filter((token) => !body.includes(token));
	return fillPlaceholders([body, ...missingTokens].join('\n\n'), values);
}

function composeShortText(facts: MessageFacts, localizer: Localizer): string {
	const body = getShortBody(getVariant(facts), localizer.language);
	const allValues = getShortPlaceholderValues(facts, localizer);
	const values = { ...allValues };
	for (const name of OPTIONAL_PLACEHOLDERS) values[name] = '';

	for (const name of OPTIONAL_PLACEHOLDERS) {
		const longerText = fillPlaceholders(body, { ...values, [name]: allValues[name] });
		if (longerText.length <= MAX_SHORT_TEXT_LENGTH) values[name] = allValues[name];
	}
	return fillPlaceholders(body, values);
}

export function composeMessage(
	{ facts, template, channel }: Composition,
	localizer: Localizer,
): Message {
	const values = getPlaceholderValues(facts, localizer);
	const subject = composeSubject(facts, values, localizer);
	if (template) return { subject, text: composeText(template.body, values) };
	if (channel === 'text' || channel === 'whatsapp') {
		return { subject, text: composeShortText(facts, localizer) };
	}

	const defaultBody = getDefaultBody(getVariant(facts), localizer.language);
	return { subject, text: composeText(defaultBody, values) };
}

/** A template that names only the balance would ask for more than a plan's overdue instalments. */
function isTemplateApplicable({ body }: Template, { promise }: MessageFacts): boolean {
	return !promise?.isPlan || !body.includes('{amount}') || body.includes('{promised_amount}');
}

/** Selects the client's language and its template. On Free, the default texts apply. */
export function buildMessageFromFacts(
	records: RecordCollections,
	{ facts, channel }: Omit<Composition, 'template'>,
	context: QueryContext,
): Message {
	const { isPro, locale } = context;
	const language = getClientLanguage(facts.client, locale);
	const storedTemplate = findTemplate(records.templates, { stage: facts.stage, language }, locale);
	const template =
		isPro && storedTemplate && isTemplateApplicable(storedTemplate, facts)
			? storedTemplate
			: undefined;
	const isLanguageUnknown = template !== undefined && template.language === undefined;
	const localizer = isLanguageUnknown
		? createDeviceLocalizer(context)
		: createLocalizer(records, language, context);
	return composeMessage({ facts, template, channel }, localizer);
}

export function buildMessage(
	records: RecordCollections,
	input: MessageInput,
	context: QueryContext,
): Message {
	const facts = getMessageFacts(records, input, context);
	return buildMessageFromFacts(records, { facts, channel: input.channel }, context);
}
