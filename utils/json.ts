import { mapBatches, type ProgressHandler, getStepProgress } from '@/utils/batches';

/** Above the JSON of any record. Bounds the search for the end of a corrupt one. */
const MAX_OBJECT_LENGTH = 32_000;

/** Returns undefined when `text` is not JSON. */
export function parseJson(text: string): unknown {
	try {
		return JSON.parse(text);
	} catch {
		return undefined;
	}
}

/** Returns no fields for a value that is not an object. */
export function getJsonFields(value: unknown): Record<string, unknown> {
	return typeof value === 'object' ? { ...value } : {};
}

/** The object ends at the first `}` up to which the text is JSON. */
function findObjectText(text: string, startIndex: number): string | undefined {
	const searchedText = text.slice(startIndex, startIndex + MAX_OBJECT_LENGTH);
	let endIndex = searchedText.indexOf('}');
	while (endIndex !== -1) {
		const objectText = searchedText.slice(0, endIndex + 1);
		if (parseJson(objectText)) return objectText;
		endIndex = searchedText.indexOf('}', endIndex + 1);
	}
	return undefined;
}

/** Returns the objects of a JSON array that are intact, even if `text` as a whole is not JSON. */
export function parseIntactObjects(text: string): unknown[] {
	const value = parseJson(text);
	if (Array.isArray(value)) return value;

	const objects: unknown[] = [];
	let startIndex = text.indexOf('{"');
	while (startIndex !== -1) {
		const isFieldValue = text[startIndex - 1] === ':';
		const objectText = isFieldValue ? undefined : findObjectText(text, startIndex);
		if (objectText) objects.push(parseJson(objectText));
		startIndex = text.indexOf('{"', startIndex + (objectText?.length ?? 1));
	}
	return objects;
}

/** Returns the object in the field `name` if it is intact, even if `text` as a whole is not JSON. */
export function parseIntactField(text: string, name: string): unknown {
	const label = `"${name}":`;
	const labelIndex = text.indexOf(label);
	if (labelIndex === -1) return undefined;
	return parseJson(findObjectText(text, labelIndex + label.length) ?? '');
}

async function stringifyValue(value: unknown, onProgress: ProgressHandler): Promise<string> {
	if (!Array.isArray(value)) return JSON.stringify(value);

	const batchTexts = await mapBatches(
		value,
		(batch) => JSON.stringify(batch).slice(1, -1),
		onProgress,
	);
	return `[${batchTexts.join(',')}]`;
}

/** Resolves to `JSON.stringify(fields)`, with each array field serialized in batches. */
export async function stringifyInBatches(
	fields: Record<string, unknown>,
	onProgress: ProgressHandler,
): Promise<string> {
	const entries = Object.entries(fields);
	const fieldTexts: string[] = [];
	for (const [index, [name, value]] of entries.entries()) {
		const onFieldProgress = getStepProgress(onProgress, index, entries.length);
		fieldTexts.push(`${JSON.stringify(name)}:${await stringifyValue(value, onFieldProgress)}`);
	}
	return `{${fieldTexts.join(',')}}`;
}
