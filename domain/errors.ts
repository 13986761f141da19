/** Messages for the user, by form field. A field without an error is absent or undefined. */
export type FieldErrors = Partial<Record<string, string>>;

export class ValidationError extends Error {
	override name = 'ValidationError';

	constructor(
		readonly field: string,
		readonly userMessage: string,
	) {
		super(`field ${field} is invalid: ${userMessage}`);
	}
}

export class RecordNotFoundError extends Error {
	override name = 'RecordNotFoundError';

	constructor(collectionName: string, id: string) {
		super(`${collectionName} has no record with id ${id}`);
	}
}

/** The records are no longer in the state that the command requires. */
export class ConflictError extends Error {
	override name = 'ConflictError';
}

/** The command would raise the number of active invoices above the Free limit. */
export class FreeLimitError extends Error {
	override name = 'FreeLimitError';
}

/** The command uses a Pro feature on Free. */
export class ProRequiredError extends Error {
	override name = 'ProRequiredError';
}
