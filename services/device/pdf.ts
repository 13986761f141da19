import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';

/** Page sizes and the margin are in points. */
const A4_SIZE = { width: 595, height: 842 };
const LETTER_SIZE = { width: 612, height: 792 };
const MARGIN = 48;

/** The regions whose paper size is US Letter in Unicode CLDR. */
const LETTER_REGIONS = new Set('BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' '));

/** Renders `html` on the paper size of the device's region. Returns the URI of a cache file. */
export async function renderPdf(html: string): Promise<string> {
	const [{ regionCode }] = getLocales();
	const pageSize = regionCode && LETTER_REGIONS.has(regionCode) ? LETTER_SIZE : A4_SIZE;
	// Only iOS reads `margins`. Android takes its margins from the `@page` rule in `html`.
	const margins = { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN };
	const { uri } = await printToFileAsync({ html, ...pageSize, margins });
	return uri;
}
