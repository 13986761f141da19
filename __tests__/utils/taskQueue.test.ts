import { createTaskQueue } from '@/utils/taskQueue';

describe('createTaskQueue', () => {
	it('should start a task after the previous one has finished', async () => {
		const enqueueTask = createTaskQueue();
		const finishedTasks: string[] = [];
		void enqueueTask(async () => {
			await new Promise((resolve) => setImmediate(resolve));
			finishedTasks.push('first');
		});
		await enqueueTask(() => Promise.resolve(finishedTasks.push('second')));
		expect(finishedTasks).toEqual(['first', 'second']);
	});

	it('should continue after a rejection', async () => {
		const enqueueTask = createTaskQueue();
		const results = await Promise.allSettled([
			enqueueTask(() => Promise.reject(new Error('task failed'))),
			enqueueTask(() => Promise.resolve(2)),
		]);
		expect(results).toMatchObject([{ status: 'rejected' }, { value: 2 }]);
	});
});
