import { createScenario } from '@/__tests__/support/scenario';
import { ConflictError, ValidationError } from '@/domain/errors';
import { archiveInvoice } from '@/domain/invoices/invoices';
import { clearPromise } from '@/domain/promises/promises';
import { refreshDerivedFields } from '@/domain/records/recordUpdates';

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
			expect(refreshDerivedFields(scenario.getRecords(), scenario.getContext())).toBe(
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
});
