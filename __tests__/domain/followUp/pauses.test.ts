import { createScenario } from '@/__tests__/support/scenario';
import { ConflictError, ValidationError } from '@/domain/errors';
import { resumeInvoice } from '@/domain/followUp/pauses';
import { archiveInvoice, unarchiveInvoice } from '@/domain/invoices/invoices';
import { clearPromise } from '@/domain/promises/promises';

describe('a pause', () => {
	describe('while it lasts', () => {
		it('should list the invoice as upcoming with its reason', () => {
			const scenario = createScenario();
			scenario.pauseInvoice('2027-03-20', { reason: 'disputed' });
			scenario.setToday('2027-03-19');
			expect(scenario.getQueue().upcoming).toMatchObject([
				{ action: { kind: 'paused', pause: { reason: 'disputed' } } },
			]);
		});

		it('should keep the invoice in the totals', () => {
			const scenario = createScenario();
			scenario.pauseInvoice('2027-03-20');
			expect(scenario.getQueue().totals).toMatchObject([
				{ outstandingMinor: 100_000, overdueMinor: 100_000 },
			]);
		});

		it('should show in the history', () => {
			const { after } = createScenario().pauseInvoice('2027-03-20', {
				reason: 'disputed',
				note: ' Hours ',
			});
			expect(after.events).toMatchObject([
				{ kind: 'paused', reason: 'disputed', resumeDate: '2027-03-20', summary: 'Hours' },
			]);
		});

		it('should store a note of 200 characters whole', () => {
			const { after } = createScenario().pauseInvoice('2027-03-20', { note: 'N'.repeat(200) });
			expect(after.events[0]?.summary).toHaveLength(200);
		});

		it('should not move a later step earlier', () => {
			const scenario = createScenario();
			scenario.markSent('friendly');
			scenario.pauseInvoice('2027-03-03');
			expect(scenario.getInvoice().nextFollowUpDate).toBe('2027-03-09');
		});

		it('should defer the follow-up of a broken promise', () => {
			const scenario = createScenario();
			scenario.savePromise('2027-03-10');
			scenario.setToday('2027-03-11');
			scenario.pauseInvoice('2027-03-20');
			expect(scenario.getQueue().upcoming).toMatchObject([
				{ invoice: { nextFollowUpDate: '2027-03-20' } },
			]);
		});

		it.each(['2027-03-01', '2027-03-02', '2027-04-31'])(
			'should reject resumeDate %s on 2 March',
			(resumeDate) => {
				expect(() => createScenario().pauseInvoice(resumeDate)).toThrow(ValidationError);
			},
		);
	});

	describe('when it expires', () => {
		it('should resume after the last sent step', () => {
			const scenario = createScenario();
			scenario.markSent('friendly');
			scenario.pauseInvoice('2027-04-20');
			scenario.setToday('2027-04-20');
			expect(scenario.getNextAction()).toMatchObject({ kind: 'send_reminder', step: 2 });
		});

		it.each([
			['2027-03-02', '2027-04-01', '2027-04-01', 1],
			['2027-03-09', '2027-04-01', '2027-04-01', 2],
			['2027-03-02', '2027-04-01', '2027-04-07', 1],
			['2027-03-02', '2027-04-01', '2027-04-08', 2],
			['2027-02-10', '2027-04-01', '2027-04-08', 1],
			['2027-02-10', '2027-04-01', '2027-04-09', 2],
			['2027-02-10', '2027-02-12', '2027-03-08', 1],
			['2027-02-10', '2027-02-12', '2027-03-21', 3],
		])(
			'should not age the invoice from %s to %s, so the first reminder on %s is step %i',
			(startDate, resumeDate, today, step) => {
				const scenario = createScenario({ today: startDate });
				scenario.pauseInvoice(resumeDate);
				scenario.setToday(today);
				expect(scenario.getNextAction()).toMatchObject({ kind: 'send_reminder', step });
			},
		);

		it.each([
			['2027-03-15', 1],
			['2027-03-20', 1],
			['2027-03-27', 2],
			['2027-04-10', 3],
		])('should resume a second pause from %s at step %i', (secondStartDate, step) => {
			const scenario = createScenario();
			scenario.pauseInvoice('2027-03-20');
			scenario.setToday(secondStartDate);
			scenario.pauseInvoice('2027-05-01');
			scenario.setToday('2027-05-01');
			expect(scenario.getNextAction()).toMatchObject({ kind: 'send_reminder', step });
		});
	});

	describe('ending it early', () => {
		it('should resume at the current step', () => {
			const scenario = createScenario();
			scenario.pauseInvoice('2027-04-20');
			scenario.setToday('2027-03-25');
			scenario.runCommand(resumeInvoice, 'invoice-1');
			expect(scenario.getNextAction()).toMatchObject({ kind: 'send_reminder', step: 1 });
		});

		it('should follow from recording a promise', () => {
			const scenario = createScenario();
			scenario.pauseInvoice('2027-04-20');
			scenario.savePromise('2027-03-10');
			expect(scenario.getQueue().promised).toMatchObject([
				{ invoice: { nextFollowUpDate: '2027-03-11' } },
			]);
		});

		it('should keep the first reminder friendly when a promise ends the pause', () => {
			const scenario = createScenario();
			scenario.pauseInvoice('2027-04-20', { reason: 'disputed' });
			scenario.setToday('2027-03-30');
			scenario.savePromise('2027-04-05');
			scenario.runCommand(clearPromise, 'invoice-1');
			expect(scenario.getQueue().needsAction).toMatchObject([{ action: { step: 1 } }]);
		});

		it('should follow from archiving', () => {
			const scenario = createScenario();
			scenario.pauseInvoice('2027-04-20');
			scenario.runCommand(archiveInvoice, 'invoice-1');
			scenario.runCommand(unarchiveInvoice, 'invoice-1');
			expect(scenario.getSection()).toBe('needsAction');
		});

		it('should be rejected without a pause', () => {
			expect(() => createScenario().runCommand(resumeInvoice, 'invoice-1')).toThrow(ConflictError);
		});
	});
});
