const TOTAL_WORD =
	'((grand |sub-? ?|sous-|eind)?(total(s|es?|i)?|totaal)|sum|summe|gesamt\\w*|zwischensumme|totaux|suma|soma|totais)';

export const TOTAL_LABEL = new RegExp(`^${TOTAL_WORD}\\W*$`, 'i');

/** `Total for January` or `Alder Studio total`. */
export const TOTAL_PHRASE = new RegExp(`\\b${TOTAL_WORD}\\b`, 'i');
