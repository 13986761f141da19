import { buildInvoices, createScenario } from '@/__tests__/support/scenario';
import { resumeInvoice } from '@/domain/followUp/pauses';
import { clearPromise } from '@/domain/promises/promises';

describe('describeEvent', () => {
	it('should name the stage of a reminder', () => {
		const scenario = createScenario();
		scenario.markSent('firm');
		expect(scenario.getEventDescriptions()).toEqual(['Firm reminder sent']);
	});

	it('should name the invoice whose message listed this one', () => {
		const scenario = createScenario({ invoices: buildInvoices({}, {}) });
		scenario.markSent('friendly', { includedInvoiceIds: ['invoice-2'] });
		expect(scenario.getEventDescriptions('invoice-2')).toEqual([
			'Included in the message for INV-1',
		]);
	});

	it('should give the amount of a payment', () => {
		const scenario = createScenario();
		scenario.logPayment(40_000);
		expect(scenario.getEventDescriptions()).toEqual(['Payment of €400.00 logged']);
	});

	it('should give the values of each version of an edited promise', () => {
		const scenario = createScenario();
		scenario.savePromise('2027-03-10');
		scenario.savePromise('2027-03-12', { amountMinor: 50_000 });
		expect(scenario.getEventDescriptions()).toEqual([
			'Payment promised for Mar 10',
			'€500.00 promised for Mar 12',
		]);
	});

	it('should give the date of a broken promise', () => {
		const scenario = createScenario();
		scenario.savePromise('2027-03-10');
		scenario.setToday('2027-03-11');
		expect(scenario.getEventDescriptions().at(-1)).toBe('Promise for Mar 10 broken');
	});

	it('should describe a cleared promise', () => {
		const scenario = createScenario();
		scenario.savePromise('2027-03-10');
		scenario.runCommand(clearPromise, 'invoice-1');
		expect(scenario.getEventDescriptions().at(-1)).toBe('Promise cleared');
	});

	it('should keep the planned date of a pause that ended early', () => {
		const scenario = createScenario();
		scenario.pauseInvoice('2027-03-20', { reason: 'disputed' });
		scenario.runCommand(resumeInvoice, 'invoice-1');
		expect(scenario.getEventDescriptions()).toEqual([
			'Disputed until Mar 20',
			'Follow-ups resumed',
		]);
	});
});
