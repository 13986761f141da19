import { SaveError } from '@/db/repository';
import { ConflictError, RecordNotFoundError, ValidationError } from '@/domain/errors';
import { StoreUnavailable } from '@/services/billing';

export const STORE_UNAVAILABLE_MESSAGE = 'Store unavailable, try later';

const SAVE_FAILED_MESSAGE = "Couldn't save, try again";

const STORAGE_FULL_MESSAGE = `${SAVE_FAILED_MESSAGE}. Storage is full, so free up some space first.`;

export function describeExpectedError(error: unknown): string | undefined {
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
