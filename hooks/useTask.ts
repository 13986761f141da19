import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/context/AppContext';
import { useToast } from '@/context/ToastContext';
import { FreeLimitError, ProRequiredError } from '@/domain/errors';
import { describeExpectedError, describeUnexpectedError } from '@/hooks/errorMessages';
import { openPaywall } from '@/hooks/navigation';

interface TaskRunner {
	isBusy: boolean;
	/** Ignored while a task is running. `failureMessage` replaces the text for an unexpected error. */
	runTask: (task: () => Promise<unknown>, failureMessage?: string) => void;
}

/** Runs one task per double tap, and shows its failure as a toast or the Paywall. */
export function useTask(): TaskRunner {
	const { logger } = useServices();
	const { showToast, hideErrorToast } = useToast();
	const [pendingTask, setPendingTask] = useState<Promise<void>>();
	// Both taps of a double tap can arrive before `pendingTask` is rendered.
	const isLockedRef = useRef(false);

	// Unlocks only after the render, so a second tap cannot reach a form that is about to close.
	useEffect(() => {
		if (pendingTask) void pendingTask.finally(() => setPendingTask(undefined));
		else isLockedRef.current = false;
	}, [pendingTask]);

	function showError(error: unknown, failureMessage?: string): void {
		const expectedMessage = describeExpectedError(error);
		if (!expectedMessage) logger.logError('runTask', error);
		const message = expectedMessage ?? describeUnexpectedError(error, failureMessage);
		showToast({ kind: 'error', message });
	}

	async function executeTask(task: () => Promise<unknown>, failureMessage?: string): Promise<void> {
		try {
			await task();
		} catch (error) {
			if (error instanceof FreeLimitError) openPaywall('limit');
			else if (error instanceof ProRequiredError) openPaywall();
			else showError(error, failureMessage);
		}
	}

	function runTask(task: () => Promise<unknown>, failureMessage?: string): void {
		if (isLockedRef.current) return;
		isLockedRef.current = true;
		// A retry that succeeds may show no toast that would replace the error.
		hideErrorToast();
		setPendingTask(executeTask(task, failureMessage));
	}

	return { isBusy: pendingTask !== undefined, runTask };
}
