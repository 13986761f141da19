import type { DecimalSeparator } from '@/types/locale';
import { isAmbiguousNumber } from '@/utils/parseAmount';

export interface DecimalSeparatorQuestion {
	/** A number of the file whose value depends on the answer, such as `1,250`. */
	exampleNumber: string;
}

/** `numberText` must not be ambiguous. A separator that occurs twice groups thousands. */
function findDecimalSeparator(numberText: string): DecimalSeparator | undefined {
	const dotIndex = numberText.lastIndexOf('.');
	const commaIndex = numberText.lastIndexOf(',');
	if (dotIndex === commaIndex) return undefined;
	if (dotIndex > commaIndex) return numberText.indexOf('.') === dotIndex ? '.' : ',';
	return numberText.indexOf(',') === commaIndex ? ',' : '.';
}

/** Returns the separator that is consistent with all `numberTexts`, or a question if it is ambiguous. */
export function detectDecimalSeparator(
	numberTexts: readonly string[],
	sourceSeparator?: DecimalSeparator,
): {
	value?: DecimalSeparator;
	question?: DecimalSeparatorQuestion;
} {
	const exampleNumber = numberTexts.find(isAmbiguousNumber);
	// `parseAmount` uses the separator for ambiguous numbers only.
	if (exampleNumber === undefined) return { value: '.' };
	// No source writes a comma, so one means that another app has saved the file.
	if (sourceSeparator && !numberTexts.some((text) => text.includes(',')))
		return { value: sourceSeparator };

	const separators = numberTexts
		.filter((text) => !isAmbiguousNumber(text))
		.map(findDecimalSeparator)
		.filter(Boolean);
	return new Set(separators).size === 1
		? { value: separators[0] }
		: { question: { exampleNumber } };
}
