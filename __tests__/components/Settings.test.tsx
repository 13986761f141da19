import { screen } from '@testing-library/react-native';

import { pressButton, pressRadio, setSwitch } from '@/__tests__/support/interactions';
import { renderApp } from '@/__tests__/support/renderApp';
import { getRadio, getSwitchValue } from '@/__tests__/support/screenQueries';

describe('Settings', () => {
	it('should keep the appearance after a relaunch', async () => {
		const { relaunchApp } = await renderApp({ route: '/settings' });

		await pressRadio('Dark');
		await relaunchApp({ route: '/settings' });

		expect(getRadio('Dark')).toBeChecked();
	});

	it('should keep a switch unchanged after a failed write', async () => {
		const { services } = await renderApp({ route: '/settings' });
		services.storage.failNextWrite();

		await setSwitch('Promise reminders', false);

		expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
		expect(getSwitchValue('Promise reminders')).toBe(true);
	});

	it("should link to the store's subscription page", async () => {
		const { services } = await renderApp({ isPro: true, route: '/settings' });
		const openManagement = jest.spyOn(services.billing, 'openSubscriptionManagement');

		await pressButton('Manage subscription');

		expect(openManagement).toHaveBeenCalledTimes(1);
	});

	it('should open the disclaimer', async () => {
		await renderApp({ route: '/settings' });

		await pressButton('Disclaimer');

		expect(screen.getByText(/accounting, legal, collection or financial advice/)).toBeOnTheScreen();
	});
});
