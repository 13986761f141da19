import { screen } from '@testing-library/react-native';

import { buildInvoice } from '@/__tests__/support/builders';
import { pressButton } from '@/__tests__/support/interactions';
import { renderApp } from '@/__tests__/support/renderApp';
import {
	getHeading,
	getListedNumbers,
	getQueueRows,
	queryButton,
} from '@/__tests__/support/screenQueries';
import { createFakeServices } from '@/dev/services.fake';

const invoices = [buildInvoice()];

describe('loading the records', () => {
	async function relaunchWithFailedRead() {
		const { services, relaunchApp } = await renderApp({ invoices });
		services.storage.failNextRead();
		await relaunchApp();
	}

	it('should show no empty state while storage is being read', async () => {
		const services = createFakeServices();
		jest.spyOn(services.storage, 'getItem').mockReturnValue(new Promise(() => undefined));

		await renderApp({ services });

		expect(screen.queryByText('No invoices yet')).toBeNull();
	});

	it('should show an error instead of an empty app after a failed read', async () => {
		await relaunchWithFailedRead();

		expect(getHeading("Couldn't open your invoices")).toBeOnTheScreen();
		expect(queryButton('Add invoice')).toBeNull();
	});

	it('should show the invoices when Retry succeeds', async () => {
		await relaunchWithFailedRead();

		await pressButton('Retry');

		expect(getListedNumbers()).toEqual(['INV-1']);
	});
});

describe('render error', () => {
	/** The invoice form calls `createId` while it renders. React logs the error that it catches. */
	async function openFailingScreen() {
		const services = createFakeServices();
		jest.spyOn(services, 'createId').mockImplementation(() => {
			throw new Error('simulated createId failure');
		});
		await renderApp({ services, invoices });
		const consoleError = jest.spyOn(console, 'error').mockImplementation();
		await pressButton('Add invoice');
		consoleError.mockRestore();
	}

	it('should show a recovery screen without technical details', async () => {
		await openFailingScreen();

		expect(getHeading('Something went wrong')).toBeOnTheScreen();
		expect(screen.queryByText(/createId/)).toBeNull();
	});

	it('should recover to the Queue when the screen would fail again', async () => {
		await openFailingScreen();

		await pressButton('Retry');

		expect(getQueueRows()).toEqual(['Needs action today', 'INV-1']);
	});
});
