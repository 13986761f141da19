import { maxBy } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';

import { findClientByName } from '@/domain/clients/clients';
import { getFileOutstandingMinor } from '@/domain/import/plan/fileValues';
import type { FileInvoice } from '@/domain/import/rows/invoiceReader';
import { getClient } from '@/domain/records/recordIndex';
import type { Invoice, RecordCollections } from '@/types/records';
import { processInBatches, type ProgressHandler, scaleProgress } from '@/utils/batches';
import { groupByKey } from '@/utils/collections';
import { getComparisonKey } from '@/utils/text';

export interface InvoiceMatch {
	fileInvoice: FileInvoice;
	/** Absent for a new client. */
	clientId?: string;
	storedInvoice?: Invoice;
	/** A stored invoice that could be this one under another name, on too little evidence. */
	similarInvoice?: Invoice;
	/** True when the client's invoice with this number belongs to another row. */
	isDuplicate?: boolean;
}

interface MatchState {
	records: RecordCollections;
	unmatchedInvoices: Set<Invoice>;
	/** By the comparison key of a name that a file has used for the client. */
	clientIdsByAlias: Map<string, string>;
	getNameKey: (name: string) => string;
	/** The comparison keys of names that, by the user's choice, belong to no stored client. */
	distinctNameKeys: ReadonlySet<string>;
}

/** A number that more invoices share, as when each client's start at 1, identifies none of them. */
const MAX_CANDIDATE_COUNT = 20;

function getNumberKey(clientKey: string, number: string): string {
	return `${clientKey}\n${getComparisonKey(number)}`;
}

/** Spreadsheets strip leading zeros. */
function getUnpaddedNumber(number: string): string {
	return getComparisonKey(number).replace(/^0+(?=\d+$)/, '');
}

function findClientId(state: MatchState, name: string): string | undefined {
	return (
		findClientByName(state.records.clients, name)?.id ??
		state.clientIdsByAlias.get(state.getNameKey(name))
	);
}

function assignInvoice(state: MatchState, match: InvoiceMatch, invoice: Invoice | undefined): void {
	if (!invoice || !state.unmatchedInvoices.delete(invoice)) return;

	match.storedInvoice = invoice;
	match.clientId = invoice.clientId;
	state.clientIdsByAlias.set(state.getNameKey(match.fileInvoice.clientName), invoice.clientId);
}

/** Matches the rows that have the client name and number that they had in the last file. */
function matchByLastFile(state: MatchState, matches: readonly InvoiceMatch[]): void {
	const invoicesByKey = new Map<string, Invoice>();
	for (const invoice of state.records.invoices) {
		if (!invoice.importedValues) continue;

		const { clientName, number } = invoice.importedValues;
		invoicesByKey.set(`${clientName}\n${number}`, invoice);
		state.clientIdsByAlias.set(state.getNameKey(clientName), invoice.clientId);
	}
	if (invoicesByKey.size === 0) return;

	for (const match of matches) {
		const { clientName, fields } = match.fileInvoice;
		assignInvoice(state, match, invoicesByKey.get(`${clientName}\n${fields.number}`));
	}
}

/** Counts which of these agree: the amount or balance, a date, and the first word of the client's name. */
function countSimilarities(state: MatchState, fileInvoice: FileInvoice, invoice: Invoice): number {
	const { clientName, fields } = fileInvoice;
	const previousValues = invoice.importedValues ?? invoice;
	const storedName = getClient(state.records, invoice.clientId).name;
	const getFirstWord = (name: string): string | undefined => state.getNameKey(name).split(' ')[0];
	const previousAmountMinor =
		invoice.importedValues && !fileInvoice.isAmountStated
			? getFileOutstandingMinor(invoice.importedValues)
			: previousValues.amountMinor;
	return [
		fields.amountMinor === previousAmountMinor && fields.currency === previousValues.currency,
		fields.issueDate === previousValues.issueDate || fields.dueDate === previousValues.dueDate,
		getFirstWord(clientName) === getFirstWord(storedName),
	].filter(Boolean).length;
}

/**
 * Matches rows by their number and values. Two similarities suffice when the client is the same, or
 * when its name has left the file and an unknown one has appeared. Otherwise it takes all three.
 */
