import { sortInvoices } from '@/domain/invoices/invoiceOrder';
import { getClient, joinInvoiceRecords } from '@/domain/records/recordIndex';
import type { Invoice, InvoiceStatus, RecordCollections } from '@/types/records';
import { memoizeByReference } from '@/utils/memoize';
import { removeAccents } from '@/utils/text';

export type StatusFilter = InvoiceStatus | 'all';

/** Letters that Unicode decomposition does not reduce to what people type. */
const PLAIN_SPELLINGS: Record<string, string> = {
	ß: 'ss',
	æ: 'ae',
	œ: 'oe',
	ø: 'o',
	ł: 'l',
	đ: 'd',
	ı: 'i',
	ς: 'σ',
};
const SPECIAL_CHARACTERS = new RegExp(`[${Object.keys(PLAIN_SPELLINGS).join('')}]`, 'g');

/** Includes the modifier characters that keyboards offer as apostrophes. */
const PUNCTUATION = /[\p{P}`´ʼ]/gu;

function removePunctuation(text: string): string {
	return text.replace(PUNCTUATION, '');
}

function toSearchText(text: string): string {
	return removeAccents(text.toLowerCase()).replace(
		SPECIAL_CHARACTERS,
		(character) => PLAIN_SPELLINGS[character] ?? character,
	);
}

/** Holds every field twice: as it is written, and without punctuation. */
function getInvoiceSearchText(records: RecordCollections, invoice: Invoice): string {
	const { payments, promises, events } = joinInvoiceRecords(records, invoice);
	const client = getClient(records, invoice.clientId);
	const fields = [
		client.name,
		client.contactNote,
		invoice.number.replaceAll(' ', ''),
		invoice.reference,
		invoice.notes,
		invoice.pause?.note,
		...[...payments, ...promises].map(({ note }) => note),
		...events.map(({ summary }) => summary),
	];
	const text = toSearchText(fields.filter(Boolean).join('\n'));
	return `${removePunctuation(text)}\n${text}`;
}

const getSearchIndex = memoizeByReference((records: RecordCollections) =>
	sortInvoices(records.invoices).map((invoice) => ({
		invoice,
		text: getInvoiceSearchText(records, invoice),
	})),
);

/**
 * Returns the invoices whose client, number and notes contain every word of `query`.
 * Case, accents and punctuation are ignored, unless a word is only punctuation, such as `&`.
 */
export function searchInvoices(
	records: RecordCollections,
	query: string,
	statusFilter: StatusFilter,
): Invoice[] {
	const words = toSearchText(query)
		.split(/\s+/)
		.filter(Boolean)
		.map((word) => removePunctuation(word) || word);
	return getSearchIndex(records)
		.filter(({ invoice }) => statusFilter === 'all' || invoice.status === statusFilter)
		.filter(({ text }) => words.every((word) => text.includes(word)))
		.map(({ invoice }) => invoice);
}
