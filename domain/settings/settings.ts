import type { FieldErrors } from '@/domain/errors';
import { assertValid, validateLength } from '@/domain/validation';
import { MAX_LENGTH, type RecordCollections, type Settings } from '@/types/records';
import { trimToUndefined } from '@/utils/text';

export type SenderDetails = Pick<Settings, 'senderName' | 'paymentInstructions'>;

export function updateSettings(
	records: RecordCollections,
	fields: Partial<Settings>,
): RecordCollections {
	return { ...records, settings: { ...records.settings, ...fields } };
}

export function validateSenderDetails(details: SenderDetails): FieldErrors {
	return {
		senderName: validateLength(details.senderName, MAX_LENGTH.name),
		paymentInstructions: validateLength(details.paymentInstructions, MAX_LENGTH.longNote),
	};
}

export function saveSenderDetails(
	records: RecordCollections,
	details: SenderDetails,
): RecordCollections {
	assertValid(validateSenderDetails(details));
	return updateSettings(records, {
		senderName: trimToUndefined(details.senderName),
		paymentInstructions: trimToUndefined(details.paymentInstructions),
	});
}
