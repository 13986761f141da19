import { buildInvoice, buildRecords, buildTimestamp } from '@/__tests__/support/builders';
import { buildImportMemory } from '@/__tests__/support/importMemory';
import { findPrompt } from '@/domain/followUp/prompts';
import type { IsoDate, Settings } from '@/types/records';

const importMemory = buildImportMemory('2027-02-01');

/** The one invoice is created on 2027-02-01. */
function getPrompt(today: IsoDate, settings: Partial<Settings>, isPermissionDenied = false) {
	return findPrompt(
		buildRecords({ invoices: [buildInvoice()], settings }),
		today,
		isPermissionDenied,
	);
}

describe('findPrompt', () => {
	describe('order', () => {
		it('should put a denied permission first', () => {
			expect(getPrompt('2027-04-01', { importMemory }, true)).toEqual({
				kind: 'permission_denied',
			});
		});

		it.each([
			['notifications', { importMemory }],
			['import', { importMemory, notificationsOn: true }],
			['backup', { notificationsOn: true }],
		])('should return %s when no earlier prompt applies', (expectedKind, settings) => {
			expect(getPrompt('2027-04-01', settings)?.kind).toBe(expectedKind);
		});
	});

	describe('notifications', () => {
		it('should not be offered without an active invoice', () => {
			const records = buildRecords({ invoices: [buildInvoice({ status: 'paid' })] });
			expect(findPrompt(records, '2027-02-01', false)).toBeUndefined();
		});

		it.each(['notificationsOn', 'isNotificationOfferAnswered'])(
			'should not be offered with %s',
			(field) => {
				expect(getPrompt('2027-02-01', { [field]: true })).toBeUndefined();
			},
		);
	});

	describe('import', () => {
		const settings = { importMemory, notificationsOn: true };

		it.each([
			['2027-01-01', undefined],
			['2027-02-07', undefined],
			['2027-02-08', { kind: 'import', daysSinceImport: 7 }],
		])('should count from the last import: %s gives %j', (today, expectedPrompt) => {
			expect(getPrompt(today, settings)).toEqual(expectedPrompt);
		});

		it('should stay dismissed until the next import', () => {
			const importHintDismissedAt = buildTimestamp('2027-02-08');
			expect(getPrompt('2027-02-28', { ...settings, importHintDismissedAt })).toBeUndefined();
		});

		it.each([
			['before the last import', '2027-01-20'],
			['after today', '2028-02-08'],
		])('should ignore a dismissal dated %s', (_description, date) => {
			const importHintDismissedAt = buildTimestamp(date);
			expect(getPrompt('2027-02-23', { ...settings, importHintDismissedAt })?.kind).toBe('import');
		});
	});
});
