import type { QueryContext } from '@/domain/context';
import { type FieldErrors, ProRequiredError } from '@/domain/errors';
import { getDefaultLanguage } from '@/domain/messages/languages';
import { findInvalidPlaceholder } from '@/domain/messages/placeholders';
import { assertValid, validateRequiredText } from '@/domain/validation';
import { TEXTS_BY_LANGUAGE } from '@/templates/messages/allTexts';
import type { MessageVariant } from '@/templates/messages/languageTexts';
import type { DeviceLocale } from '@/types/locale';
import {
	MAX_LENGTH,
	type MessageLanguage,
	type MessageStage,
	type RecordCollections,
	type Template,
} from '@/types/records';

const PLACEHOLDERS = [
	'client',
	'amount',
	'number',
	'reference',
	'invoice',
	'due_date',
	'when_due',
	'days_overdue',
	'pay_by',
	'promised_date',
	'promised_amount',
	'payment_thanks',
	'last_reminder',
	'invoice_list',
	'payment_instructions',
	'sign_off',
	'signature',
	'client_full',
] as const;

export type Placeholder = (typeof PLACEHOLDERS)[number];
export type TemplateInput = Required<Template>;
export type TemplateKey = Omit<TemplateInput, 'body'>;

const PROMISE_PLACEHOLDERS: Placeholder[] = ['promised_date', 'promised_amount'];

const UNAVAILABLE_PLACEHOLDERS: Record<MessageStage, readonly Placeholder[]> = {
	pre_due: [...PROMISE_PLACEHOLDERS, 'days_overdue', 'pay_by'],
	friendly: PROMISE_PLACEHOLDERS,
	firm: PROMISE_PLACEHOLDERS,
	final: PROMISE_PLACEHOLDERS,
	promise_follow_up: [],
};

/** Returns the placeholders that have a meaning at `stage`. */
export function getStagePlaceholders(stage: MessageStage): Placeholder[] {
	return PLACEHOLDERS.filter((name) => !UNAVAILABLE_PLACEHOLDERS[stage].includes(name));
}

export function getDefaultBody(variant: MessageVariant, language: MessageLanguage): string {
	const { phrases, variants } = TEXTS_BY_LANGUAGE[language];
	const { opening, request } = variants[variant];
	return [
		phrases.greeting,
		opening,
		'{invoice_list}',
		request,
		'{payment_instructions}',
		'{sign_off}',
	].join('\n\n');
}

export function getShortBody(variant: MessageVariant, language: MessageLanguage): string {
	const { phrases, variants } = TEXTS_BY_LANGUAGE[language];
	const firstLine = `${phrases.greeting} ${variants[variant].short}`;
	return [firstLine, '{invoice_list}', '{payment_instructions}', '{signature}'].join('\n');
}

/** A template without a language serves the default language of `locale`. */
function isTemplateFor(template: Template, key: TemplateKey, locale: DeviceLocale): boolean {
	const language = template.language ?? getDefaultLanguage(locale);
	return template.stage === key.stage && language === key.language;
}

/** Two can match after the device's language has changed. The one that was saved last applies. */
export function findTemplate(
	templates: readonly Template[],
	key: TemplateKey,
	locale: DeviceLocale,
): Template | undefined {
	return templates.findLast((template) => isTemplateFor(template, key, locale));
}

/** Returns true when `template` has no language, so its placeholders are English and not `language`. */
export function hasLanguageMismatch(template: Template, language: MessageLanguage): boolean {
	return template.language === undefined && language !== 'en';
}

function validatePlaceholders({ stage, body }: Template): string | undefined {
	const token = findInvalidPlaceholder(body, getStagePlaceholders(stage));
	if (!token) return undefined;
	if (token.startsWith('{{')) return `${token} isn't a placeholder. Use one pair of braces.`;
	return `${token} isn't a placeholder that this message can fill in`;
}

export function validateTemplate(template: Template): FieldErrors {
	return {
		body:
			validateRequiredText(template.body, MAX_LENGTH.templateBody, 'Enter a message') ??
			validatePlaceholders(template),
	};
}

/** Saving the default text removes the customized one. */
export function saveTemplate(
	records: RecordCollections,
	input: TemplateInput,
	{ isPro, locale }: QueryContext,
): RecordCollections {
	const { stage, language } = input;
	if (!isPro) throw new ProRequiredError(`editing the template of stage ${stage} requires Pro`);
	assertValid(validateTemplate(input));

	const body = input.body.trim();
	const otherTemplates = records.templates.filter((other) => !isTemplateFor(other, input, locale));
	const isDefault = body === getDefaultBody(stage, language);
	const templates = isDefault ? otherTemplates : [...otherTemplates, { stage, language, body }];
	return { ...records, templates };
}
