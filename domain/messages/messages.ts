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

/** What a short text omits, in this order, while it exceeds MAX_SHORT_TEXT_LENGTH. */
const OMISSIBLE_PLACEHOLDERS: Placeholder[] = [
	'last_reminder',
	'payment_thanks',
	'payment_instructions',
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
	const values = getShortPlaceholderValues(facts, localizer);
	for (const name of OMISSIBLE_PLACEHOLDERS) {
		if (fillPlaceholders(body, values).length > MAX_SHORT_TEXT_LENGTH) values[name] = '';
	}
	return fillPlaceholders(body, values);
}

export function composeMessage(
	records: RecordCollections,
	{ facts, template, channel }: Composition,
	context: QueryContext,
): Message {
	const language = getClientLanguage(facts.client, context.locale);
	const isLanguageUnknown = template !== undefined && template.language === undefined;
	const localizer = isLanguageUnknown
		? createDeviceLocalizer(context)
		: createLocalizer(records, language, context);
	const values = getPlaceholderValues(facts, localizer);
	const subject = composeSubject(facts, values, localizer);

	if (template) return { subject, text: composeText(template.body, values) };
	if (channel === 'text' || channel === 'whatsapp') {
		return { subject, text: composeShortText(facts, localizer) };
	}
	return { subject, text: composeText(getDefaultBody(getVariant(facts), language), values) };
}

/** On Free, customized templates stay stored but the default texts apply. */
export function findActiveTemplate(
	records: RecordCollections,
	{ stage, client }: MessageFacts,
	{ isPro, locale }: QueryContext,
): Template | undefined {
	if (!isPro) return undefined;
	const language = getClientLanguage(client, locale);
	return findTemplate(records.templates, { stage, language }, locale);
}

export function buildMessage(
	records: RecordCollections,
	input: MessageInput,
	context: QueryContext,
): Message {
	const facts = getMessageFacts(records, input, context);
	const template = findActiveTemplate(records, facts, context);
	return composeMessage(records, { facts, template, channel: input.channel }, context);
}
