import { screen } from '@testing-library/react-native';

import { setSwitch } from '@/__tests__/support/interactions';
import { renderApp } from '@/__tests__/support/renderApp';

describe('Toast', () => {
	it('should hide an error after a successful retry', async () => {
		const { services } = await renderApp({ route: '/settings' });
		services.storage.failNextWrite();
		await setSwitch('Promise reminders', false);

		await setSwitch('Promise reminders', false);

		expect(screen.queryByText("Couldn't save, try again")).toBeNull();
	});
});
