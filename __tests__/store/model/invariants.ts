import { buildContext } from '@/__tests__/support/builders';
import type { TestStore } from '@/__tests__/support/testStore';
import { createChunkedRepository } from '@/db/chunkedRepository';
import { getQueueItems } from '@/domain/followUp/queue';
import { reconcileAllInvoices } from '@/domain/records/recordUpdates';
import { buildReports } from '@/domain/reports/reports';
import { selectQueue } from '@/store/appState';
import { type Invoice, type RecordCollections, recordCollectionsSchema } from '@/types/records';

// These checks scan the records directly, so that they do not depend on the indexes under test.

export function getActiveIds({ invoices }: RecordCollections): string[] {
	return invoices.filter(({ status }) => status === 'active').map(({ id }) => id);
}

function computeOutstanding({ payments }: RecordCollections, invoice: Invoice): number {
	return payments
		.filter(({ invoiceId }) => invoiceId === invoice.id)
		.reduce((balance, { amountMinor }) => balance - amountMinor, invoice.amountMinor);
}

function expectValidBalance(records: RecordCollections, invoice: Invoice): void {
	const outstandingMinor = computeOutstanding(records, invoice);
	expect(outstandingMinor).toBeGreaterThanOrEqual(0);
	expect(outstandingMinor).toBeLessThanOrEqual(invoice.amountMinor);

	const status = invoice.status === 'archived' ? invoice.archivedFromStatus : invoice.status;
	expect(status).toBe(outstandingMinor === 0 ? 'paid' : 'active');
}

function expectValidPromises(records: RecordCollections): void {
	const promisedIds = records.promises
		.filter(({ state }) => state === 'open')
		.map(({ invoiceId }) => invoiceId);
	expect(promisedIds).toEqual([...new Set(promisedIds)]);
	expect(getActiveIds(records)).toEqual(expect.arrayContaining(promisedIds));

	const brokenIds = records.promises.filter(({ state }) => state === 'broken').map(({ id }) => id);
	const brokenEvents = records.events.filter((event) => event.kind === 'promise_broken');
	expect(brokenEvents.map(({ promiseId }) => promiseId).sort()).toEqual(brokenIds.sort());
}

function expectNoOrphans({
	clients,
	invoices,
	payments,
	promises,
	events,
}: RecordCollections): void {
	const isMissing = (items: { id: string }[], id?: string) =>
		id !== undefined && !items.some((item) => item.id === id);
	expect([
		...invoices.filter(({ clientId }) => isMissing(clients, clientId)),
		...[...payments, ...promises, ...events].filter(({ invoiceId }) =>
			isMissing(invoices, invoiceId),
		),
		...events.filter((event) => 'paymentId' in event && isMissing(payments, event.paymentId)),
		...events.filter((event) => 'promiseId' in event && isMissing(promises, event.promiseId)),
	]).toEqual([]);
}

function expectCurrentDerivedFields(store: TestStore): void {
	const { records, context } = store.getState();
	const reconciledRecords = reconcileAllInvoices(records, buildContext(context));
	expect(reconciledRecords.invoices).toBe(records.invoices);
	expect(reconciledRecords.promises).toBe(records.promises);
}

function expectOneSectionPerActiveInvoice(store: TestStore): void {
	const queuedIds = getQueueItems(selectQueue(store.getState())).map(({ invoice }) => invoice.id);
	expect(queuedIds.sort()).toEqual(getActiveIds(store.getRecords()).sort());
}

function expectNoticesForActiveInvoicesOnly({ services, getRecords }: TestStore): void {
	const notifiedIds = services.notifier.getScheduledNotices().map(({ invoiceId }) => invoiceId);
	const allowedIds = getRecords().settings.notificationsOn ? getActiveIds(getRecords()) : [];
	expect(allowedIds).toEqual(expect.arrayContaining(notifiedIds));
}

function expectAgingToAddUp(store: TestStore): void {
	const { records, context } = store.getState();
	for (const report of buildReports(records, context.today)) {
		const expectedMinor = records.invoices
			.filter(({ status, currency }) => status === 'active' && currency === report.currency)
			.reduce((sum, invoice) => sum + computeOutstanding(records, invoice), 0);
		const agingMinor = report.agingBuckets.reduce(
			(sum, bucket) => sum + bucket.outstandingMinor,
			0,
		);
		expect([agingMinor, report.outstandingMinor]).toEqual([expectedMinor, expectedMinor]);
	}
}

async function expectStorageToEqualMemory({ services, getRecords }: TestStore): Promise<void> {
	const storedRecords = await createChunkedRepository(
		services.storage,
		services.logger,
	).loadRecords();
	expect(JSON.stringify(storedRecords)).toBe(JSON.stringify(getRecords()));
}

export async function expectInvariants(store: TestStore): Promise<void> {
	const records = store.getRecords();
	expect(recordCollectionsSchema.safeParse(records).error).toBeUndefined();
	for (const invoice of records.invoices) expectValidBalance(records, invoice);
	expectValidPromises(records);
	expectNoOrphans(records);
	expectCurrentDerivedFields(store);
	expectOneSectionPerActiveInvoice(store);
	expectNoticesForActiveInvoicesOnly(store);
	expectAgingToAddUp(store);
	await expectStorageToEqualMemory(store);
}
