import type { DecimalSeparator } from '@/types/locale';

export interface DecimalSeparatorQuestion {
	/** A number of the file whose value depends on the answer, such as `1,250`. */
	exampleNumber: string;
}

const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;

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
	isOwnExport: boolean,
): {
	value?: DecimalSeparator;
	question?: DecimalSeparatorQuestion;
} {
	const exampleNumber = numberTexts.find((text) => AMBIGUOUS_NUMBER.test(text));
	// `parseAmount` uses the separator for ambiguous numbers only.
	if (exampleNumber === undefined) return { value: '.' };
	// Dueward writes `12.435` for three-digit currencies. A comma means that another app saved the file.
	if (isOwnExport && !numberTexts.some((text) => text.includes(','))) return { value: '.' };

	const separators = numberTexts
		.filter((text) => !AMBIGUOUS_NUMBER.test(text))
		.map(findDecimalSeparator)
		.filter(Boolean);
	return new Set(separators).size === 1
		? { value: separators[0] }
		: { question: { exampleNumber } };
}
