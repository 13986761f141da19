import { useEffect, useRef, useState } from 'react';

import { useToast } from '@/context/ToastContext';
import {
	ConflictError,
	FreeLimitError,
	ProRequiredError,
	RecordNotFoundError,
	ValidationError,
} from '@/domain/errors';
import { openPaywall } from '@/hooks/navigation';
import { StoreUnavailable } from '@/services/billing';

export const SAVE_FAILED_MESSAGE = "Couldn't save, try again";
export const STORE_UNAVAILABLE_MESSAGE = 'Store unavailable, try later';

interface TaskRunner {
	isBusy: boolean;
	/** Ignored while a task is running. `failureMessage` is for errors that have no text of their own. */
	runTask: (task: () => Promise<unknown>, failureMessage?: string) => void;
}

function describeError(error: unknown): string | undefined {
	if (error instanceof ValidationError) return error.userMessage;
	if (error instanceof StoreUnavailable) return STORE_UNAVAILABLE_MESSAGE;
	if (error instanceof ConflictError || error instanceof RecordNotFoundError) {
		return 'This changed in the meantime, so nothing was saved';
	}
	return undefined;
}

/** Runs what a tap starts: once per double tap, with a failure shown as a toast or the Paywall. */
export function useTask(): TaskRunner {
	const { showToast } = useToast();
	const [status, setStatus] = useState({ isBusy: false });
	const isLockedRef = useRef(false);

	// Unlocks only after the render, so a second tap cannot reach a form that is about to close.
	useEffect(() => {
		if (!status.isBusy) isLockedRef.current = false;
	}, [status]);

	function reportError(error: unknown, failureMessage: string): void {
		if (error instanceof FreeLimitError) openPaywall('limit');
		else if (error instanceof ProRequiredError) openPaywall();
		else showToast({ kind: 'error', message: describeError(error) ?? failureMessage });
	}

	function runTask(task: () => Promise<unknown>, failureMessage = SAVE_FAILED_MESSAGE): void {
		if (isLockedRef.current) return;
		isLockedRef.current = true;
		setStatus({ isBusy: true });
		task()
			.catch((error: unknown) => reportError(error, failureMessage))
			.finally(() => setStatus({ isBusy: false }));
	}

	return { isBusy: status.isBusy, runTask };
}
