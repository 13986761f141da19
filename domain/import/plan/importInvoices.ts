import { memoize } from 'es-toolkit/function';

import { buildClientRecord } from '@/domain/clients/clients';
import type { CommandContext } from '@/domain/context';
import {
	addExclusionKeys,
	getExclusionKeys,
	rememberLayout,
} from '@/domain/import/plan/importMemory';
import {
	buildAddedInvoice,
	buildUpdatedInvoice,
	type ImportContext,
} from '@/domain/import/plan/itemRecords';
import { type ImportPlan, planImport } from '@/domain/import/plan/plan';
import type { ChangeItem, NewItem } from '@/domain/import/plan/planItems';
import { type ItemChoices, selectItems } from '@/domain/import/plan/selection';
import { assertWithinFreeLimit } from '@/domain/invoices/limits';
import { reconcileInvoice } from '@/domain/records/reconcile';
import type { InvoiceRecords } from '@/domain/records/recordIndex';
import { replaceInvoiceRecords } from '@/domain/records/recordUpdates';
import {
	type Client,
	type Invoice,
	MAX_EXCLUDED_KEY_COUNT,
	type RecordCollections,
} from '@/types/records';
import type { ImportAnswers } from '@/types/records/importAnswers';
import { processInBatches, type ProgressHandler } from '@/utils/batches';
import { indexById, replaceItems } from '@/utils/collections';
import { getComparisonKey } from '@/utils/text';

export interface ImportInput {
	plan: ImportPlan;
	choices: ItemChoices;
	/** Remembered for the next file with this layout. */
	answers: ImportAnswers;
	onProgress: ProgressHandler;
}

async function applyItems(
	records: RecordCollections,
	items: readonly ChangeItem[],
	context: ImportContext,
	onProgress: ProgressHandler,
): Promise<RecordCollections> {
	const updatedInvoices: InvoiceRecords[] = [];
	const editedClientsById = new Map<string, Client>();
	const newClientsByName = new Map<string, Client>();
	const getNameKey = memoize(getComparisonKey);

	function resolveClientId({ clientId, values: { clientName: name, email } }: NewItem): string {
		if (clientId) return clientId;

		const nameKey = getNameKey(name);
		const client =
			newClientsByName.get(nameKey) ?? buildClientRecord({ id: context.createId(), name }, context);
		client.email ??= email;
		newClientsByName.set(nameKey, client);
		return client.id;
	}

	function applyItem(item: ChangeItem): void {
		if (item.kind === 'client') {
			if (item.field === 'alias') return;

			const client = editedClientsById.get(item.client.id) ?? item.client;
			editedClientsById.set(client.id, {
				...client,
				[item.field]: item.value,
				updatedAt: context.now,
			});
			return;
		}

		const invoiceRecords =
			item.kind === 'new'
				? buildAddedInvoice(item, resolveClientId(item), context)
				: buildUpdatedInvoice(item, context);
		updatedInvoices.push(reconcileInvoice(invoiceRecords, context));
	}

	await processInBatches(items, applyItem, onProgress);

	const clients = replaceItems(records.clients, ({ id }) => editedClientsById.has(id), [
		...editedClientsById.values(),
		...newClientsByName.values(),
	]);
	const invoiceIds = new Set(updatedInvoices.map(({ invoice }) => invoice.id));
	return replaceInvoiceRecords({ ...records, clients }, invoiceIds, updatedInvoices);
}

/** Stores what the file says about the stored invoices that the import does not change. */
function rememberFileValues(
	records: RecordCollections,
	{ unchangedItems }: ImportPlan,
	declinedItems: readonly ChangeItem[],
): RecordCollections {
	const replacements: Invoice[] = [];
	for (const { invoice, values } of unchangedItems) {
		if (values)
			replacements.push({ ...invoice, importedValues: values, declinedValues: undefined });
	}
	for (const item of declinedItems) {
		if (item.kind === 'changed')
			replacements.push({ ...item.stored.invoice, declinedValues: item.values });
	}

	const replacementsById = indexById(replacements);
	const invoices = replaceItems(
		records.invoices,
		({ id }) => replacementsById.has(id),
		replacements,
	);
	return { ...records, invoices };
}

function excludeNewItems(
	records: RecordCollections,
	items: readonly ChangeItem[],
): RecordCollections {
	const newItems = items.filter((item) => item.kind === 'new').slice(0, MAX_EXCLUDED_KEY_COUNT);
	const keys = newItems.flatMap(({ values, clientId }) => getExclusionKeys(values, clientId));
	return addExclusionKeys(records, keys);
}

/** Plans again if the records have changed since `input.plan`, so a repeated call adds nothing. */
export async function importInvoices(
	records: RecordCollections,
	input: ImportInput,
	context: CommandContext,
): Promise<RecordCollections> {
	const { choices, answers, onProgress } = input;
	const plan =
		input.plan.records === records
			? input.plan
			: await planImport(records, input.plan.input, context, () => onProgress(0));
	const { items, excessCount } = selectItems(plan, choices, context);
	const importContext = { ...context, previousImportDate: plan.previousImportDate };
	const updatedRecords = await applyItems(records, [...items], importContext, onProgress);
	assertWithinFreeLimit(records.invoices, updatedRecords.invoices, context.isPro);
	await onProgress(1);

	const declinedItems = plan.changeItems.filter(({ key }) => choices.get(key) === false);
	const nextRecords = rememberLayout(
		rememberFileValues(updatedRecords, plan, declinedItems),
		plan.input.layoutKey,
		{ sourceId: plan.sourceId, importDate: context.today, answers },
	);
	// Above the Free limit, the user deselects an invoice only to make room for another.
	return excessCount > 0 ? nextRecords : excludeNewItems(nextRecords, declinedItems);
}
