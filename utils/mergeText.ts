import { diff3Merge, type MergeRegion } from 'node-diff3';

export interface TextEdit {
	/** The generated text that the user started from. */
	originalText: string;
	editedText: string;
}

export interface MergedText {
	text: string;
	/** True when a change was omitted, because the user had edited the same clause. */
	hasConflict: boolean;
}

/** The group keeps each boundary as a token, so that changes to adjacent clauses do not overlap. */
const CLAUSE_BOUNDARY = /([.,!?](?=\s|$)|\n+)/;

function splitClauses(text: string): string[] {
	return text.split(CLAUSE_BOUNDARY).filter(Boolean);
}

function resolveRegion({ ok = [], conflict }: MergeRegion<string>, isLast: boolean): MergedText {
	if (!conflict) return { text: ok.join(''), hasConflict: false };

	const { a: editedTokens, o: originalTokens, b: updatedTokens } = conflict;
	// Two insertions at one index are both kept, except at the end, where both can be signatures.
	if (originalTokens.length === 0 && !isLast) {
		return { text: [...editedTokens, ...updatedTokens].join(''), hasConflict: false };
	}
	return { text: editedTokens.join(''), hasConflict: true };
}

/** A three-way merge of `edit` and `updatedText`, by clause. In a conflict, the edit wins. */
export function mergeText(edit: TextEdit | undefined, updatedText: string): MergedText {
	if (!edit) return { text: updatedText, hasConflict: false };
	if (edit.originalText === updatedText) return { text: edit.editedText, hasConflict: false };

	const regions = diff3Merge(
		splitClauses(edit.editedText),
		splitClauses(edit.originalText),
		splitClauses(updatedText),
	);
	const parts = regions.map((region) => resolveRegion(region, region === regions.at(-1)));
	return {
		text: parts.map(({ text }) => text).join(''),
		hasConflict: parts.some(({ hasConflict }) => hasConflict),
	};
}
