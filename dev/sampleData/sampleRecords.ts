import type { RecordInput } from '@/dev/recordInput';
import { SAMPLE_CLIENTS } from '@/dev/sampleData/sampleClients';
import {
	SAMPLE_INVOICES,
	type SampleActivity,
	type SampleInvoice,
} from '@/dev/sampleData/sampleInvoices';
import { saveClient } from '@/domain/clients/clients';
import type { CommandContext } from '@/domain/context';
import { logCall } from '@/domain/followUp/calls';
import { pauseInvoice } from '@/domain/followUp/pauses';
import { markMessageSent } from '@/domain/followUp/reminders';
import { DEFAULT_SCHEDULE } from '@/domain/followUp/schedule';
import { DEFAULT_PAYMENT_TERM_DAYS } from '@/domain/forms/invoiceTerms';
import { addNote } from '@/domain/history/notes';
import { archiveInvoice, saveInvoice } from '@/domain/invoices/invoices';
import { logPayment } from '@/domain/payments/payments';
import { writeOffInvoice } from '@/domain/payments/writeOffs';
import { savePromise } from '@/domain/promises/promises';
import { createEmptyRecords } from '@/domain/records/emptyRecords';
import { getClient } from '@/domain/records/recordIndex';
import type { DeviceLocale } from '@/types/locale';
import type { Invoice, IsoDate, RecordCollections } from '@/types/records';
import { addCalendarDays, toLocalInstant } from '@/utils/calendar';
import { createFormatter } from '@/utils/formatter';

const MAIN_CURRENCY = 'USD';
const BACKUP_DAY = -6;
const CLIENT_CREATION_DAY = -210;
const ACTIVITY_TIME = '16:12';

/** Returns the context of the date that is `day` days from today. */
type GetContext = (day: number) => CommandContext;

function applyActivity(
	records: RecordCollections,
	{ id: invoiceId, clientId, amountMinor }: Pick<Invoice, 'id' | 'clientId' | 'amountMinor'>,
	activity: SampleActivity,
	getContext: GetContext,
): RecordCollections {
	const context = getContext(activity.day);
	switch (activity.kind) {
		case 'reminder': {
			const channel = getClient(records, clientId).email ? 'email' : 'text';
			return markMessageSent(records, { invoiceId, stage: activity.stage, channel }, context);
		}
		case 'payment':
			return logPayment(
				records,
				{ invoiceId, date: context.today, amountMinor, ...activity },
				context,
			);
		case 'promise': {
			const promisedDate = getContext(activity.promisedDay).today;
			return savePromise(records, { invoiceId, promisedDate, ...activity }, context);
		}
		case 'dispute': {
			const resumeDate = getContext(activity.resumeDay).today;
			const { note } = activity;
			return pauseInvoice(records, { invoiceId, reason: 'disputed', resumeDate, note }, context);
		}
		case 'call':
			return logCall(records, { invoiceId, ...activity }, context);
		case 'writeOff':
			return writeOffInvoice(records, { invoiceId, ...activity }, context);
		case 'note':
			return addNote(records, { invoiceId, text: activity.text }, context);
		case 'archive':
			return archiveInvoice(records, invoiceId, context);
	}
}

function addSampleInvoice(
	records: RecordCollections,
	{ dueDay, activities = [], ...fields }: SampleInvoice,
	getContext: GetContext,
): RecordCollections {
	const issueContext = getContext(dueDay - DEFAULT_PAYMENT_TERM_DAYS);
	const invoice = {
		id: fields.number.toLowerCase(),
		client: { id: fields.clientId },
		issueDate: issueContext.today,
		dueDate: getContext(dueDay).today,
		currency: MAIN_CURRENCY,
		...fields,
	};

	let nextRecords = saveInvoice(records, invoice, issueContext);
	for (const activity of activities) {
		nextRecords = applyActivity(nextRecords, invoice, activity, getContext);
	}
	return nextRecords;
}

/** Replays the sample activities through the domain commands, so the history obeys every rule. */
export function buildSampleRecords(today: IsoDate, locale: DeviceLocale): RecordInput {
	const formatter = createFormatter({ languageTag: locale.languageTag, today, currencies: [] });
	let idCount = 0;

	function createId(): string {
		idCount += 1;
		return `sample-${idCount}`;
	}

	function getContext(day: number): CommandContext {
		const date = addCalendarDays(today, day);
		const now = toLocalInstant(date, ACTIVITY_TIME).toISOString();
		return {
			today: date,
			now,
			isPro: true,
			schedule: DEFAULT_SCHEDULE,
			locale,
			formatter,
			createId,
		};
	}

	let records = createEmptyRecords(MAIN_CURRENCY);
	for (const client of SAMPLE_CLIENTS) {
		records = saveClient(records, client, getContext(CLIENT_CREATION_DAY));
	}
	for (const invoice of SAMPLE_INVOICES) {
		records = addSampleInvoice(records, invoice, getContext);
	}
	return {
		...records,
		settings: { lastCurrency: MAIN_CURRENCY, lastBackupAt: getContext(BACKUP_DAY).now },
	};
}
