import { createScenario } from '@/__tests__/support/scenario';
import { ProRequiredError, ValidationError } from '@/domain/errors';
import { saveTemplate, validateTemplate } from '@/domain/messages/templates';
import { DEFAULT_MESSAGE_BODIES } from '@/templates/messageTexts';

describe('templates', () => {
	describe('validateTemplate', () => {
		it.each(['pre_due', 'friendly', 'firm', 'final', 'promise_follow_up'] as const)(
			'should accept the default %s text',
			(stage) => {
				expect(validateTemplate({ stage, body: DEFAULT_MESSAGE_BODIES[stage] })).toEqual({});
			},
		);

		it.each([
			['friendly', '{client_note}'],
			['friendly', '{Client}'],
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
			scenario.runCommand(saveTemplate, { stage: 'firm', body: ' C ' });
			expect(scenario.getRecords().templates).toEqual([
				{ stage: 'friendly', body: 'A' },
				{ stage: 'firm', body: 'C' },
			]);
		});

		it('should reset to the default', () => {
			const scenario = createScenario({ templates: [{ stage: 'firm', body: 'B' }] });
			scenario.runCommand(saveTemplate, { stage: 'firm', body: DEFAULT_MESSAGE_BODIES.firm });
			expect(scenario.getRecords().templates).toEqual([]);
		});

		it('should reject a blank text', () => {
			expect(() => createScenario().runCommand(saveTemplate, { stage: 'firm', body: ' ' })).toThrow(
				ValidationError,
			);
		});

		it('should require Pro', () => {
			expect(() =>
				createScenario({ isPro: false }).runCommand(saveTemplate, { stage: 'friendly', body: 'A' }),
			).toThrow(ProRequiredError);
		});
	});
});
