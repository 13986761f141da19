import type { RunAction } from '@/__tests__/store/actionRunners/runAction';
import type { FollowUpActions } from '@/store/followUpActions';

export const FOLLOW_UP_RUNNERS: Record<keyof FollowUpActions, RunAction> = {
	markMessageSent: (actions) =>
		actions.markMessageSent({
			invoiceId: 'invoice-1',
			stage: 'firm',
			includedInvoiceIds: ['invoice-2'],
		}),
	logCall: (actions) => actions.logCall({ invoiceId: 'invoice-1', outcome: 'spoke' }),
	removeLastContact: (actions) =>
		actions.removeLastContact({ invoiceId: 'invoice-1', eventId: 'event-1' }),
	pauseInvoice: (actions) =>
		actions.pauseInvoice({ invoiceId: 'invoice-1', reason: 'disputed', resumeDate: '2027-03-20' }),
	resumeInvoice: (actions) => actions.resumeInvoice('invoice-4'),
	saveSchedule: (actions) =>
		actions.saveSchedule({ stepDays: { 1: 3, 2: 7, 3: 21, 4: 45 }, skipWeekends: true }),
};
