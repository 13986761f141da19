import { createScenario } from '@/__tests__/support/scenario';
import { createExport } from '@/domain/export/exports';
import { planNotices } from '@/domain/followUp/notices';
import { archiveInvoice } from '@/domain/invoices/invoices';
import { deletePayment } from '@/domain/payments/payments';
import { getPayableInstalments, getPromisedAmounts } from '@/domain/promises/instalments';
import { countPromiseOutcomes } from '@/domain/promises/promiseOutcomes';
import { clearPromise, previewInstalments } from '@/domain/promises/promises';
import { getExpectedPaymentMinor } from '@/domain/promises/promiseState';
import { toIsoDate } from '@/utils/calendar';

/** 1,000.00 is promised as 400.00 monthly from 31 March. */
function createPlanScenario(today = '2027-03-30', isPro = true) {
	const scenario = createScenario({ isPro, settings: { notificationsOn: true } });
	scenario.savePromise('2027-03-31', { amountMinor: 40_000, interval: 'monthly' });
	scenario.setToday(today);
	return scenario;
}

describe('a payment plan', () => {
	describe('when recorded', () => {
		it.each([true, false])('should be one open promise with isPro %s', (isPro) => {
			expect(createPlanScenario('2027-03-30', isPro).getPromiseStates()).toEqual(['open']);
		});

		it('should end with the rest of the balance', () => {
			expect(createPlanScenario().getInstalments()).toMatchObject([
				{ date: '2027-03-31', amountMinor: 40_000 },
				{ date: '2027-04-30', amountMinor: 40_000 },
				{ date: '2027-05-31', amountMinor: 20_000 },
			]);
		});

		it.each([
			['weekly', ['2027-03-10', '2027-03-17', '2027-03-24']],
			['biweekly', ['2027-03-10', '2027-03-24', '2027-04-07']],
		] as const)('should repeat %s on %j', (interval, expectedDates) => {
			const scenario = createScenario();
			scenario.savePromise('2027-03-10', { amountMinor: 40_000, interval });
			expect(scenario.getInstalments().map(({ date }) => date)).toEqual(expectedDates);
		});

		it('should preview only what earlier payments left', () => {
			const scenario = createScenario();
			scenario.logPayment(50_000);
			const input = {
				invoiceId: 'invoice-1',
				promisedDate: '2027-03-31',
				amountMinor: 40_000,
				interval: 'monthly',
			} as const;
			expect(
				previewInstalments(scenario.getInvoiceRecords(), input, scenario.getContext()),
			).toMatchObject([{ remainingMinor: 40_000 }, { remainingMinor: 10_000 }]);
		});

		it('should reject more than 520 instalments', () => {
			expect(() =>
				createScenario().savePromise('2027-03-10', { amountMinor: 192, interval: 'weekly' }),
			).toThrow('Each payment must be at least €1.93');
		});

		it('should name its terms in the history', () => {
			expect(createPlanScenario().getEventDescriptions()).toEqual([
				'Promised €400.00 a month from Mar 31',
			]);
		});
	});

	describe('with 800.00 paid on 30 March', () => {
		function createPaidAheadScenario() {
			const scenario = createPlanScenario();
			scenario.logPayment(80_000);
			return scenario;
		}

		it('should be promised for 31 May in the queue', () => {
			expect(createPaidAheadScenario().getQueue().promised).toMatchObject([
				{ action: { promise: { promisedDate: '2027-05-31' } } },
			]);
		});

		it('should have its first notice on 31 May', () => {
			const scenario = createPaidAheadScenario();
			const notices = planNotices(
				scenario.getRecords(),
				scenario.getQueue(),
				scenario.getContext(),
			);
			expect(notices.map(({ kind, fireAt }) => [kind, toIsoDate(fireAt)])[0]).toEqual([
				'promise',
				'2027-05-31',
			]);
		});

		it('should export 31 May as promised_date', () => {
			const scenario = createPaidAheadScenario();
			const { text } = createExport(scenario.getRecords(), 'all-invoices', scenario.getContext());
			expect(text).toContain('800.00,200.00,active,29,2027-05-31');
		});

		it('should return to 31 March when the payment is deleted', () => {
			const scenario = createPaidAheadScenario();
			scenario.deleteLastPayment();
			expect(scenario.describeLatestPromise()).toBe('€400.00 promised for Mar 31');
		});

		it('should be kept once the rest is paid', () => {
			const scenario = createPaidAheadScenario();
			scenario.logPayment(20_000);
			expect(scenario.getPromiseStates()).toEqual(['kept']);
		});
	});

	describe('when missed', () => {
		it('should need a promise follow-up', () => {
			expect(createPlanScenario('2027-04-01').getNextAction().kind).toBe('follow_up_promise');
		});

		it.each([
			['2027-04-30', 30_000],
			['2027-05-01', 70_000],
		])('should, on %s with 100.00 paid, have %i overdue', (today, expectedMinor) => {
			const scenario = createPlanScenario(today);
			scenario.logPayment(10_000);
			const amounts = getPromisedAmounts(
				scenario.getInvoiceRecords(),
				scenario.getLatestPromise(),
				today,
			);
			expect(amounts.overdueMinor).toBe(expectedMinor);
		});

		it('should start a payment at the overdue instalments', () => {
			const scenario = createPlanScenario('2027-05-01');
			expect(getExpectedPaymentMinor(scenario.getInvoiceRecords(), '2027-05-01')).toBe(80_000);
		});

		it('should stay broken when the balance is written off as a discount', () => {
			const scenario = createPlanScenario('2027-04-05');
			scenario.writeOff('discount');
			expect(scenario.getPromiseStates()).toEqual(['broken']);
		});

		it('should list no more than a later discount leaves outstanding', () => {
			const scenario = createPlanScenario('2027-06-05');
			scenario.writeOff('discount', 30_000);
			expect(
				getPayableInstalments(scenario.getInvoiceRecords(), scenario.getLatestPromise()),
			).toMatchObject([{ remainingMinor: 40_000 }, { remainingMinor: 30_000 }]);
		});

		it('should count no further instalment after a later promise is cleared', () => {
			const scenario = createPlanScenario('2027-05-05');
			scenario.savePromise('2027-05-20');
			scenario.runCommand(clearPromise, 'invoice-1');
			scenario.logPayment(40_000);
			expect(countPromiseOutcomes([scenario.getInvoiceRecords()]).brokenCount).toBe(1);
		});

		it('should reopen when the overdue instalments are paid', () => {
			const scenario = createPlanScenario('2027-04-05');
			scenario.logPayment(40_000);
			expect(scenario.getLatestPromise()).toMatchObject({
				state: 'open',
				promisedDate: '2027-04-30',
			});
		});

		it('should need another follow-up after a second miss', () => {
			const scenario = createPlanScenario('2027-04-05');
			scenario.markSent('promise_follow_up');
			scenario.logPayment(40_000);
			scenario.setToday('2027-05-01');
			expect(scenario.getNextAction().kind).toBe('follow_up_promise');
		});

		it('should keep each miss in the history', () => {
			const scenario = createPlanScenario('2027-04-05');
			scenario.logPayment(40_000);
			scenario.setToday('2027-07-01');
			expect(scenario.getEventDescriptions().slice(1)).toEqual([
				'Payment for Mar 31 missed',
				'Payment of €400.00 logged',
				'Payment for Apr 30 missed',
			]);
		});
	});

	describe('with a fee of 15.00 written off after its first instalment', () => {
		function createFeeScenario() {
			const scenario = createPlanScenario();
			scenario.logPayment(38_500);
			scenario.setToday('2027-04-02');
			scenario.writeOff('discount', 1500);
			return scenario;
		}

		it('should continue with the second instalment', () => {
			expect(createFeeScenario().describeLatestPromise()).toBe('€400.00 promised for Apr 30');
		});

		it('should have no missed payment in the history', () => {
			expect(createFeeScenario().getEventKinds()).not.toContain('promise_broken');
		});
	});

	describe('with one instalment paid on time, then one paid late', () => {
		function createMixedScenario() {
			const scenario = createPlanScenario();
			scenario.logPayment(40_000);
			scenario.setToday('2027-05-05');
			scenario.logPayment(40_000);
			return scenario;
		}

		it.each([clearPromise, archiveInvoice])('should still count both after %p', (command) => {
			const scenario = createMixedScenario();
			scenario.runCommand(command, 'invoice-1');
			expect(countPromiseOutcomes([scenario.getInvoiceRecords()])).toEqual({
				keptCount: 1,
				brokenCount: 1,
			});
		});

		it('should stay cleared when a payment is deleted', () => {
			const scenario = createMixedScenario();
			scenario.runCommand(clearPromise, 'invoice-1');
			scenario.deleteLastPayment();
			expect(scenario.getNextAction().kind).toBe('send_reminder');
		});

		it('should count a late last instalment as kept once its date is corrected', () => {
			const scenario = createMixedScenario();
			scenario.setToday('2027-06-03');
			scenario.logPayment(20_000);
			scenario.savePromise('2027-06-03', { isCorrection: true });
			expect(countPromiseOutcomes([scenario.getInvoiceRecords()])).toEqual({
				keptCount: 2,
				brokenCount: 1,
			});
		});
	});

	describe('in the counts on 1 July', () => {
		it.each([
			[100, '2027-03-31', 0, 1],
			[40_000, '2027-03-31', 1, 1],
			[80_000, '2027-04-01', 1, 2],
			[100_000, '2027-03-31', 3, 0],
		])(
			'should, with %i paid on %s, have %i kept and %i broken',
			(amountMinor, date, keptCount, brokenCount) => {
				const scenario = createPlanScenario('2027-07-01');
				scenario.logPayment(amountMinor, { date });
				expect(countPromiseOutcomes([scenario.getInvoiceRecords()])).toEqual({
					keptCount,
					brokenCount,
				});
			},
		);
	});

	describe('when edited after its first instalment', () => {
		function createStartedScenario() {
			const scenario = createPlanScenario();
			scenario.logPayment(40_000);
			return scenario;
		}

		it('should apply new terms to the rest of the balance', () => {
			const scenario = createStartedScenario();
			scenario.savePromise('2027-05-05', { amountMinor: 30_000, interval: 'monthly' });
			expect(scenario.getInstalments()).toMatchObject([
				{ date: '2027-05-05', remainingMinor: 30_000 },
				{ date: '2027-06-05', remainingMinor: 30_000 },
			]);
		});

		it('should count the old terms as kept after their next date', () => {
			const scenario = createStartedScenario();
			scenario.savePromise('2027-05-05', { amountMinor: 30_000, interval: 'monthly' });
			scenario.setToday('2027-05-02');
			expect(countPromiseOutcomes([scenario.getInvoiceRecords()])).toEqual({
				keptCount: 1,
				brokenCount: 0,
			});
		});

		it('should leave the old terms kept when a payment from before the plan is deleted', () => {
			const scenario = createScenario();
			scenario.logPayment(20_000);
			scenario.savePromise('2027-03-10', { amountMinor: 20_000, interval: 'weekly' });
			scenario.logPayment(20_000);
			scenario.savePromise('2027-04-30');
			const [deposit] = scenario.getRecords().payments;
			scenario.runCommand(deletePayment, { invoiceId: 'invoice-1', paymentId: deposit?.id ?? '' });
			expect(scenario.getPromiseStates()).toEqual(['kept', 'open']);
		});

		it('should keep its dates when only the note changes', () => {
			const scenario = createStartedScenario();
			scenario.savePromise('2027-04-30', {
				amountMinor: 40_000,
				interval: 'monthly',
				note: 'By card',
			});
			expect(scenario.getInstalments().map(({ date }) => date)).toEqual([
				'2027-03-31',
				'2027-04-30',
				'2027-05-31',
			]);
		});
	});
});
