import type { ReactNode } from 'react';

import { isString } from 'es-toolkit/predicate';

/** The width in points of the text beside an icon tile, in a card on a 320-point screen. */
const MIN_COLUMN_WIDTH = 200;
/** An upper bound for the mean character width of an amount, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.58;

/**
 * Returns the largest font scale, at least 1, at which every number in `children` fits on a line.
 * A formatted amount has only non-breaking spaces, so it is one word together with its currency.
 */
export function getMaxNumberFontScale(children: ReactNode, fontSize: number): number {
	const words = [children]
		.flat()
		.filter(isString)
		.join('')
		.split(/[ \n/-]/);
	const numberLengths = words.filter((word) => /\d/.test(word)).map((word) => word.length);
	const numberWidth = Math.max(0, ...numberLengths) * CHARACTER_WIDTH_RATIO * fontSize;
	return Math.max(1, MIN_COLUMN_WIDTH / numberWidth);
}
