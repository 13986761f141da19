import type { QueryContext } from '@/domain/context';
import { type FieldErrors, ProRequiredError } from '@/domain/errors';
import { assertValid, validateRequiredText } from '@/domain/validation';
import { DEFAULT_MESSAGE_BODIES } from '@/templates/messageTexts';
import {
	MAX_LENGTH,
	type MessageStage,
	type RecordCollections,
	type Template,
} from '@/types/records';

export type Placeholder =
	'client' | 'number' | 'amount' | 'due_date' | 'days_overdue' | 'promised_date';

export type PlaceholderValues = Record<Placeholder, string>;

const PLACEHOLDER_PATTERN = /\{([^{}\n]*)\}/g;
const INVOICE_PLACEHOLDERS: Placeholder[] = ['client', 'number', 'amount', 'due_date'];
const OVERDUE_PLACEHOLDERS: Placeholder[] = [...INVOICE_PLACEHOLDERS, 'days_overdue'];

/** The placeholders that have a value at each stage. */
export const STAGE_PLACEHOLDERS: Record<MessageStage, readonly Placeholder[]> = {
	pre_due: INVOICE_PLACEHOLDERS,
	friendly: OVERDUE_PLACEHOLDERS,
	firm: OVERDUE_PLACEHOLDERS,
	final: OVERDUE_PLACEHOLDERS,
	promise_follow_up: [...OVERDUE_PLACEHOLDERS, 'promised_date'],
};

/** Replaces in one pass, so a value that looks like a placeholder stays as it is. */
export function fillPlaceholders(text: string, values: PlaceholderValues): string {
	const valuesByName = new Map(Object.entries(values));
	return text.replace(
		PLACEHOLDER_PATTERN,
		(token, name: string) => valuesByName.get(name) ?? token,
	);
}

/** On Free, customized texts stay stored but the default texts are used. */
export function getTemplateBody(
	templates: readonly Template[],
	stage: MessageStage,
	isPro: boolean,
): string {
	const customTemplate = templates.find((template) => template.stage === stage);
	return isPro && customTemplate ? customTemplate.body : DEFAULT_MESSAGE_BODIES[stage];
}

function validatePlaceholders({ stage, body }: Template): string | undefined {
	const validTokens = STAGE_PLACEHOLDERS[stage].map((name) => `{${name}}`);
	const tokens = body.match(PLACEHOLDER_PATTERN) ?? [];
	const unknownToken = tokens.find((token) => !validTokens.includes(token));
	return unknownToken && `${unknownToken} isn't a placeholder that this message can fill in`;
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
	template: Template,
	{ isPro }: QueryContext,
): RecordCollections {
	const { stage } = template;
	if (!isPro) throw new ProRequiredError(`editing the template of stage ${stage} requires Pro`);
	assertValid(validateTemplate(template));

	const body = template.body.trim();
	const otherTemplates = records.templates.filter((other) => other.stage !== stage);
	const isDefault = body === DEFAULT_MESSAGE_BODIES[stage];
	const templates = isDefault ? otherTemplates : [...otherTemplates, { stage, body }];
	return { ...records, templates };
}
