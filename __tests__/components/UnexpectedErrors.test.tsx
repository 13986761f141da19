import { screen } from '@testing-library/react-native';

import { buildInvoice } from '@/__tests__/support/builders';
import { pressButton, pressMenuItem, submitPayment } from '@/__tests__/support/interactions';
import { renderApp } from '@/__tests__/support/renderApp';
import { createFakeServices } from '@/dev/services.fake';

const typeError = new TypeError('simulated programming error');
const storageError = new Error('simulated storage failure');

function throwTypeError(): never {
	throw typeError;
}

function renderDetail() {
	return renderApp({ invoices: [buildInvoice()], route: '/invoices/invoice-1' });
}

afterEach(() => jest.restoreAllMocks());

describe('a write that storage rejects', () => {
	async function submitFailingPayment() {
		const { services } = await renderDetail();
		jest.spyOn(services.storage, 'multiSet').mockRejectedValueOnce(storageError);
		await submitPayment('100');
		return services;
	}

	it('should show that the save failed', async () => {
		await submitFailingPayment();

		expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
	});

	it('should log the storage error as the cause', async () => {
		const { logger } = await submitFailingPayment();

		expect(logger.getEntries()).toHaveProperty('0.error.cause', storageError);
	});
});

describe('a TypeError in a task', () => {
	async function submitFailingPayment() {
		const { services, store } = await renderDetail();
		jest.spyOn(store.actions, 'logPayment').mockImplementationOnce(throwTypeError);
		await submitPayment('100');
		return services;
	}

	it('should show a general message', async () => {
		await submitFailingPayment();

		expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
	});

	it('should be logged', async () => {
		const { logger } = await submitFailingPayment();

		expect(logger.getEntries()).toEqual([{ operation: 'runTask', error: typeError }]);
	});

	it('should allow another attempt', async () => {
		await submitFailingPayment();

		await pressButton('Save payment');

		expect(screen.getByText('Payment logged')).toBeOnTheScreen();
	});
});

describe('a TypeError in Undo', () => {
	async function pressFailingUndo() {
		const { services, store } = await renderDetail();
		await pressMenuItem('Archive');
		jest.spyOn(store.actions, 'undoChange').mockRejectedValueOnce(typeError);
		await pressButton('Undo');
		return services;
	}

	it('should show a general message', async () => {
		await pressFailingUndo();

		expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
	});

	it('should be logged', async () => {
		const { logger } = await pressFailingUndo();

		expect(logger.getEntries()).toEqual([{ operation: 'undoChange', error: typeError }]);
	});
});

describe('the Paywall', () => {
	it('should log a TypeError from the price request', async () => {
		const services = createFakeServices({ isPro: false });
		jest.spyOn(services.billing, 'getProducts').mockRejectedValue(typeError);

		await renderApp({ services, route: '/paywall' });

		expect(services.logger.getEntries()).toEqual([{ operation: 'getProducts', error: typeError }]);
	});

	it('should log nothing when the store is unreachable', async () => {
		const services = createFakeServices({ isPro: false });
		services.billing.setConnection('unreachable');
		await renderApp({ services, route: '/paywall' });

		await pressButton('Restore Purchases');

		expect(services.logger.getEntries()).toEqual([]);
	});
});

describe('an error during rendering', () => {
	it('should be logged', async () => {
		const services = createFakeServices();
		jest.spyOn(services, 'createId').mockImplementation(throwTypeError);
		// React also prints the error that the boundary catches.
		jest.spyOn(console, 'error').mockImplementation();
		await renderApp({ services });

		await pressButton('Add invoice');

		expect(services.logger.getEntries()).toEqual([{ operation: 'renderScreen', error: typeError }]);
	});
});