async function matchBySimilarity(
	state: MatchState,
	matches: readonly InvoiceMatch[],
	onProgress: ProgressHandler,
): Promise<void> {
	const openMatches = matches.filter(({ storedInvoice }) => !storedInvoice);
	if (openMatches.length === 0 || state.unmatchedInvoices.size === 0) return;

	const listedClientIds = new Set(matches.map(({ clientId }) => clientId));
	const invoicesByNumber = groupByKey([...state.unmatchedInvoices], ({ number }) =>
		getUnpaddedNumber(number),
	);

	function compareCandidates(match: InvoiceMatch): void {
		const candidates = invoicesByNumber.get(getUnpaddedNumber(match.fileInvoice.fields.number));
		if (!candidates || candidates.length > MAX_CANDIDATE_COUNT) return;
		if (state.distinctNameKeys.has(state.getNameKey(match.fileInvoice.clientName))) return;

		const getMargin = (invoice: Invoice): number => {
			const isClientPlausible = match.clientId
				? match.clientId === invoice.clientId
				: !listedClientIds.has(invoice.clientId);
			return countSimilarities(state, match.fileInvoice, invoice) - (isClientPlausible ? 2 : 3);
		};
		const openCandidates = candidates.filter((invoice) => state.unmatchedInvoices.has(invoice));
		const bestCandidate = maxBy(openCandidates, getMargin);
		if (!bestCandidate) return;

		const margin = getMargin(bestCandidate);
		if (margin >= 0) assignInvoice(state, match, bestCandidate);
		else if (margin === -1) match.similarInvoice = bestCandidate;
	}

	await processInBatches(openMatches, compareCandidates, onProgress);
}

/** Pairs each file invoice with its stored invoice and client, if any. No invoice is paired twice. */
export async function matchInvoices(
	records: RecordCollections,
	fileInvoices: readonly FileInvoice[],
	distinctClientNames: readonly string[],
	onProgress: ProgressHandler,
): Promise<InvoiceMatch[]> {
	const state: MatchState = {
		records,
		unmatchedInvoices: new Set(records.invoices),
		clientIdsByAlias: new Map(),
		getNameKey: memoize(getComparisonKey),
		distinctNameKeys: new Set(distinctClientNames.map(getComparisonKey)),
	};
	const matches = fileInvoices.map((fileInvoice): InvoiceMatch => ({ fileInvoice }));
	const getOpenMatches = (): InvoiceMatch[] => matches.filter((match) => !match.storedInvoice);
	const invoicesByKey = new Map<string, Invoice>();
	const addedKeys = new Set<string>();

	function indexInvoice(invoice: Invoice): void {
		invoicesByKey.set(getNumberKey(invoice.clientId, invoice.number), invoice);
	}

	function matchByNumber(match: InvoiceMatch): void {
		const { clientName, fields } = match.fileInvoice;
		match.clientId = findClientId(state, clientName);
		if (!match.clientId) return;
		assignInvoice(state, match, invoicesByKey.get(getNumberKey(match.clientId, fields.number)));
	}

	/** One invoice that is matched by similarity identifies the client of the others. */
	function completeMatch(match: InvoiceMatch): void {
		if (!match.clientId) matchByNumber(match);
		if (!match.clientId || match.storedInvoice) return;

		const key = getNumberKey(match.clientId, match.fileInvoice.fields.number);
		match.isDuplicate = invoicesByKey.has(key) || addedKeys.has(key);
		addedKeys.add(key);
	}

	matchByLastFile(state, matches);
	if (records.clients.length > 0 && getOpenMatches().length > 0) {
		await processInBatches(records.invoices, indexInvoice, scaleProgress(onProgress, 0.2, 0.4));
		await processInBatches(getOpenMatches(), matchByNumber, scaleProgress(onProgress, 0.4, 0.6));
		await matchBySimilarity(state, matches, scaleProgress(onProgress, 0.6, 0.8));
		await processInBatches(getOpenMatches(), completeMatch, scaleProgress(onProgress, 0.8, 1));
	}
	return matches;
}
