import { expectValidBalances } from '@/__tests__/store/model/balanceInvariants';
import { buildContext } from '@/__tests__/support/builders';
import type { TestStore } from '@/__tests__/support/testStore';
import { createChunkedRepository } from '@/db/chunkedRepository';
import { getQueueItems } from '@/domain/followUp/queue';
import { createEmptyRecords } from '@/domain/records/emptyRecords';
import { reconcileAllInvoices, refreshDerivedFields } from '@/domain/records/recordUpdates';
import { selectQueue } from '@/store/appState';
import { type IsoDate, type RecordCollections, recordCollectionsSchema } from '@/types/records';
import { addCalendarDays } from '@/utils/calendar';

// These checks scan the records directly, so that they do not depend on the indexes under test.

const FUTURE_DAY_COUNTS = [1, 9, 400];

export function getActiveIds({ invoices }: RecordCollections): string[] {
	return invoices.filter(({ status }) => status === 'active').map(({ id }) => id);
}

function expectValidPromises(records: RecordCollections, today: IsoDate): void {
	const promisedIds = records.promises
		.filter(({ state }) => state === 'open')
		.map(({ invoiceId }) => invoiceId);
	expect(promisedIds).toEqual([...new Set(promisedIds)]);
	expect(getActiveIds(records)).toEqual(expect.arrayContaining(promisedIds));

	for (const { id, state, promisedDate, plan } of records.promises) {
		const brokenEvents = records.events.filter(
			(event) => event.kind === 'promise_broken' && event.promiseId === id,
		);
		if (state === 'open') expect(promisedDate >= today).toBe(true);
		if (!plan) expect(brokenEvents).toHaveLength(state === 'broken' ? 1 : 0);
	}
}

function expectNoOrphans({
	clients,
	invoices,
	payments,
	writeOffs,
	promises,
	events,
}: RecordCollections): void {
	const isMissing = (items: { id: string }[], id?: string) =>
		id !== undefined && !items.some((item) => item.id === id);
	expect([
		...invoices.filter(({ clientId }) => isMissing(clients, clientId)),
		...[...payments, ...writeOffs, ...promises, ...events].filter(({ invoiceId }) =>
			isMissing(invoices, invoiceId),
		),
		...events.filter((event) => 'paymentId' in event && isMissing(payments, event.paymentId)),
		...events.filter((event) => 'writeOffId' in event && isMissing(writeOffs, event.writeOffId)),
		...events.filter((event) => 'promiseId' in event && isMissing(promises, event.promiseId)),
	]).toEqual([]);
}

function expectCurrentDerivedFields(store: TestStore): void {
	const { records, context } = store.getState();
	const reconciledRecords = reconcileAllInvoices(records, buildContext(context));
	expect(reconciledRecords.invoices).toBe(records.invoices);
	expect(reconciledRecords.promises).toBe(records.promises);
	expect(reconciledRecords.events).toBe(records.events);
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

function expectNoTraceOfFutureDates(store: TestStore): void {
	const { records, context } = store.getState();
	for (const dayCount of FUTURE_DAY_COUNTS) {
		const futureContext = buildContext({
			...context,
			today: addCalendarDays(context.today, dayCount),
			createId: store.services.createId,
		});
		const futureRecords = refreshDerivedFields(records, futureContext);
		expect(refreshDerivedFields(futureRecords, buildContext(context))).toEqual(records);
	}
}

async function expectStorageToEqualMemory({ services, getRecords }: TestStore): Promise<void> {
	const storedRecords = await createChunkedRepository(
		services.storage,
		services.logger,
	).loadRecords();
	const emptyRecords = createEmptyRecords(services.getLocale().currency);
	expect(JSON.stringify(storedRecords ?? emptyRecords)).toBe(JSON.stringify(getRecords()));
}

export async function expectInvariants(store: TestStore): Promise<void> {
	const records = store.getRecords();
	expect(recordCollectionsSchema.safeParse(records).error).toBeUndefined();
	expectValidBalances(store);
	expectValidPromises(records, store.getState().context.today);
	expectNoOrphans(records);
	expectCurrentDerivedFields(store);
	expectOneSectionPerActiveInvoice(store);
	expectNoticesForActiveInvoicesOnly(store);
	expectNoTraceOfFutureDates(store);
	await expectStorageToEqualMemory(store);
}
