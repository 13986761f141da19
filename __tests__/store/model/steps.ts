import fc from 'fast-check';

import type { TestStore } from '@/__tests__/support/testStore';
import { getAvailableStages } from '@/domain/followUp/stages';
import { findLastSentReminder } from '@/domain/history/events';
import { getOutstandingMinor } from '@/domain/invoices/balance';
import type { InvoiceInput } from '@/domain/invoices/invoiceValidation';
import { allocatePayment, getPayableInvoices } from '@/domain/payments/splitPayments';
import { findKeepablePromise } from '@/domain/promises/promiseState';
import { type InvoiceRecords, joinInvoiceRecords } from '@/domain/records/recordIndex';
import type { RecordChange } from '@/domain/records/undo';
import type { RecordActions } from '@/store/recordActions';
import { addCalendarDays, getEarlierDate } from '@/utils/calendar';

/** The step needs a record that does not exist. */
export class NoCandidateError extends Error {
	override name = 'NoCandidateError';
}

/** Random values, which each step interprets against the current records. */
export const stepValuesArbitrary = fc.record({
	index: fc.nat(59),
	dayOffset: fc.integer({ min: -3, max: 12 }),
	amountMinor: fc.constantFrom(0, 1, 100, 200, 300, 600),
	isAlternative: fc.boolean(),
});

export type StepValues =
	typeof stepValuesArbitrary extends fc.Arbitrary<infer Values> ? Values : never;
type StepContext = ReturnType<typeof createStepContext>;
export type RunStep = (context: StepContext) => Promise<unknown>;

export function createStepContext(store: TestStore, changes: RecordChange[], values: StepValues) {
	const { records, context } = store.getState();

	function pickItem<Item>(items: readonly Item[]): Item {
		const item = items[values.index % items.length];
		if (item === undefined) throw new NoCandidateError('items is empty');
		return item;
	}

	/** Prefers an invoice that the step applies to, and otherwise exercises the step's guards. */
	function pickInvoice(isPreferred = ({ invoice }: InvoiceRecords) => invoice.status === 'active') {
		const candidates = records.invoices.map((invoice) => joinInvoiceRecords(records, invoice));
		const preferredCandidates = candidates.filter(isPreferred);
		const candidate = pickItem(preferredCandidates.length > 0 ? preferredCandidates : candidates);
		return { ...candidate, id: candidate.invoice.id };
	}

	const date = addCalendarDays(context.today, values.dayOffset);
	const pastDate = addCalendarDays(context.today, -values.dayOffset);
	return {
		...store,
		...values,
		records,
		changes,
		today: context.today,
		date,
		pastDate,
		pickItem,
		pickInvoice,
	};
}

function buildNewInput({
	services,
	index,
	amountMinor,
	pastDate,
	pickItem,
}: StepContext): InvoiceInput {
	return {
		id: services.createId(),
		client: { name: pickItem(['Acme', 'acme', 'Birch']) },
		number: `N-${index}`,
		issueDate: '2026-01-01',
		dueDate: pastDate,
		amountMinor: amountMinor * 2,
		currency: pickItem(['EUR', 'EUR', 'EUR', 'JPY', 'BHD']),
	};
}

