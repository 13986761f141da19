import type { RunStep } from '@/__tests__/store/model/stepContext';
import { getAvailableStages } from '@/domain/followUp/stages';
import { getContacts } from '@/domain/history/events';
import type { FollowUpActions } from '@/store/followUpActions';

export const FOLLOW_UP_STEPS: Record<keyof FollowUpActions, RunStep> = {
	markMessageSent: ({ actions, records, pickInvoice, pickItem, today, isAlternative }) =>
		actions.markMessageSent({
			invoiceId: pickInvoice().id,
			stage: pickItem(getAvailableStages(pickInvoice(), today)),
			includedInvoiceIds: isAlternative ? records.invoices.map(({ id }) => id) : [],
		}),
	logCall: ({ actions, pickInvoice, isAlternative }) =>
		actions.logCall({
			invoiceId: pickInvoice().id,
			outcome: isAlternative ? 'no_answer' : 'spoke',
		}),
	removeLastContact({ actions, pickInvoice }) {
		const { id, events } = pickInvoice(({ invoice }) => invoice.sequenceStep > 0);
		return actions.removeLastContact({
			invoiceId: id,
			eventId: getContacts(events).at(-1)?.id ?? '',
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
	saveSchedule: ({ actions, pickItem, isAlternative }) =>
		actions.saveSchedule({
			stepDays: { 1: pickItem([1, 3, 5]), 2: 7, 3: 21, 4: 45 },
			skipWeekends: isAlternative,
		}),
};
