import type { MessageStage } from '@/types/records';

// Any of these can be the first message about an invoice, so none refers to an earlier one.
export const DEFAULT_MESSAGE_BODIES: Record<MessageStage, string> = {
	pre_due: `Hello {client},

A quick note that invoice {number} is due on {due_date}. The open balance is {amount}.

If you need anything from me to process it, just let me know.

Thank you`,

	friendly: `Hello {client},

A friendly reminder that invoice {number} was due on {due_date}, {days_overdue} ago. The open balance is {amount}.

Could you let me know when I can expect payment? If it's already on its way, please disregard this note.

Thank you`,

	firm: `Hello {client},

Invoice {number} was due on {due_date} and is now {days_overdue} overdue. The open balance is {amount}.

Please arrange payment within the next five days, or tell me the date I can expect it. If something is holding it up, I'd like to know.

Thank you`,

	final: `Hello {client},

This is a final reminder that invoice {number}, due on {due_date}, is now {days_overdue} overdue. The open balance is {amount}.

Please pay in full within five days. If you can't, contact me today so that we can agree on how to settle it.

Thank you`,

	promise_follow_up: `Hello {client},

I had noted {promised_date} as the payment date for invoice {number}, and my records still show an open balance of {amount}.

Could you check on it for me? If it has been sent, or if you need a new date, please let me know.

Thank you`,
};

export const MESSAGE_SUBJECTS: Record<MessageStage, string> = {
	pre_due: 'Invoice {number} is due on {due_date}',
	friendly: 'Reminder: invoice {number}',
	firm: 'Overdue: invoice {number}',
	final: 'Final reminder: invoice {number}',
	promise_follow_up: 'Payment for invoice {number}',
};
