import { createScenario } from '@/__tests__/support/scenario';
import { ProRequiredError, ValidationError } from '@/domain/errors';
import { MESSAGE_LANGUAGES } from '@/domain/messages/languages';
import { getDefaultBody, saveTemplate, validateTemplate } from '@/domain/messages/templates';
import { MESSAGE_STAGES } from '@/types/records';

describe('templates', () => {
	describe('validateTemplate', () => {
		describe.each(MESSAGE_LANGUAGES)('in %s', (language) => {
			it.each(MESSAGE_STAGES)('should accept the default %s text', (stage) => {
				expect(validateTemplate({ stage, body: getDefaultBody(stage, language) })).toEqual({});
			});
		});

		it('should reject doubled braces', () => {
			expect(validateTemplate({ stage: 'firm', body: 'Hello {{client}},' }).body).toBe(
				"{{client}} isn't a placeholder. Use one pair of braces.",
			);
		});

		it.each([
			['friendly', '{client_note}'],
			['friendly', '{Client}'],
			['friendly', '{ amount }'],
			['friendly', '{amount'],
			['friendly', 'amount}'],
			['friendly', '{promised_date}'],
			['pre_due', '{days_overdue}'],
		] as const)('should reject a %s text with the unknown placeholder %s', (stage, token) => {
			expect(validateTemplate({ stage, body: `{client} ${token}` }).body).toContain(
				`${token} isn't a placeholder`,
			);
		});

		it.each([
			[2000, undefined],
			[2001, 'Use at most 2000 characters'],
		])('should give a text of %i characters the error %p', (length, expectedError) => {
			expect(validateTemplate({ stage: 'firm', body: 'N'.repeat(length) }).body).toBe(
				expectedError,
			);
		});
	});

	describe('saveTemplate', () => {
		it('should replace the text of one stage', () => {
			const scenario = createScenario({
				templates: [
					{ stage: 'friendly', body: 'A' },
					{ stage: 'firm', body: 'B' },
				],
			});
			scenario.runCommand(saveTemplate, { stage: 'firm', language: 'en', body: ' C ' });
			expect(scenario.getRecords().templates).toEqual([
				{ stage: 'friendly', body: 'A' },
				{ stage: 'firm', language: 'en', body: 'C' },
			]);
		});

		it.each([undefined, 'fr'] as const)(
			'should keep a template of language %s when saving a German one',
			(language) => {
				const scenario = createScenario({ templates: [{ stage: 'firm', language, body: 'A' }] });
				scenario.runCommand(saveTemplate, { stage: 'firm', language: 'de', body: 'B' });
				expect(scenario.getRecords().templates).toMatchObject([{ body: 'A' }, { body: 'B' }]);
			},
		);

		it('should reset to the default', () => {
			const scenario = createScenario({ templates: [{ stage: 'firm', body: 'B' }] });
			scenario.runCommand(saveTemplate, {
				stage: 'firm',
				language: 'en',
				body: getDefaultBody('firm', 'en'),
			});
			expect(scenario.getRecords().templates).toEqual([]);
		});

		it('should reject a blank text', () => {
			expect(() =>
				createScenario().runCommand(saveTemplate, { stage: 'firm', language: 'en', body: ' ' }),
			).toThrow(ValidationError);
		});

		it('should require Pro', () => {
			expect(() =>
				createScenario({ isPro: false }).runCommand(saveTemplate, {
					stage: 'friendly',
					language: 'en',
					body: 'A',
				}),
			).toThrow(ProRequiredError);
		});
	});
});