const ACTION_STEPS: Record<keyof RecordActions, RunStep> = {
	saveInvoice: (step) => step.actions.saveInvoice(buildNewInput(step)),
	archiveInvoice: ({ actions, records, pickItem }) =>
		actions.archiveInvoice(pickItem(records.invoices).id),
	unarchiveInvoice: ({ actions, pickInvoice }) =>
		actions.unarchiveInvoice(pickInvoice(({ invoice }) => invoice.status === 'archived').id),
	deleteInvoice: ({ actions, records, pickItem }) =>
		actions.deleteInvoice(pickItem(records.invoices).id),
	logPayment: ({ actions, pickInvoice, pastDate, amountMinor, isAlternative }) =>
		actions.logPayment({
			invoiceId: pickInvoice().id,
			date: pastDate,
			amountMinor: isAlternative ? getOutstandingMinor(pickInvoice()) : amountMinor,
		}),
	logSplitPayment({ actions, records, pickInvoice, pickItem, today, pastDate, amountMinor }) {
		const { balances } = pickItem(
			getPayableInvoices(records, pickInvoice().invoice.clientId, today),
		);
		const allocations = allocatePayment(balances, amountMinor * 3).filter(
			(allocation) => allocation.amountMinor > 0,
		);
		return actions.logSplitPayment({ allocations, date: pastDate });
	},
	importInvoices(step) {
		const fields = buildNewInput(step);
		const invoice = {
			lineNumbers: [2],
			clientName: 'Birch',
			fields,
			paidMinor: 0,
			promisedDate: step.date,
			isArchived: step.isAlternative,
		};
		const repeatedFields = { ...fields, number: 'R-1', amountMinor: 600, currency: 'EUR' };
		const repeatedInvoice = {
			...invoice,
			fields: repeatedFields,
			paidMinor: step.amountMinor,
			isArchived: false,
		};
		const invoices = fields.amountMinor > 0 ? [invoice, repeatedInvoice] : [repeatedInvoice];
		return step.actions.importInvoices({ invoices, shouldLogDifferences: true });
	},
	deletePayment({ actions, records, pickItem, isAlternative }) {
		const { id, invoiceId } = pickItem(records.payments);
		return actions.deletePayment({ invoiceId, paymentId: id, shouldArchive: isAlternative });
	},
	savePromise: ({ actions, pickInvoice, date, amountMinor, isAlternative }) =>
		actions.savePromise({
			invoiceId: pickInvoice().id,
			promisedDate: date,
			amountMinor: isAlternative ? undefined : amountMinor,
		}),
	clearPromise: ({ actions, records, pickItem }) =>
		actions.clearPromise(pickItem(records.promises).invoiceId),
	markPromiseKept: ({ actions, pickInvoice }) =>
		actions.markPromiseKept(
			pickInvoice((candidate) => findKeepablePromise(candidate) !== undefined).id,
		),
	markMessageSent: ({ actions, records, pickInvoice, pickItem, today, isAlternative }) =>
		actions.markMessageSent({
			invoiceId: pickInvoice().id,
			stage: pickItem(getAvailableStages(pickInvoice(), today)),
			includedInvoiceIds: isAlternative ? records.invoices.map(({ id }) => id) : [],
		}),
	removeLastReminder({ actions, pickInvoice }) {
		const { id, events } = pickInvoice(({ invoice }) => invoice.sequenceStep > 0);
		return actions.removeLastReminder({
			invoiceId: id,
			eventId: findLastSentReminder(events)?.id ?? '',
		});
	},
	pauseInvoice: ({ actions, pickInvoice, date, isAlternative }) =>
		actions.pauseInvoice({
			invoiceId: pickInvoice().id,
			reason: isAlternative ? 'disputed' : 'snoozed',
			resumeDate: date,
		}),
	resumeInvoice: ({ actions, pickInvoice }) =>
		actions.resumeInvoice(pickInvoice(({ invoice }) => invoice.pause !== undefined).id),
	addNote: ({ actions, records, pickItem }) =>
		actions.addNote({ invoiceId: pickItem(records.invoices).id, text: 'Called "again" 🎉' }),
	saveClient: ({ actions, index }) =>
		actions.saveClient({ id: `client-${index % 3}`, name: `Client ${index}` }),
	deleteClient: ({ actions, records, pickItem }) =>
		actions.deleteClient(pickItem(records.clients).id),
	saveTemplate: ({ actions, index }) =>
		actions.saveTemplate({ stage: 'firm', body: `Pay {amount} ${index}` }),
	saveSenderDetails: ({ actions, pickItem }) =>
		actions.saveSenderDetails({ senderName: pickItem(['', 'Elm Design']) }),
	updateSettings: ({ actions, pickItem, isAlternative }) =>
		actions.updateSettings({
			reminderTime: pickItem(['00:00', '09:00', '23:59']),
			promiseRemindersOn: isAlternative,
		}),
	undoChange: ({ actions, changes, pickItem }) => actions.undoChange(pickItem(changes.slice(-4))),
	restoreRecords: ({ actions, changes, pickItem }) =>
		actions.restoreRecords(pickItem(changes).before),
	eraseRecords: ({ actions }) => actions.eraseRecords(),
};

export const STEPS: Record<string, RunStep> = {
	...ACTION_STEPS,
	editInvoice(step) {
		const input = buildNewInput(step);
		const { id, currency } = step.pickItem(step.records.invoices);
		return step.actions.saveInvoice({
			...input,
			id,
			currency: step.isAlternative ? input.currency : currency,
		});
	},
	payPromisedAmount({ actions, records, pickItem, today }) {
		const partialPromises = records.promises.filter(({ amountMinor }) => amountMinor !== undefined);
		const { invoiceId, promisedDate, amountMinor = 0 } = pickItem(partialPromises.slice(-1));
		return actions.logPayment({
			invoiceId,
			amountMinor,
			date: getEarlierDate(promisedDate, today),
		});
	},
	changeDay({ services, actions, date, isAlternative }) {
		services.setNow(`${date}T${isAlternative ? '00:00' : '15:30'}`);
		return actions.refreshApp();
	},
	changeTier({ services, actions, isAlternative }) {
		services.billing.setProEntitlement(isAlternative);
		return actions.refreshEntitlement();
	},
	switchNotifications: ({ actions, pickItem }) =>
		actions.setNotificationsOn(pickItem([true, true, false])),
};

/** How often a step is chosen, relative to `DEFAULT_STEP_WEIGHT`. */
export const STEP_WEIGHTS: Record<string, number> = {
	saveInvoice: 16,
	logPayment: 16,
	savePromise: 12,
	markMessageSent: 12,
	changeDay: 12,
	payPromisedAmount: 8,
	markPromiseKept: 8,
	eraseRecords: 1,
	restoreRecords: 2,
};
export const DEFAULT_STEP_WEIGHT = 4;
