import { buildRecords } from '@/__tests__/support/builders';
import { ValidationError } from '@/domain/errors';
import { saveSenderDetails } from '@/domain/settings/settings';

describe('settings', () => {
	describe('saveSenderDetails', () => {
		it.each([
			[' Birch ', 'Birch'],
			[' ', undefined],
		])('should store %j as %j', (text, expectedValue) => {
			const records = buildRecords({ settings: { senderName: 'Old', paymentInstructions: 'Old' } });
			expect(
				saveSenderDetails(records, { senderName: text, paymentInstructions: text }).settings,
			).toMatchObject({ senderName: expectedValue, paymentInstructions: expectedValue });
		});

		it.each([
			['senderName', 81],
			['paymentInstructions', 1001],
		])('should reject a %s of %i characters', (field, length) => {
			expect(() => saveSenderDetails(buildRecords(), { [field]: 'N'.repeat(length) })).toThrow(
				ValidationError,
			);
		});
	});
});
