import { buildClient, buildRecords } from '@/__tests__/support/builders';
import { buildInvoices, createScenario } from '@/__tests__/support/scenario';
import { deleteClient, saveClient, validateClient } from '@/domain/clients/clients';
import { ConflictError, ValidationError } from '@/domain/errors';

describe('clients', () => {
	describe('validateClient', () => {
		const records = buildRecords({ clients: [buildClient()] });

		it.each([
			['email', ''],
			['email', ' a.b+c@example.co.uk '],
			['email', 'a@example.com, b@example.com'],
			['phone', ''],
			['phone', '(202) 555-0143'],
			['phone', '\u202a+1 202\u2011555\u20110143\u202c'],
		])('should accept %s %j', (field, value) => {
			expect(validateClient(records, { id: 'client-2', name: 'Birch', [field]: value })).toEqual(
				{},
			);
		});

		it.each([
			['name', ' ', "Enter the client's name"],
			['name', ' acme  STUDIO ', 'You already have a client with this name'],
			['email', 'billing', 'Enter addresses like name@example.com, separated by commas'],
			[
				'email',
				'a@example.com, b@example',
				'Enter addresses like name@example.com, separated by commas',
			],
			['phone', 'call us', 'Enter one phone number, like +1 202 555 0143'],
			['phone', '123', 'Enter one phone number, like +1 202 555 0143'],
			['greetingName', 'N'.repeat(81), 'Use at most 80 characters'],
		])('should reject %s %j', (field, value, expectedMessage) => {
			expect(validateClient(records, { id: 'client-2', name: 'Birch', [field]: value })).toEqual({
				[field]: expectedMessage,
			});
		});

		it.each(['client-1', 'client-2'])(
			'should keep %s editable when restored data repeats its name',
			(id) => {
				const clients = [buildClient(), buildClient({ id: 'client-2' })];
				expect(validateClient(buildRecords({ clients }), { id, name: 'Acme Studio' })).toEqual({});
			},
		);
	});

	describe('saveClient', () => {
		it('should store the language', () => {
			const input = { id: 'client-1', name: 'Acme', language: 'de' } as const;

			expect(createScenario().runCommand(saveClient, input).after.clients).toMatchObject([
				{ language: 'de' },
			]);
		});

		it.each([
			'a@example.com,b@example.com',
			'a@example.com; b@example.com;',
			'a@example.com b@example.com',
		])('should store the addresses %j as one list', (email) => {
			const { after } = createScenario().runCommand(saveClient, {
				id: 'client-1',
				name: 'Acme',
				email,
			});

			expect(after.clients).toMatchObject([{ email: 'a@example.com, b@example.com' }]);
		});

		it('should store an edit without blank fields', () => {
			const { after } = createScenario().runCommand(saveClient, {
				id: 'client-1',
				name: ' ACME Studio ',
				email: ' a@example.com ',
				phone: ' ',
			});
			expect(after.clients).toEqual([
				{
					id: 'client-1',
					name: 'ACME Studio',
					email: 'a@example.com',
					createdAt: '2027-02-01T12:00:00.000Z',
					updatedAt: '2027-03-02T12:00:01.000Z',
				},
			]);
		});

		it('should append a new client', () => {
			const { after } = createScenario().runCommand(saveClient, { id: 'client-2', name: 'Birch' });
			expect(after.clients.map(({ name }) => name)).toEqual(['Acme Studio', 'Birch']);
		});

		it("should reject a change to another client's name", () => {
			const scenario = createScenario({
				clients: [buildClient(), buildClient({ id: 'client-2', name: 'Birch' })],
			});
			expect(() => scenario.runCommand(saveClient, { id: 'client-1', name: 'birch' })).toThrow(
				ValidationError,
			);
		});

		it('should reject invalid input', () => {
			expect(() => createScenario().runCommand(saveClient, { id: 'client-2', name: '' })).toThrow(
				ValidationError,
			);
		});
	});

	describe('deleteClient', () => {
		it('should delete a client without invoices', () => {
			const scenario = createScenario({
				clients: [buildClient(), buildClient({ id: 'client-2' })],
			});
			expect(scenario.runCommand(deleteClient, 'client-2').after.clients).toMatchObject([
				{ id: 'client-1' },
			]);
		});

		it.each(['active', 'paid', 'archived'] as const)(
			'should reject a client with a %s invoice',
			(status) => {
				expect(() =>
					deleteClient(buildRecords({ invoices: buildInvoices({ status }) }), 'client-1'),
				).toThrow(ConflictError);
			},
		);
	});
});
