import { screen } from '@testing-library/react-native';

import { buildInvoice, buildTimestamp } from '@/__tests__/support/builders';
import { returnToForeground } from '@/__tests__/support/deviceEvents';
import { buildImportMemory } from '@/__tests__/support/importMemory';
import { pressButton } from '@/__tests__/support/interactions';
import { renderApp } from '@/__tests__/support/renderApp';
import { getButton, getListedNumbers, queryButton } from '@/__tests__/support/screenQueries';

// Its first reminder is due on Tuesday, 2027-03-02.
const invoices = [buildInvoice({ createdAt: buildTimestamp('2027-02-20') })];

describe('Queue prompt', () => {
	describe('notification offer', () => {
		it.each([
			['Get a nudge on Mar 2?', '2027-02-23'],
			['Get a nudge on Tuesday?', '2027-02-24'],
			['Get a nudge tomorrow?', '2027-03-01'],
			['Get a nudge next time?', '2027-03-02'],
		])('should ask "%s" on %s', async (expectedTitle, now) => {
			await renderApp({ invoices, now });

			expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
		});

		it('should schedule the notices after "Turn on"', async () => {
			const { services } = await renderApp({ invoices, now: '2027-02-24' });

			await pressButton('Turn on');

			expect(services.notifier.getScheduledNotices()[0]?.fireAt).toBe('2027-03-02T09:00:00.000Z');
		});

		it('should link to the system settings after a denial', async () => {
			const { services } = await renderApp({ invoices });
			services.notifier.setPermission('denied');

			await pressButton('Turn on');

			expect(getButton('Open system settings')).toBeOnTheScreen();
		});

		it('should not request permission after "Not now"', async () => {
			const { services } = await renderApp({ invoices });

			await pressButton('Not now');

			expect(services.notifier.getPermissionRequestCount()).toBe(0);
		});

		it('should stay declined after a relaunch', async () => {
			const { relaunchApp } = await renderApp({ invoices });

			await pressButton('Not now');
			await relaunchApp();

			expect(getListedNumbers()).toEqual(['INV-1']);
			expect(queryButton('Turn on')).toBeNull();
		});

		it('should defer the backup hint until it is answered', async () => {
			await renderApp({ invoices, now: '2027-03-22' });
			expect(queryButton('Back up now')).toBeNull();

			await pressButton('Not now');

			expect(getButton('Back up now')).toBeOnTheScreen();
		});
	});

	describe('import hint', () => {
		const settings = {
			isNotificationOfferAnswered: true,
			importMemory: buildImportMemory('2027-02-20'),
		};

		it('should name the days since the last import', async () => {
			await renderApp({ invoices, settings, now: '2027-03-14' });

			expect(screen.getByText('Last import 22 days ago')).toBeOnTheScreen();
		});

		it('should open Import', async () => {
			const { getPathname } = await renderApp({ invoices, settings, now: '2027-03-14' });

			await pressButton('Update');

			expect(getPathname()).toBe('/import');
		});

		it('should disappear when dismissed', async () => {
			await renderApp({ invoices, settings, now: '2027-03-14' });

			await pressButton('Dismiss');

			expect(queryButton('Update')).toBeNull();
		});
	});

	describe('backup hint', () => {
		const settings = { isNotificationOfferAnswered: true };

		it('should appear 30 days after the first invoice', async () => {
			const { services } = await renderApp({ invoices, settings, now: '2027-03-21' });
			expect(queryButton('Back up now')).toBeNull();

			services.setNow('2027-03-22');
			await returnToForeground();

			expect(getButton('Back up now')).toBeOnTheScreen();
		});

		it('should stay dismissed after a relaunch', async () => {
			const { relaunchApp } = await renderApp({ invoices, settings, now: '2027-03-22' });

			await pressButton('Dismiss');
			await relaunchApp();

			expect(getListedNumbers()).toEqual(['INV-1']);
			expect(queryButton('Back up now')).toBeNull();
		});
	});
});
