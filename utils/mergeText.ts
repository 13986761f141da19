import { diff3Merge } from 'node-diff3';

export interface TextEdit {
	/** The generated text that the user started from. */
	originalText: string;
	editedText: string;
}

export interface MergedText {
	text: string;
	/** True when a change was left out, because the user had edited the same sentence. */
	hasConflict: boolean;
}

/** The group keeps each boundary as a token, so that changes to adjacent sentences do not overlap. */
const SENTENCE_BOUNDARY = /([.!?](?=\s|$)|\n+)/;

function splitSentences(text: string): string[] {
	return text.split(SENTENCE_BOUNDARY).filter(Boolean);
}

/** A three-way merge of `edit` and `updatedText`, by sentence. In a conflict, the edit wins. */
export function mergeText(edit: TextEdit | undefined, updatedText: string): MergedText {
	if (!edit) return { text: updatedText, hasConflict: false };
	if (edit.originalText === updatedText) return { text: edit.editedText, hasConflict: false };

	const regions = diff3Merge(
		splitSentences(edit.editedText),
		splitSentences(edit.originalText),
		splitSentences(updatedText),
	);
	return {
		text: regions.flatMap(({ ok, conflict }) => ok ?? conflict?.a).join(''),
		hasConflict: regions.some(({ conflict }) => conflict),
	};
}
