import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/context/AppContext';
import { useToast } from '@/context/ToastContext';
import { SaveError } from '@/db/repository';
import {
	ConflictError,
	FreeLimitError,
	ProRequiredError,
	RecordNotFoundError,
	ValidationError,
} from '@/domain/errors';
import { openPaywall } from '@/hooks/navigation';
import { StoreUnavailable } from '@/services/billing';

export const STORE_UNAVAILABLE_MESSAGE = 'Store unavailable, try later';
const SAVE_FAILED_MESSAGE = "Couldn't save, try again";
const STORAGE_FULL_MESSAGE = `${SAVE_FAILED_MESSAGE}. Storage is full, so free up some space first.`;

interface TaskRunner {
	isBusy: boolean;
	/** Ignored while a task is running. `failureMessage` replaces the text for an unexpected error. */
	runTask: (task: () => Promise<unknown>, failureMessage?: string) => void;
}

function describeExpectedError(error: unknown): string | undefined {
	if (error instanceof ValidationError) return error.userMessage;
	if (error instanceof StoreUnavailable) return STORE_UNAVAILABLE_MESSAGE;
	if (error instanceof ConflictError || error instanceof RecordNotFoundError) {
		return 'This changed in the meantime, so nothing was saved';
	}
	return undefined;
}

export function describeUnexpectedError(
	error: unknown,
	failureMessage = 'Something went wrong',
): string {
	if (!(error instanceof SaveError)) return failureMessage;
	return error.isStorageFull ? STORAGE_FULL_MESSAGE : SAVE_FAILED_MESSAGE;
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
