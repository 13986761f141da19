import { buildInvoices, createScenario } from '@/__tests__/support/scenario';
import { logCall } from '@/domain/followUp/calls';
import { findLastChannel, findLastContact } from '@/domain/followUp/lastContact';

describe('lastContact', () => {
	describe('findLastContact', () => {
		it("should return the latest contact about any of the client's invoices", () => {
			const scenario = createScenario({ invoices: buildInvoices({}, {}) });
			scenario.markSent('friendly', { invoiceId: 'invoice-2' });
			scenario.runCommand(logCall, { invoiceId: 'invoice-1', outcome: 'no_answer' });
			expect(findLastContact(scenario.getRecords(), 'client-1', '2027-03-02')).toMatchObject({
				kind: 'call_logged',
			});
		});

		it('should ignore a reminder dated after today', () => {
			const scenario = createScenario({ today: '2028-03-02' });
			scenario.markSent('firm');
			expect(findLastContact(scenario.getRecords(), 'client-1', '2027-03-02')).toBeUndefined();
		});

		it('should prefer a later recorded contact when a wrong date has arrived', () => {
			const scenario = createScenario({ today: '2027-04-02' });
			scenario.markSent('firm');
			scenario.setToday('2027-03-02');
			scenario.markSent('friendly');
			expect(findLastContact(scenario.getRecords(), 'client-1', '2027-04-02')).toMatchObject({
				stage: 'friendly',
			});
		});

		it("should ignore a reminder to the invoice's former client", () => {
			const scenario = createScenario();
			scenario.markSent('friendly');
			scenario.editInvoice({ client: { name: 'Birch' } });
			const { clientId } = scenario.getInvoice();
			expect(findLastContact(scenario.getRecords(), clientId, '2027-03-02')).toBeUndefined();
		});
	});

	describe('findLastChannel', () => {
		it('should skip a message without a channel', () => {
			const scenario = createScenario();
			scenario.markSent('friendly', { channel: 'whatsapp' });
			scenario.markSent('firm');
			expect(findLastChannel(scenario.getRecords(), 'client-1', '2027-03-02')).toBe('whatsapp');
		});

		it.each([
			['call', 'spoke'],
			['email', 'no_answer'],
		] as const)('should return %s after a call with outcome %s', (expectedChannel, outcome) => {
			const scenario = createScenario();
			scenario.markSent('friendly', { channel: 'email' });
			scenario.runCommand(logCall, { invoiceId: 'invoice-1', outcome });
			expect(findLastChannel(scenario.getRecords(), 'client-1', '2027-03-02')).toBe(
				expectedChannel,
			);
		});
	});
});
