import {
	buildEventBase,
	buildClient,
	buildInvoice,
	buildPayment,
	buildPromise,
	buildRecords,
	type RecordOverrides,
} from '@/__tests__/support/builders';
import { createScenario, buildInvoices } from '@/__tests__/support/scenario';
import { searchInvoices } from '@/domain/invoices/search';
import { clearPromise } from '@/domain/promises/promises';

function searchNumbers(overrides: RecordOverrides, query: string) {
	const records = buildRecords({ invoices: [buildInvoice()], ...overrides });
	return searchInvoices(records, query, 'all').map(({ number }) => number);
}

describe('searchInvoices', () => {
	it('should find the reference', () => {
		const invoices = buildInvoices({ reference: 'Water heater' }, {});
		expect(searchNumbers({ invoices }, 'heater')).toEqual(['INV-1']);
	});

	it('should find the note of an earlier pause', () => {
		const { events } = createScenario().pauseInvoice('2027-03-09', { note: 'Overtime' }).after;
		expect(searchNumbers({ events }, 'overtime')).toEqual(['INV-1']);
	});

	it.each([
		['Acme Studio', 'ACME'],
		['Acme Studio', '  studio   acm '],
		['Café Müller', 'cafe muller'],
		['Cafe Muller', 'Café'],
		['Große Straße', 'grosse'],
		['Ørsted Łódź', 'orsted lodz'],
		['İzmir Işık', 'izmir isik'],
		['L’Atelier', "l'atelier"],
		['O’Brien & Sons', 'obrien'],
		['OBrien', 'o’brien'],
		['O´Brien', "o'brien"],
		['O’Brien & Sons', 'o brien &'],
		['A.C.M.E. Ltd', 'acme ltd.'],
		['C++ (Labs)', 'c++ ('],
		['東京デザイン', 'デザイン'],
	])('should find the client %j with %j', (name, query) => {
		expect(searchNumbers({ clients: [buildClient({ name })] }, query)).toEqual(['INV-1']);
	});

	it.each(['acme bakery', '.*', 'undefined', 'studioinv', 'mest', '&'])(
		'should find nothing with %j',
		(query) => {
			expect(searchNumbers({}, query)).toEqual([]);
		},
	);

	it.each([
		['INV-002', '#INV-002'],
		['INV-002', 'inv002'],
		['INV-002', 'inv 002'],
		['INV-002', 'INV–002,'],
		['INV002', 'inv-002'],
		['INV 002', 'inv002'],
		['2027/014', '2027-014'],
	])('should find only the number %j with %j', (number, query) => {
		const invoices = buildInvoices({ number }, { number: 'INV-020' });
		expect(searchNumbers({ invoices }, query)).toEqual([number]);
	});

	it('should match words across the client and the number', () => {
		expect(searchNumbers({ invoices: buildInvoices({}, {}) }, 'acme inv-2')).toEqual(['INV-2']);
	});

	it.each<[string, RecordOverrides]>([
		['invoice', { invoices: buildInvoices({ notes: 'Logo redesign' }) }],
		['client', { clients: [buildClient({ contactNote: 'Logo redesign' })] }],
		['payment', { payments: [buildPayment({ note: 'Logo redesign' })] }],
		['promise', { promises: [buildPromise({ note: 'Logo redesign' })] }],
		['history', { events: [{ ...buildEventBase(), kind: 'note', summary: 'Logo redesign' }] }],
	])('should match the %s note', (_source, overrides) => {
		expect(searchNumbers(overrides, 'logo')).toEqual(['INV-1']);
	});

	it.each(['reminder', 'promised', 'cleared'])(
		'should not match a system event with %j',
		(query) => {
			const scenario = createScenario();
			scenario.markSent('friendly');
			scenario.savePromise('2027-03-10');
			scenario.runCommand(clearPromise, 'invoice-1');

			expect(searchNumbers(scenario.getRecords(), query)).toEqual([]);
		},
	);

	it.each([
		['active', 'INV-1'],
		['paid', 'INV-2'],
		['archived', 'INV-3'],
	] as const)('should filter by the status %s', (status, expectedNumber) => {
		const invoices = buildInvoices({}, { status: 'paid' }, { status: 'archived' });

		const results = searchInvoices(buildRecords({ invoices }), '', status);

		expect(results).toMatchObject([{ number: expectedNumber }]);
	});

	it('should list active invoices oldest first, then the others newest first', () => {
		const invoices = buildInvoices(
			{ dueDate: '2027-02-10', status: 'paid' },
			{ dueDate: '2027-03-20' },
			{ dueDate: '2027-02-20', status: 'archived' },
			{ dueDate: '2027-03-10' },
		);

		expect(searchNumbers({ invoices }, '')).toEqual(['INV-4', 'INV-2', 'INV-3', 'INV-1']);
	});
});
