import { screen } from '@testing-library/react-native';
import * as z from 'zod';

import { enterText } from '@/__tests__/support/interactions';
import { renderApp } from '@/__tests__/support/renderApp';
import { buildInvoices } from '@/__tests__/support/scenario';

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
