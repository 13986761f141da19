import { createScenario } from '@/__tests__/support/scenario';
import { ValidationError } from '@/domain/errors';
import { archiveInvoice, unarchiveInvoice } from '@/domain/invoices/invoices';
import { clearPromise } from '@/domain/promises/promises';

/** On 16 March, 250.00 of 1,000.00 is promised for 19 March. */
function createPartialScenario(today = '2027-03-18') {
	const scenario = createScenario({ today: '2027-03-16' });
	scenario.savePromise('2027-03-19', { amountMinor: 25_000 });
	scenario.setToday(today);
	return scenario;
}

describe('the outcome of a promise', () => {
	describe('whose amount is paid', () => {
		it.each(['2027-03-18', '2027-03-20'])('should be kept on %s', (today) => {
			const scenario = createPartialScenario();
			scenario.logPayment(25_000);
			scenario.setToday(today);
			expect(scenario.getPromiseStates()).toEqual(['kept']);
		});

		it('should delay the next step until 5 days after the promised date', () => {
			const scenario = createPartialScenario();
			scenario.logPayment(25_000);
			expect(scenario.getNextAction()).toMatchObject({ kind: 'wait_for_step', date: '2027-03-24' });
		});

		it('should add up several payments', () => {
			const scenario = createPartialScenario();
			scenario.logPayment(20_000);
			scenario.logPayment(5000);
			expect(scenario.getPromiseStates()).toEqual(['kept']);
		});

		it('should need no promise follow-up when the amount arrives late', () => {
			const scenario = createPartialScenario('2027-03-21');
			scenario.logPayment(25_000);
			expect(scenario.getNextAction().kind).toBe('send_reminder');
		});
	});

	describe('by the payments that count', () => {
		it.each([
			['broken', 25_000, '2027-02-15'],
			['broken', 25_000, '2027-03-15'],
			['kept', 25_000, '2027-03-16'],
			['kept', 25_000, '2027-03-19'],
			['broken', 24_999, '2027-03-19'],
			['broken', 25_000, '2027-03-20'],
		])('should be %s with %i dated %s and logged later', (expectedState, amountMinor, date) => {
			const scenario = createPartialScenario('2027-03-21');
			scenario.logPayment(amountMinor, { date });
			expect(scenario.getPromiseStates()).toEqual([expectedState]);
		});

		it('should ignore a payment logged earlier on the same day', () => {
			const scenario = createScenario();
			scenario.logPayment(40_000);
			scenario.savePromise('2027-03-10', { amountMinor: 40_000 });
			expect(scenario.getPromiseStates()).toEqual(['open']);
		});

		it('should give a payment to the new promise once the earlier one is broken', () => {
			const scenario = createPartialScenario('2027-03-21');
			scenario.savePromise('2027-03-25', { amountMinor: 25_000 });
			scenario.logPayment(25_000);
			expect(scenario.getPromiseStates()).toEqual(['broken', 'kept']);
		});

		it('should be kept when a forgotten earlier payment settles the invoice', () => {
			const scenario = createPartialScenario();
			scenario.logPayment(100_000, { date: '2027-02-15' });
			expect(scenario.getPromiseStates()).toEqual(['kept']);
		});
	});

	describe.each(['editLastPayment', 'replaceLastPayment'] as const)('after %s', (correction) => {
		function createCorrectedScenario() {
			const scenario = createPartialScenario();
			scenario.logPayment(52_000);
			scenario.savePromise('2027-04-02', { amountMinor: 25_000 });
			scenario[correction]({ amountMinor: 25_000 });
			return scenario;
		}

		it('should count the payment toward the earliest promise only', () => {
			expect(createCorrectedScenario().getPromiseStates()).toEqual(['kept', 'open']);
		});

		it('should leave the second promise unpaid', () => {
			expect(createCorrectedScenario().getInstalments()).toMatchObject([
				{ remainingMinor: 25_000 },
			]);
		});

		it('should still ignore a payment that preceded the promise on the same day', () => {
			const scenario = createScenario();
			scenario.logPayment(52_000);
			scenario.savePromise('2027-04-02', { amountMinor: 25_000 });
			scenario[correction]({ amountMinor: 25_000 });
			expect(scenario.getInstalments()).toMatchObject([{ remainingMinor: 25_000 }]);
		});

		it('should still ignore that payment once a later promise exists', () => {
			const scenario = createScenario();
			scenario.logPayment(52_000);
			scenario.savePromise('2027-03-10', { amountMinor: 25_000 });
			scenario.setToday('2027-03-12');
			scenario.savePromise('2027-04-02');
			scenario[correction]({ amountMinor: 25_000 });
			expect(scenario.getPromiseStates()).toEqual(['broken', 'open']);
		});

		it('should count a further payment on that day', () => {
			const scenario = createCorrectedScenario();
			scenario.logPayment(25_000);
			expect(scenario.getPromiseStates()).toEqual(['kept', 'kept']);
		});

		it('should keep a broken promise whose payment had the wrong date', () => {
			const scenario = createPartialScenario('2027-03-21');
			scenario.logPayment(25_000);
			scenario[correction]({ date: '2027-03-19' });
			expect(scenario.getPromiseStates()).toEqual(['kept']);
		});
	});

	describe('whose payment is deleted after a later promise', () => {
		it.each([
			['cleared', '2027-03-19'],
			['broken', '2027-03-20'],
		])('should be %s on %s', (expectedState, today) => {
			const scenario = createPartialScenario();
			scenario.logPayment(25_000);
			scenario.savePromise('2027-04-02');
			scenario.deleteLastPayment();
			scenario.setToday(today);
			expect(scenario.getPromiseStates()).toEqual([expectedState, 'open']);
		});
	});

	describe.each([100_000, undefined])('for amountMinor %s, with 400.00 paid', (amountMinor) => {
		function createPartlyPaidScenario() {
			const scenario = createScenario();
			scenario.savePromise('2027-03-10', { amountMinor });
			scenario.logPayment(40_000);
			return scenario;
		}

		it('should show what is left', () => {
			expect(createPartlyPaidScenario().describeLatestPromise()).toBe(
				'€600.00 promised for Mar 10',
			);
		});

		it('should accept a new date', () => {
			const scenario = createPartlyPaidScenario();
			scenario.savePromise('2027-03-20', { amountMinor });
			expect(scenario.describeLatestPromise()).toBe('€600.00 promised for Mar 20');
		});
	});

	describe('with a wrong date', () => {
		it('should be open again once the date is corrected', () => {
			const scenario = createPartialScenario('2027-03-21');
			scenario.savePromise('2027-03-29', { amountMinor: 25_000, isCorrection: true });
			expect(scenario.getPromiseStates()).toEqual(['open']);
		});

		it('should lose its broken event once the date is corrected', () => {
			const scenario = createPartialScenario('2027-03-21');
			scenario.savePromise('2027-03-29', { amountMinor: 25_000, isCorrection: true });
			expect(scenario.getEventKinds()).not.toContain('promise_broken');
		});

		it('should be kept when corrected to a past date after the invoice is paid', () => {
			const scenario = createPartialScenario('2027-03-30');
			scenario.logPayment(100_000, { date: '2027-03-29' });
			scenario.savePromise('2027-03-29', { amountMinor: 25_000, isCorrection: true });
			expect(scenario.getPromiseStates()).toEqual(['kept']);
		});

		it('should reject a date before it was recorded', () => {
			const scenario = createPartialScenario('2027-03-21');
			expect(() => scenario.savePromise('2027-03-15', { isCorrection: true })).toThrow(
				ValidationError,
			);
		});

		it('should be cleared instead of broken in the history', () => {
			const scenario = createPartialScenario('2027-03-21');
			scenario.runCommand(clearPromise, 'invoice-1');
			expect(scenario.getEventKinds()).toEqual(['promise_recorded', 'promise_cleared']);
		});
	});

	describe('beside a pause or the archive', () => {
		it('should not break during a dispute', () => {
			const scenario = createPartialScenario();
			scenario.pauseInvoice('2027-04-01', { reason: 'disputed' });
			scenario.setToday('2027-03-25');
			expect(scenario.getEventDescriptions().slice(1)).toEqual([
				'Promise cleared by the pause',
				'Disputed until Apr 1',
			]);
		});

		it('should record that archiving cleared it', () => {
			const scenario = createPartialScenario();
			scenario.runCommand(archiveInvoice, 'invoice-1');
			expect(scenario.getEventDescriptions().at(-1)).toBe('Promise cleared by archiving');
		});

		it('should stay cleared after Unarchive', () => {
			const scenario = createPartialScenario();
			scenario.runCommand(archiveInvoice, 'invoice-1');
			scenario.runCommand(unarchiveInvoice, 'invoice-1');
			expect(scenario.getPromiseStates()).toEqual(['cleared']);
		});

		it('should record that it ended a pause', () => {
			const scenario = createScenario();
			scenario.pauseInvoice('2027-04-01');
			scenario.savePromise('2027-03-10');
			expect(scenario.getEventDescriptions()).toContain('Pause ended by the promise');
		});

		it('should record that archiving ended a pause', () => {
			const scenario = createScenario();
			scenario.pauseInvoice('2027-04-01', { reason: 'disputed' });
			scenario.runCommand(archiveInvoice, 'invoice-1');
			expect(scenario.getEventDescriptions().at(-1)).toBe('Pause ended by archiving');
		});
	});
});
