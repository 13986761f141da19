import { buildPayment, buildPromise } from '@/__tests__/support/builders';
import { createScenario } from '@/__tests__/support/scenario';
import { ConflictError, ValidationError } from '@/domain/errors';
import { archiveInvoice } from '@/domain/invoices/invoices';
import { clearPromise, markPromiseKept, resolveExpiredPromises } from '@/domain/promises/promises';
import { findKeepablePromise } from '@/domain/promises/promiseState';

function createPromisedScenario(amountMinor?: number) {
	const scenario = createScenario();
	scenario.savePromise('2027-03-10', { amountMinor });
	return scenario;
}

describe('promises', () => {
	describe('while open', () => {
		it.each(['2027-03-02', '2027-03-10'])('should be listed as promised on %s', (today) => {
			const scenario = createPromisedScenario();
			scenario.setToday(today);
			expect(scenario.getQueue().promised).toMatchObject([{ action: { kind: 'check_promise' } }]);
		});

		it('should move the follow-up date to the day after', () => {
			expect(createPromisedScenario().getInvoice().nextFollowUpDate).toBe('2027-03-11');
		});

		it('should be recorded in the history', () => {
			expect(createPromisedScenario(50_000).getRecords().events).toMatchObject([
				{ kind: 'promise_recorded', promisedDate: '2027-03-10', amountMinor: 50_000 },
			]);
		});

		it('should be edited by saving again', () => {
			const scenario = createPromisedScenario();
			scenario.savePromise('2027-03-15', { note: ' By transfer ' });
			expect(scenario.getRecords().promises).toMatchObject([
				{ state: 'open', promisedDate: '2027-03-15', note: 'By transfer' },
			]);
		});

		it('should reject a date in the past', () => {
			expect(() => createScenario().savePromise('2027-03-01')).toThrow(ValidationError);
		});

		it('should need no write at launch', () => {
			const scenario = createPromisedScenario();
			expect(resolveExpiredPromises(scenario.getRecords(), scenario.getContext())).toBe(
				scenario.getRecords(),
			);
		});
	});

	describe('clearing', () => {
		it.each([clearPromise, archiveInvoice])('should be the outcome of %p', (command) => {
			const scenario = createPromisedScenario();
			scenario.runCommand(command, 'invoice-1');
			expect(scenario.getPromiseStates()).toEqual(['cleared']);
		});

		it('should resume the sequence', () => {
			const scenario = createPromisedScenario();
			scenario.runCommand(clearPromise, 'invoice-1');
			expect(scenario.getNextAction()).toMatchObject({ kind: 'send_reminder', step: 1 });
		});

		it('should be final when the invoice is paid later', () => {
			const scenario = createPromisedScenario();
			scenario.runCommand(clearPromise, 'invoice-1');
			scenario.logPayment(100_000);
			expect(scenario.getPromiseStates()).toEqual(['cleared']);
		});

		it('should be final when a payment is deleted later', () => {
			const scenario = createPromisedScenario();
			scenario.logPayment(100);
			scenario.runCommand(clearPromise, 'invoice-1');
			scenario.deleteLastPayment();
			expect(scenario.getPromiseStates()).toEqual(['cleared']);
		});

		it('should be rejected without an open promise', () => {
			expect(() => createScenario().runCommand(clearPromise, 'invoice-1')).toThrow(ConflictError);
		});
	});

	describe('paid in full while open', () => {
		it('should remain kept when a payment dated after it is deleted', () => {
			const scenario = createPromisedScenario();
			scenario.logPayment(100_000);
			scenario.setToday('2027-03-20');
			scenario.editInvoice({ amountMinor: 120_000 });
			scenario.logPayment(20_000);
			scenario.deleteLastPayment();
			expect(scenario.getPromiseStates()).toEqual(['kept']);
		});

		it('should be kept at once', () => {
			const scenario = createPromisedScenario();
			scenario.logPayment(100_000);
			expect(scenario.getPromiseStates()).toEqual(['kept']);
		});

		it.each([
			['open', '2027-03-10'],
			['broken', '2027-03-11'],
		])('should be %s after the payment is deleted on %s', (expectedState, today) => {
			const scenario = createPromisedScenario();
			scenario.logPayment(100_000);
			scenario.setToday(today);
			scenario.deleteLastPayment();
			expect(scenario.getPromiseStates()).toEqual([expectedState]);
		});
	});

	describe('for less than the balance', () => {
		it.each([
			[true, 50_000, '2027-03-10'],
			[false, 49_999, '2027-03-10'],
			[false, 50_000, '2027-03-11'],
		])('should report keepable as %s with %i paid on %s', (expected, amountMinor, date) => {
			const scenario = createPromisedScenario(50_000);
			scenario.setToday('2027-03-12');
			scenario.logPayment(amountMinor, { date });
			expect(findKeepablePromise(scenario.getInvoiceRecords()) !== undefined).toBe(expected);
		});

		it('should add up several payments', () => {
			const scenario = createPromisedScenario(50_000);
			scenario.logPayment(20_000);
			scenario.logPayment(30_000);
			expect(findKeepablePromise(scenario.getInvoiceRecords())).toMatchObject({ state: 'open' });
		});

		it('should count a payment logged at the instant of the promise', () => {
			const promise = buildPromise({ amountMinor: 40_000 });
			const scenario = createScenario({
				promises: [promise],
				payments: [buildPayment({ createdAt: promise.createdAt })],
			});
			expect(findKeepablePromise(scenario.getInvoiceRecords())).toBe(promise);
		});

		it.each([
			[true, 30_000],
			[false, 20_000],
		])(
			'should report keepable as %s when a paid promise of 30000 is edited to %i',
			(expected, amountMinor) => {
				const scenario = createPromisedScenario(30_000);
				scenario.logPayment(30_000);
				scenario.savePromise('2027-03-20', { amountMinor });
				expect(findKeepablePromise(scenario.getInvoiceRecords()) !== undefined).toBe(expected);
			},
		);

		it('should not count a payment logged before the promise', () => {
			const scenario = createScenario();
			scenario.logPayment(40_000);
			scenario.savePromise('2027-03-10', { amountMinor: 40_000 });
			expect(() => scenario.runCommand(markPromiseKept, 'invoice-1')).toThrow(ConflictError);
		});

		it('should resume the sequence once marked as kept', () => {
			const scenario = createPromisedScenario(50_000);
			scenario.logPayment(50_000);
			scenario.runCommand(markPromiseKept, 'invoice-1');
			expect(scenario.getNextAction()).toMatchObject({ kind: 'send_reminder', step: 1 });
		});

		it('should leave no kept event in the history once its payment is deleted', () => {
			const scenario = createPromisedScenario(50_000);
			scenario.logPayment(50_000);
			scenario.runCommand(markPromiseKept, 'invoice-1');
			scenario.deleteLastPayment();
			expect(scenario.getInvoiceRecords().events).toMatchObject([{ kind: 'promise_recorded' }]);
		});

		it('should remain keepable after it was left to expire', () => {
			const scenario = createPromisedScenario(50_000);
			scenario.logPayment(50_000);
			scenario.setToday('2027-03-11');
			expect(findKeepablePromise(scenario.getInvoiceRecords())).toMatchObject({ state: 'broken' });
		});

		it('should remain kept when a payment that it did not need is deleted', () => {
			const scenario = createPromisedScenario(50_000);
			scenario.logPayment(50_000);
			scenario.runCommand(markPromiseKept, 'invoice-1');
			scenario.logPayment(10_000);
			scenario.deleteLastPayment();
			expect(scenario.getPromiseStates()).toEqual(['kept']);
		});

		it.each([
			['2027-03-05', 'cleared'],
			['2027-03-11', 'broken'],
		])(
			'should not reopen beside a newer promise when its payment is deleted on %s',
			(today, expectedState) => {
				const scenario = createPromisedScenario(50_000);
				scenario.logPayment(50_000);
				scenario.runCommand(markPromiseKept, 'invoice-1');
				scenario.savePromise('2027-03-20');
				scenario.setToday(today);
				scenario.deleteLastPayment();
				expect(scenario.getPromiseStates()).toEqual([expectedState, 'open']);
			},
		);
	});
});
