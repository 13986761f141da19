import { buildClient } from '@/__tests__/support/builders';
import { enterText, pressButton, selectOption } from '@/__tests__/support/interactions';
import { renderApp } from '@/__tests__/support/renderApp';

function renderClient() {
	const client = buildClient({ email: 'a@example.com', phone: '+1 202 555 0143', language: 'fr' });
	return renderApp({ clients: [client], route: '/clients/client-1' });
}

describe("a client's contacts", () => {
	it.each([
		['Email a@example.com', 'mailto:a@example.com'],
		['Call +1 202 555 0143', 'tel:+12025550143'],
	])('should open "%s" as %s', async (button, expectedUrl) => {
		const { services } = await renderClient();

		await pressButton(button);

		expect(services.appLauncher.getOpenedUrls()).toEqual([expectedUrl]);
	});

	it('should offer Copy when no app opens the address', async () => {
		const { services } = await renderClient();
		services.appLauncher.setCanOpenUrls(false);
		await pressButton('Email a@example.com');

		await pressButton('Copy');

		expect(services.sharing.getClipboardText()).toBe('a@example.com');
	});
});

describe("a client's message language", () => {
	it.each([
		['de', 'de'],
		['', undefined],
	])('should store the option %j as %s', async (value, expectedLanguage) => {
		const { store } = await renderClient();
		await pressButton('Edit');

		await selectOption('Message language', value);
		await pressButton('Save client');

		expect(store.state.getState().records.clients[0]?.language).toBe(expectedLanguage);
	});

	it('should be kept when another field changes', async () => {
		const { store } = await renderClient();
		await pressButton('Edit');

		await enterText('Name', 'Birch');
		await pressButton('Save client');

		expect(store.state.getState().records.clients).toMatchObject([
			{ name: 'Birch', language: 'fr' },
		]);
	});
});
