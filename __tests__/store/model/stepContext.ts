import fc from 'fast-check';

import type { TestStore } from '@/__tests__/support/testStore';
import type { InvoiceInput } from '@/domain/invoices/invoiceValidation';
import { type InvoiceRecords, joinInvoiceRecords } from '@/domain/records/recordIndex';
import type { RecordChange } from '@/domain/records/undo';
import { addCalendarDays } from '@/utils/calendar';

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

export function buildNewInput({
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
