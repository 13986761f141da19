import { FOLLOW_UP_STEPS } from '@/__tests__/store/model/followUpSteps';
import { INVOICE_STEPS } from '@/__tests__/store/model/invoiceSteps';
import { PAYMENT_STEPS } from '@/__tests__/store/model/paymentSteps';
import { SETTINGS_STEPS } from '@/__tests__/store/model/settingsSteps';
import { buildNewInput, type RunStep } from '@/__tests__/store/model/stepContext';
import { STORAGE_STEPS } from '@/__tests__/store/model/storageSteps';
import { getOutstandingMinor } from '@/domain/invoices/balance';
import type { RecordActions } from '@/store/recordActions';
import { PLAN_INTERVALS } from '@/types/records';
import { addCalendarDays, getEarlierDate } from '@/utils/calendar';

const ACTION_STEPS: Record<keyof RecordActions, RunStep> = {
	...INVOICE_STEPS,
	...PAYMENT_STEPS,
	...FOLLOW_UP_STEPS,
	...SETTINGS_STEPS,
	...STORAGE_STEPS,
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
	savePlan: ({ actions, pickInvoice, pickItem, date }) =>
		actions.savePromise({
			invoiceId: pickInvoice().id,
			promisedDate: date,
			amountMinor: 100,
			interval: pickItem(PLAN_INTERVALS),
		}),
	payAllButFee: ({ actions, pickInvoice, today }) =>
		actions.logPayment({
			invoiceId: pickInvoice().id,
			amountMinor: getOutstandingMinor(pickInvoice()) - 5,
			date: today,
			shouldWriteOffRemainder: true,
		}),
	payPromisedAmount({ actions, records, pickItem, today }) {
		const partialPromises = records.promises.filter(({ amountMinor }) => amountMinor !== undefined);
		const { invoiceId, promisedDate, amountMinor = 0 } = pickItem(partialPromises.slice(-1));
		return actions.logPayment({
			invoiceId,
			amountMinor,
			date: getEarlierDate(promisedDate, today),
		});
	},
	changeDay({ services, actions, today, dayOffset, pickItem, isAlternative }) {
		const date = addCalendarDays(today, dayOffset * pickItem([1, 1, 1, 3, -3]));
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
	savePlan: 8,
	payPromisedAmount: 8,
	eraseRecords: 1,
	restoreRecords: 2,
};
export const DEFAULT_STEP_WEIGHT = 4;
