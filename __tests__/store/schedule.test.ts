import { buildInvoice, buildRecords } from '@/__tests__/support/builders';
import { createTestStore, flushPromises, type TestStore } from '@/__tests__/support/testStore';
import { ProRequiredError } from '@/domain/errors';
import { PRODUCT_IDS } from '@/services/billing';
import { toIsoDate } from '@/utils/calendar';

const schedule = { stepDays: { 1: 10, 2: 20, 3: 30, 4: 40 }, skipWeekends: false };
const settings = { notificationsOn: true, schedule };

/** Returns the stored `nextFollowUpDate` and the date of the first pending notice. */
async function getPlannedDates({ services, getRecords }: TestStore) {
	await flushPromises();
	const notices = await services.notifier.getScheduled();
	return {
		followUpDate: getRecords().invoices[0]?.nextFollowUpDate,
		noticeDate: notices.map(({ fireAt }) => toIsoDate(fireAt)).sort()[0],
	};
}

// The invoice is due on 2027-03-01.
describe('schedule in the store', () => {
	const now = '2027-02-20';

	it('should replan after a change', async () => {
		const store = await createTestStore({ now, settings: { notificationsOn: true } });
		await store.actions.saveSchedule(schedule);
		expect(await getPlannedDates(store)).toEqual({
			followUpDate: '2027-03-11',
			noticeDate: '2027-03-11',
		});
	});

	it('should replan by the default schedule after a lapse', async () => {
		const store = await createTestStore({ now, settings });
		store.services.billing.setProEntitlement(false);
		await store.actions.refreshEntitlement();
		expect(await getPlannedDates(store)).toEqual({
			followUpDate: '2027-03-02',
			noticeDate: '2027-03-02',
		});
	});

	it('should replan by the stored schedule after a purchase', async () => {
		const store = await createTestStore({ now, settings, isPro: false });
		await store.actions.purchasePro(PRODUCT_IDS.annual);
		expect(await getPlannedDates(store)).toEqual({
			followUpDate: '2027-03-11',
			noticeDate: '2027-03-11',
		});
	});

	it('should plan restored records by their own schedule', async () => {
		const store = await createTestStore({ now });
		await store.actions.restoreRecords(buildRecords({ invoices: [buildInvoice()], settings }));
		expect(await getPlannedDates(store)).toEqual({
			followUpDate: '2027-03-11',
			noticeDate: '2027-03-11',
		});
	});

	it('should reject a change on Free', async () => {
		const { actions } = await createTestStore({ isPro: false });
		await expect(actions.saveSchedule(schedule)).rejects.toThrow(ProRequiredError);
	});
});
