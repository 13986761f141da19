import fc from 'fast-check';

import { mergeText } from '@/utils/mergeText';

const originalText = 'Hello Acme,\n\nThe balance is $1,000.00. Please pay by Friday.\n\nThank you';

describe('mergeText', () => {
	it.each([
		[
			'a greeting',
			'Hello Acme,\n\nThe balance is $1,000.00. Any news?\n\nThank you',
			'Hello Dana,\n\nThe balance is $1,000.00. Please pay by Friday.\n\nThank you',
			'Hello Dana,\n\nThe balance is $1,000.00. Any news?\n\nThank you',
		],
		[
			'a balance',
			'Hi!\n\nThe balance is $1,000.00. Please pay today.\n\nThank you',
			'Hello Acme,\n\nThe balance is $599.50. Please pay by Friday.\n\nThank you',
			'Hi!\n\nThe balance is $599.50. Please pay today.\n\nThank you',
		],
		[
			'sender details',
			'Hello Acme,\n\nThe balance is $1,000.00. Please pay by Friday. See you soon.\n\nThank you',
			'Hello Acme,\n\nThe balance is $1,000.00. Please pay by Friday.\n\nHow to pay:\nIBAN 1\n\nThank you,\nSam',
			'Hello Acme,\n\nThe balance is $1,000.00. Please pay by Friday. See you soon.\n\nHow to pay:\nIBAN 1\n\nThank you,\nSam',
		],
	])('should merge %s into an edited text', (_change, editedText, updatedText, expectedText) => {
		expect(mergeText({ originalText, editedText }, updatedText)).toEqual({
			text: expectedText,
			hasConflict: false,
		});
	});

	it.each([
		['sentence', originalText.replace('.00.', '.00, sorry.')],
		['text', 'Any news?'],
	])('should report a conflict with a rewritten %s', (_scope, editedText) => {
		const updatedText = originalText.replace('1,000.00', '599.50');

		expect(mergeText({ originalText, editedText }, updatedText)).toEqual({
			text: editedText,
			hasConflict: true,
		});
	});

	it('should keep two paragraphs that are inserted at one index', () => {
		const editedText = originalText.replace('Thank', 'See you soon.\n\nThank');
		const updatedText = originalText.replace('Thank', 'IBAN 1\n\nThank');

		expect(mergeText({ originalText, editedText }, updatedText).text).toMatch(
			/Friday\.\n\nSee you soon\.\n\nIBAN 1\n\nThank you$/,
		);
	});

	it('should not add a second signature', () => {
		const editedText = `${originalText}\nSam`;

		expect(mergeText({ originalText, editedText }, `${originalText},\nSam Reed`).text).toBe(
			editedText,
		);
	});

	it('should keep inserted text at any index', () => {
		const property = fc.property(fc.nat(originalText.length), fc.string(), (index, suffix) => {
			const editedText = `${originalText.slice(0, index)}INSERTED${originalText.slice(index)}`;
			const updatedText = `${originalText.replace('Acme', 'Dana')}${suffix}`;
			expect(mergeText({ originalText, editedText }, updatedText).text).toContain('INSERTED');
		});
		fc.assert(property, { seed: 1 });
	});
});
