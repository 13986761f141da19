import type { Format1Template } from '@/domain/records/migrations/format1';

// Format 1 inferred where the invoice list, the payment instructions and the sender's name belong.
// These are its rules, applied once to write explicit placeholders in the same positions.

/** A last paragraph of at most 60 characters without a placeholder, such as "Thank you". */
const SIGN_OFF_PATTERN = /\n\s*\n([^\s{}](?:[^\n{}]|\n(?!\s*\n)){0,59})$/;
const THROUGH_AMOUNT_PARAGRAPH_PATTERN = /^[\s\S]*?\{amount\}[\s\S]*?(?=\n\s*\n)/;

function hasWholeWords(text: string, words: string): boolean {
	const padWords = (value: string): string => ` ${value} `.replace(/[\s,.!()–—-]+/g, ' ');
	return padWords(text).includes(padWords(words));
}

function appendSignature(signOff: string, senderName: string | undefined): string {
	if (signOff === '') return '{signature}';
	if (!senderName) return `${signOff}\n{signature}`;
	if (hasWholeWords(signOff, senderName)) return signOff;

	const hasComma = !signOff.includes('\n') && /[a-z]$/i.test(signOff);
	return `${signOff}${hasComma ? ',' : ''}\n{signature}`;
}

/** The result has no `language`, because format 1 did not record one. */
export function migrateTemplate(
	template: Format1Template,
	senderName: string | undefined,
): unknown {
	// In format 1, {client} kept a legal suffix.
	const body = template.body.trim().replaceAll('{client}', '{client_full}');
	const signOffMatch = SIGN_OFF_PATTERN.exec(body);
	const content = body.slice(0, signOffMatch?.index);
	const opening = THROUGH_AMOUNT_PARAGRAPH_PATTERN.exec(content)?.[0] ?? content;
	const paragraphs = [
		opening,
		'{invoice_list}',
		content.slice(opening.length).trimStart(),
		'{payment_instructions}',
		appendSignature(signOffMatch?.[1] ?? '', senderName),
	];
	return { ...template, body: paragraphs.filter(Boolean).join('\n\n') };
}
