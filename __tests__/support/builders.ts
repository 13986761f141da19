import { DEFAULT_IS_PRO, DEFAULT_TODAY } from '@/dev/testDefaults';
import type { CommandContext } from '@/domain/context';
import { DEFAULT_SCHEDULE } from '@/domain/followUp/schedule';
import { createEmptyRecords } from '@/domain/records/emptyRecords';
import {
	type WriteOff,
	type Pause,
	type ReminderEvent,
	type Client,
	type Invoice,
	type IsoDate,
	type IsoDateTime,
	type Payment,
	type PaymentPromise,
	type RecordCollections,
	type Settings,
} from '@/types/records';
import { createFormatter } from '@/utils/formatter';

export type RecordOverrides = Partial<Omit<RecordCollections, 'settings'>> & {
	settings?: Partial<Settings>;
};

let generatedIdCount = 0;

/** Returns the instant of a local date and time, so that it falls on `date` in every time zone. */
export function buildTimestamp(date: IsoDate, time = '12:00'): IsoDateTime {
	return new Date(`${date}T${time}`).toISOString();
}

export function buildClient(overrides: Partial<Client> = {}): Client {
	const createdAt = buildTimestamp('2027-02-01');
	return { id: 'client-1', name: 'Acme Studio', createdAt, updatedAt: createdAt, ...overrides };
}

/** EUR 1,000.00, due 2027-03-01. Derived fields such as `status` are not recomputed. */
export function buildInvoice(overrides: Partial<Invoice> = {}): Invoice {
	const createdAt = buildTimestamp('2027-02-01');
	const dueDate = overrides.dueDate ?? '2027-03-01';
	return {
		id: 'invoice-1',
		clientId: 'client-1',
		number: 'INV-1',
		issueDate: dueDate < '2027-02-01' ? dueDate : '2027-02-01',
		dueDate,
		amountMinor: 100_000,
		currency: 'EUR',
		status: 'active',
		sequenceStep: 0,
		createdAt,
		updatedAt: createdAt,
		...overrides,
	};
}

/** 400.00, received and logged on 2027-03-01. */
export function buildPayment(overrides: Partial<Payment> = {}): Payment {
	const date = overrides.date ?? '2027-03-01';
	return {
		id: 'payment-1',
		invoiceId: 'invoice-1',
		date,
		amountMinor: 40_000,
		createdAt: buildTimestamp(date),
		...overrides,
	};
}

/** A discount of 15.00 on 2027-03-01. */
export function buildWriteOff(overrides: Partial<WriteOff> = {}): WriteOff {
	const date = overrides.date ?? '2027-03-01';
	return {
		id: 'write-off-1',
		invoiceId: 'invoice-1',
		date,
		amountMinor: 1500,
		reason: 'discount',
		createdAt: buildTimestamp(date),
		...overrides,
	};
}

/** Open, for the whole outstanding amount by 2027-03-10, recorded on 2027-03-02 at 08:00. */
export function buildPromise(overrides: Partial<PaymentPromise> = {}): PaymentPromise {
	return {
		id: 'promise-1',
		invoiceId: 'invoice-1',
		promisedDate: '2027-03-10',
		state: 'open',
		createdAt: buildTimestamp('2027-03-02', '08:00'),
		...overrides,
	};
}

/** The fields that every kind of event has: on `invoice-1`, on 2027-03-02 at 07:00. */
export function buildEventBase() {
	return {
		id: 'event-1',
		invoiceId: 'invoice-1',
		at: buildTimestamp('2027-03-02', '07:00'),
		summary: '',
	};
}

/** A friendly reminder that used no step. */
export function buildReminderEvent(overrides: Partial<ReminderEvent> = {}): ReminderEvent {
	return {
		...buildEventBase(),
		kind: 'reminder_sent',
		stage: 'friendly',
		previousStep: 0,
		...overrides,
	};
}

/** Snoozed from 2027-03-02 until 2027-03-10. */
export function buildPause(overrides: Partial<Pause> = {}): Pause {
	return {
		reason: 'snoozed',
		startDate: '2027-03-02',
		resumeDate: '2027-03-10',
		earlierDayCount: 0,
		...overrides,
	};
}

/** Collections are empty by default, except that the default client accompanies any invoices. */
export function buildRecords({
	settings,
	...collections
}: RecordOverrides = {}): RecordCollections {
	const emptyRecords = createEmptyRecords('EUR');
	return {
		...emptyRecords,
		clients: collections.invoices?.length ? [buildClient()] : [],
		...collections,
		settings: { ...emptyRecords.settings, ...settings },
	};
}

/** Pro, en-US, at noon on 2027-03-02. `now` and `formatter` follow `today` and `locale`. */
export function buildContext(overrides: Partial<CommandContext> = {}): CommandContext {
	const today = overrides.today ?? DEFAULT_TODAY;
	const locale = overrides.locale ?? {
		languageTag: 'en-US',
		decimalSeparator: '.',
		currency: 'EUR',
	};
	return {
		today,
		now: buildTimestamp(today),
		isPro: DEFAULT_IS_PRO,
		schedule: DEFAULT_SCHEDULE,
		locale,
		formatter: createFormatter({ languageTag: locale.languageTag, today, currencies: ['EUR'] }),
		createId: () => {
			generatedIdCount += 1;
			return `generated-${generatedIdCount}`;
		},
		...overrides,
	};
}
