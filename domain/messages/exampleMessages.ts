import type { QueryContext } from '@/domain/context';
import { PRE_DUE_OFFSET_DAYS } from '@/domain/followUp/sequence';
import { getStageSteps } from '@/domain/followUp/stages';
import { createLocalizer } from '@/domain/messages/localizer';
import type { MessageFacts } from '@/domain/messages/messageFacts';
import { buildMessageFromFacts, composeMessage } from '@/domain/messages/messages';
import type { TemplateInput } from '@/domain/messages/templates';
import type { SenderDetails } from '@/domain/settings/settings';
import type { MessageStage, RecordCollections } from '@/types/records';
import { addCalendarDays } from '@/utils/calendar';

const PROMISE_DAYS_OVERDUE = 12;

function getExampleDaysOverdue(stage: MessageStage, { schedule }: QueryContext): number {
	const [step] = getStageSteps(stage);
	if (step) return schedule.stepDays[step];
	return stage === 'pre_due' ? PRE_DUE_OFFSET_DAYS : PROMISE_DAYS_OVERDUE;
}

/** Returns an example invoice in the user's currency, with none of the optional facts. */
function getExampleFacts(
	{ settings }: RecordCollections,
	stage: MessageStage,
	context: QueryContext,
): MessageFacts {
	const { today } = context;
	const dueDate = addCalendarDays(today, -getExampleDaysOverdue(stage, context));
	return {
		today,
		stage,
		client: { name: 'Example Studio' },
		sender: settings,
		invoice: { number: 'INV-0042', dueDate, currency: settings.lastCurrency },
		outstandingMinor: 125_000,
		receivedMinor: 0,
		includedInvoices: [],
	};
}

/** Returns a friendly reminder as `sender` would send it. */
export function buildSenderExample(
	records: RecordCollections,
	sender: SenderDetails,
	context: QueryContext,
): string {
	const facts = { ...getExampleFacts(records, 'friendly', context), sender };
	return buildMessageFromFacts(records, { facts }, context).text;
}

/** Fills in `template` with every optional fact, so that the position of each is visible. */
export function buildTemplateExample(
	records: RecordCollections,
	template: TemplateInput,
	context: QueryContext,
): string {
	const exampleFacts = getExampleFacts(records, template.stage, context);
	const { invoice, sender, today } = exampleFacts;
	const olderInvoice = { ...invoice, number: 'INV-0038', dueDate: addCalendarDays(today, -40) };
	const facts: MessageFacts = {
		...exampleFacts,
		sender: {
			senderName: sender.senderName ?? '[Your name]',
			paymentInstructions: sender.paymentInstructions ?? '[Your payment instructions]',
		},
		invoice: { ...invoice, reference: 'PO 7731' },
		receivedMinor: 25_000,
		includedInvoices: [{ invoice: olderInvoice, outstandingMinor: 40_000, receivedMinor: 0 }],
		lastReminderDate: addCalendarDays(today, -7),
		promise: { promisedDate: addCalendarDays(today, -1), overdueMinor: 50_000, isPlan: false },
	};
	return composeMessage({ facts, template }, createLocalizer(records, template.language, context))
		.text;
}
