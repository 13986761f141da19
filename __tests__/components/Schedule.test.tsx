import { buildInvoice } from '@/__tests__/support/builders';
import {
	enterText,
	navigateBack,
	pressButton,
	runAction,
	setSwitch,
} from '@/__tests__/support/interactions';
import { renderApp } from '@/__tests__/support/renderApp';
import { getButton, getFieldMessage, getFieldValue } from '@/__tests__/support/screenQueries';

const route = '/settings/schedule';
const STEP_1_LABEL = 'Step 1, days after the due date';
const STEP_2_LABEL = 'Step 2, days after the due date';

describe('Follow-up schedule', () => {
	it("should move the Queue's next reminder to the Monday after day 5", async () => {
		await renderApp({ invoices: [buildInvoice({ dueDate: '2027-03-01' })] });
		await pressButton('Settings');
		await pressButton('Follow-up schedule');

		await enterText(STEP_1_LABEL, '5');
		await setSwitch('Skip weekends', true);
		await pressButton('Save schedule');
		await navigateBack();

		expect(getButton('Friendly · Mar 8')).toBeOnTheScreen();
	});

	it('should reject days that do not increase', async () => {
		await renderApp({ route });

		await enterText(STEP_1_LABEL, '10');
		await pressButton('Save schedule');

		expect(getFieldMessage(STEP_2_LABEL)).toBe('Must be more than 10');
	});

	it('should reset to the default days', async () => {
		const schedule = { stepDays: { 1: 3, 2: 21, 3: 45, 4: 60 }, skipWeekends: true };
		await renderApp({ route, settings: { schedule } });

		await pressButton('Reset to default');

		expect(getFieldValue(STEP_2_LABEL)).toBe('8');
	});

	it('should keep the edits when Pro lapses', async () => {
		const { services } = await renderApp({ route });
		await enterText(STEP_1_LABEL, '5');

		await runAction(() => services.billing.setProEntitlement(false));

		expect(getFieldValue(STEP_1_LABEL)).toBe('5');
	});

	it('should open the Paywall from Settings on Free', async () => {
		const { getPathname } = await renderApp({ route: '/settings', isPro: false });

		await pressButton('Follow-up schedule');

		expect(getPathname()).toBe('/paywall');
	});

	it('should redirect its route to the Paywall on Free', async () => {
		const { getPathname } = await renderApp({ route, isPro: false });

		expect(getPathname()).toBe('/paywall');
	});
});
