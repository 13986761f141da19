import {
	buildInvoice,
	buildPayment,
	buildPromise,
	buildTimestamp,
} from '@/__tests__/support/builders';
import { createScenario } from '@/__tests__/support/scenario';
import { migratePromises } from '@/domain/records/migrations/toFormat2Promises';
import { type PaymentPromise, promiseRecordSchema } from '@/types/records';

/** The promise is for 10 March. By default, 400.00 is dated the day before it was recorded. */
function createMigratedScenario(fields: Partial<PaymentPromise>, paymentDate = '2027-03-01') {
	const records = {
		invoices: [buildInvoice()],
		payments: [
			buildPayment({
				date: paymentDate,
				createdAt: buildTimestamp('2027-03-09'),
				amountMinor: 40_000,
			}),
		],
		promises: [buildPromise(fields)],
	};
	const promises = promiseRecordSchema.array().parse(migratePromises(records));
	return createScenario({ ...records, promises, today: '2027-03-15' });
}

describe('migratePromises', () => {
	it.each([
		{ state: 'kept', amountMinor: 40_000 },
		{ state: 'kept' },
		{ state: 'cleared' },
	] as const)('should keep the state of %j', (fields) => {
		expect(createMigratedScenario(fields).getPromiseStates()).toEqual([fields.state]);
	});

	it('should let a kept promise break when its payment is deleted', () => {
		const scenario = createMigratedScenario({ state: 'kept', amountMinor: 40_000 }, '2027-03-09');
		scenario.deleteLastPayment();
		expect(scenario.getPromiseStates()).toEqual(['broken']);
	});
});
