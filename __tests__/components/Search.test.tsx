import { screen } from '@testing-library/react-native';
import * as z from 'zod';

import { buildClient, buildPayment } from '@/__tests__/support/builders';
import { enterText, pressButton, pressRadio } from '@/__tests__/support/interactions';
import { renderApp } from '@/__tests__/support/renderApp';
import { buildInvoices } from '@/__tests__/support/scenario';
import { getButton, getHeading, getListedNumbers } from '@/__tests__/support/screenQueries';

describe('Search', () => {
	async function renderSearch() {
		await renderApp({
			clients: [buildClient(), buildClient({ id: 'client-2', name: 'Café Müller' })],
			invoices: buildInvoices(
				{},
				{ clientId: 'client-2' },
				{ clientId: 'client-2', status: 'archived' },
			),
			payments: [buildPayment({ amountMinor: 100_000 })],
			isPro: false,
		});
		await pressButton('Search');
	}

	it('should match a client without case or accents', async () => {
		await renderSearch();

		await enterText('Search invoices', 'CAFE muller');

		expect(getListedNumbers()).toEqual(['INV-2', 'INV-3']);
	});

	it('should filter by status', async () => {
		await renderSearch();

		await pressRadio('Paid');

		expect(getListedNumbers()).toEqual(['INV-1']);
	});

	it('should show an empty state when nothing matches', async () => {
		await renderSearch();

		await enterText('Search invoices', 'bakery');

		expect(getHeading('No matches')).toBeOnTheScreen();
		expect(screen.queryByText('0 invoices')).not.toBeOnTheScreen();
	});

	it('should open an archived invoice', async () => {
		await renderSearch();

		await pressButton(/INV-3/);

		expect(getButton('Unarchive')).toBeOnTheScreen();
	});
});

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 200, width: 390, height: 100 } } };

/** Reads the list of the top screen, which is the last in the tree. */
function getLayoutHandler(rowIndex: number) {
	const cells = screen.root.findAll(
		({ type, props }) => typeof type === 'string' && props.index === rowIndex,
	);
	return z.function({ input: [z.unknown()] }).parse(cells.at(-1)?.props.onLayout);
}

describe('VirtualList', () => {
	it('should ignore the layout event of a row that has been removed', async () => {
		await renderApp({ invoices: buildInvoices({}, {}, {}), route: '/search' });
		const handleLayout = getLayoutHandler(2);

		await enterText('Search invoices', 'INV-1');

		expect(() => handleLayout(LAYOUT_EVENT)).not.toThrow();
	});
});
