import backup from '@/__tests__/fixtures/format1/backup.json';
import releasedMessages from '@/__tests__/fixtures/format1/messages.json';
import { parseBackupText } from '@/__tests__/support/backupFile';
import { buildClient, buildContext } from '@/__tests__/support/builders';
import { type MessageOptions, renderMessage } from '@/__tests__/support/renderMessage';
import { buildMessage } from '@/domain/messages/messages';
import { migrateTemplate } from '@/domain/records/migrations/toFormat2Templates';
import { messageStageSchema } from '@/types/records';
import { templateRecordSchema } from '@/types/records/template';

/** The total's label is the one difference: format 1 claimed that it covered everything open. */
const TOTAL_LABEL = /Total (?:open|of these \d invoices)/;

function renderMigratedBody(body: string, options: MessageOptions = {}) {
	const template = migrateTemplate({ stage: 'friendly', body }, options.settings?.senderName);
	return renderMessage({ ...options, templates: [templateRecordSchema.parse(template)] }).text;
}

describe('migrateTemplate', () => {
	it.each(releasedMessages)(
		'should give the released message "$subject"',
		async ({ input, subject, text }) => {
			const { records } = await parseBackupText(JSON.stringify(backup));
			const stage = messageStageSchema.parse(input.stage);

			const message = buildMessage(
				records,
				{ ...input, stage },
				buildContext({ today: '2027-03-15' }),
			);

			expect([message.subject, message.text.split(TOTAL_LABEL)]).toEqual([
				subject,
				text.split(TOTAL_LABEL),
			]);
		},
	);

	it.each([
		['Pay {number}.', 'Pay INV-1.\n\nBirch Co.'],
		['Pay {number}.\n\nThank you', 'Pay INV-1.\n\nThank you,\nBirch Co.'],
		['Pay {number}.\n\nRegards,\nAccounts', 'Pay INV-1.\n\nRegards,\nAccounts\nBirch Co.'],
		['Pay {number}.\n\nThanks!', 'Pay INV-1.\n\nThanks!\nBirch Co.'],
		['Pay {number}.\n\nRegards,\nBirch Co.', 'Pay INV-1.\n\nRegards,\nBirch Co.'],
		['Pay {number}.\n\nThanks from Birch Co.!', 'Pay INV-1.\n\nThanks from Birch Co.!'],
	])('should sign %j as format 1 did', (body, expectedText) => {
		expect(renderMigratedBody(body, { settings: { senderName: 'Birch Co.' } })).toBe(expectedText);
	});

	it('should add nothing without sender details', () => {
		expect(renderMigratedBody('Pay {number}.\n\nThank you')).toBe('Pay INV-1.\n\nThank you');
	});

	it('should keep a template of the maximum length whole', () => {
		expect(renderMigratedBody('{client}'.repeat(250))).toBe('Acme Studio'.repeat(250));
	});

	it('should give the same text as format 1 on a German device', () => {
		expect(
			renderMigratedBody('Due on {due_date}, {days_overdue} ago.', { languageTag: 'de-DE' }),
		).toBe('Due on 1. März 2027, 1 day ago.');
	});

	it('should not apply to a client in another language', () => {
		const clients = [buildClient({ language: 'fr' })];
		expect(renderMigratedBody('Pay {number}.', { clients })).toMatch(/^Bonjour Acme Studio,/);
	});
});
