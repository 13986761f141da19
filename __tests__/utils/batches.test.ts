import { createProgressHandler } from '@/utils/batches';

describe('createProgressHandler', () => {
	beforeEach(() => jest.useFakeTimers());
	afterEach(() => jest.useRealTimers());

	it('should start no timer within the first time slice', () => {
		void createProgressHandler()(0.5);
		expect(jest.getTimerCount()).toBe(0);
	});

	it('should show the progress once per time slice', async () => {
		const showProgress = jest.fn();
		const onProgress = createProgressHandler(showProgress);
		jest.advanceTimersByTime(12);

		await Promise.all([onProgress(0.5), jest.runAllTimersAsync()]);
		await onProgress(0.6);

		expect(showProgress.mock.calls).toEqual([[0.5]]);
	});
});
