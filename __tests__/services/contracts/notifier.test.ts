import { createMockDevice } from '@/__tests__/support/device/mockDevice';
import type { FakeNotifier } from '@/dev/notifier.fake';
import { createFakeServices } from '@/dev/services.fake';
import type { Notifier } from '@/services/notifier';
import type { ScheduledNotice } from '@/types/notices';

interface Fixture {
	notifier: Notifier;
	system: Pick<FakeNotifier, 'setPermission' | 'deliverNotice' | 'fireNotice'>;
	getDeliveredIds: () => string[];
}

function createFakeFixture(): Fixture {
	const { notifier } = createFakeServices();
	const getDeliveredIds = () => notifier.getDeliveredNotices().map(({ localId }) => localId);
	return { notifier, system: notifier, getDeliveredIds };
}

function createDeviceFixture(): Fixture {
	const { notifications, createServices } = createMockDevice();
	const { getDeliveredIds } = notifications;
	return { notifier: createServices().notifier, system: notifications, getDeliveredIds };
}

const NOTICE: ScheduledNotice = {
	localId: 'notice-1',
	invoiceId: 'invoice-1',
	kind: 'follow_up',
	fireAt: '2027-03-03T09:00:00.000Z',
	text: ' № "7": Follow-up due',
};
const PROMISE_NOTICE: ScheduledNotice = { ...NOTICE, localId: 'notice-2', kind: 'promise' };
const OTHER_NOTICE: ScheduledNotice = { ...NOTICE, localId: 'notice-3', invoiceId: 'invoice-10' };

describe.each([
	['fake', createFakeFixture],
	['device', createDeviceFixture],
])('the %s Notifier', (_name, createFixture) => {
	let notifier: Notifier;
	let system: Fixture['system'];
	let getDeliveredIds: Fixture['getDeliveredIds'];

	beforeEach(() => {
		({ notifier, system, getDeliveredIds } = createFixture());
	});

	describe('permission', () => {
		it('should not be granted by reading it', async () => {
			await notifier.hasPermission();
			expect(await notifier.hasPermission()).toBe(false);
		});

		it('should be reported by an accepted request', async () => {
			expect(await notifier.requestPermission()).toBe(true);
		});

		it('should remain after an accepted request', async () => {
			await notifier.requestPermission();
			expect(await notifier.hasPermission()).toBe(true);
		});

		it('should be refused after a denial', async () => {
			system.setPermission('denied');
			expect(await notifier.requestPermission()).toBe(false);
		});

		it('should follow a revocation', async () => {
			await notifier.requestPermission();
			system.setPermission('denied');
			expect(await notifier.hasPermission()).toBe(false);
		});
	});

	describe('schedule', () => {
		it('should store the notice unchanged', async () => {
			await notifier.schedule(NOTICE);
			expect(await notifier.getScheduled()).toStrictEqual([NOTICE]);
		});

		it('should replace the notice with the same localId', async () => {
			await notifier.schedule(NOTICE);
			await notifier.schedule({ ...NOTICE, text: 'B-2: Follow-up due' });
			expect(await notifier.getScheduled()).toMatchObject([{ text: 'B-2: Follow-up due' }]);
		});

		it.each(['2027-02-28T09:00:00.000Z', '2027-03-02T12:00:00.000Z', '2027-03-02T12:00:00.900Z'])(
			'should skip fireAt %s, which has passed or is about to',
			async (fireAt) => {
				await notifier.schedule({ ...NOTICE, fireAt });
				expect(await notifier.getScheduled()).toEqual([]);
			},
		);

		it('should not list a delivered notice', async () => {
			await notifier.schedule(NOTICE);
			system.deliverNotice('notice-1');
			expect(await notifier.getScheduled()).toEqual([]);
		});
	});

	describe('cancellation', () => {
		beforeEach(async () => {
			await notifier.schedule(NOTICE);
			await notifier.schedule(PROMISE_NOTICE);
			await notifier.schedule(OTHER_NOTICE);
		});

		it('should cancel one notice by localId', async () => {
			await notifier.cancel('notice-1');
			expect(await notifier.getScheduled()).toEqual([PROMISE_NOTICE, OTHER_NOTICE]);
		});

		it('should ignore an unknown localId', async () => {
			await notifier.cancel('notice-9');
			expect(await notifier.getScheduled()).toHaveLength(3);
		});

		it('should cancel the pending notices of one invoice', async () => {
			await notifier.cancelAllFor('invoice-1');
			expect(await notifier.getScheduled()).toEqual([OTHER_NOTICE]);
		});

		it('should withdraw the delivered notices of one invoice', async () => {
			system.deliverNotice('notice-1');
			system.deliverNotice('notice-3');
			await notifier.cancelAllFor('invoice-1');
			expect(getDeliveredIds()).toEqual(['notice-3']);
		});

		it('should cancel every pending notice', async () => {
			await notifier.cancelAll();
			expect(await notifier.getScheduled()).toEqual([]);
		});

		it('should withdraw every delivered notice', async () => {
			system.deliverNotice('notice-1');
			await notifier.cancelAll();
			expect(getDeliveredIds()).toEqual([]);
		});
	});

	describe('onTap', () => {
		const handleTap = jest.fn();

		beforeEach(async () => {
			handleTap.mockClear();
			await notifier.schedule(NOTICE);
		});

		it('should report a tap while the app runs', () => {
			notifier.onTap(handleTap);
			system.fireNotice('notice-1');
			expect(handleTap.mock.calls).toEqual([['invoice-1']]);
		});

		it('should report the tap that launched the app once', async () => {
			system.fireNotice('notice-1');
			notifier.onTap(handleTap);
			await Promise.resolve();
			expect(handleTap.mock.calls).toEqual([['invoice-1']]);
		});

		it('should not repeat the launch tap for a later subscriber', () => {
			system.fireNotice('notice-1');
			notifier.onTap(jest.fn());
			notifier.onTap(handleTap);
			expect(handleTap).not.toHaveBeenCalled();
		});

		it('should report a later delivery that has the same localId', async () => {
			notifier.onTap(handleTap);
			system.fireNotice('notice-1');
			await notifier.schedule({ ...NOTICE, fireAt: '2027-03-03T17:00:00.000Z' });
			system.fireNotice('notice-1');
			expect(handleTap).toHaveBeenCalledTimes(2);
		});

		it('should not report a tap after unsubscribe', () => {
			const unsubscribe = notifier.onTap(handleTap);
			unsubscribe();
			system.fireNotice('notice-1');
			expect(handleTap).not.toHaveBeenCalled();
		});
	});
});
