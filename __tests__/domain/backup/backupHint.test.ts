import { buildInvoice, buildRecords, buildTimestamp } from '@/__tests__/support/builders';
import { isBackupHintDue } from '@/domain/backup/backupHint';

describe('isBackupHintDue', () => {
	const invoices = [
		buildInvoice({ createdAt: buildTimestamp('2027-01-20') }),
		buildInvoice({ id: 'invoice-2', createdAt: buildTimestamp('2027-01-01') }),
	];

	it('should not be due without invoices', () => {
		expect(isBackupHintDue(buildRecords(), '2030-01-01')).toBe(false);
	});

	it.each([
		['2027-01-30', false],
		['2027-01-31', true],
	])('should count from the first invoice: %s gives %s', (today, expected) => {
		expect(isBackupHintDue(buildRecords({ invoices }), today)).toBe(expected);
	});

	describe.each(['lastBackupAt', 'backupHintDismissedAt'])('with %s', (field) => {
		it.each([
			['2027-03-30', false],
			['2027-03-31', true],
		])('should count from that date: %s gives %s', (today, expected) => {
			const settings = { [field]: buildTimestamp('2027-03-01') };

			expect(isBackupHintDue(buildRecords({ invoices, settings }), today)).toBe(expected);
		});

		it('should ignore a date after today', () => {
			const settings = { [field]: buildTimestamp('2028-03-01') };

			expect(isBackupHintDue(buildRecords({ invoices, settings }), '2027-03-02')).toBe(true);
		});
	});
});
