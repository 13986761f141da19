import { Platform } from 'react-native';

import { screen } from '@testing-library/react-native';

export type ElementName = string | RegExp;
type ScreenElement = ReturnType<typeof screen.getByText>;

const SECTION_TITLE = /^(Needs action today|Promised|Upcoming)$/;
const INVOICE_NUMBER = /^INV-\d+$/;

export function getButton(name: ElementName) {
	return screen.getByRole('button', { name });
}

export function queryButton(name: ElementName) {
	return screen.queryByRole('button', { name });
}

export function getHeading(name: ElementName) {
	return screen.getByRole('heading', { name });
}

export function getRadio(name: ElementName) {
	return screen.getByRole('radio', { name });
}

/** Testing Library's role query and `toBeChecked` do not recognize the Android switch. */
export function getSwitchValue(label: string): unknown {
	return screen.getByLabelText(label).props[Platform.OS === 'android' ? 'on' : 'value'];
}

export function getFieldValue(label: string): string {
	return String(screen.getByLabelText(label).props.value);
}

/** Returns the error or the hint that a screen reader speaks with a text field. */
export function getFieldMessage(label: string): unknown {
	return screen.getByLabelText(label).props.accessibilityHint;
}

/** FlashList recycles its cells, so only a cell's `index` gives its position in the list. */
function getRowIndex(element: ScreenElement | null): number {
	if (!element) throw new Error('element is not inside a list row');
	const index: unknown = element.props.index;
	return typeof index === 'number' ? index : getRowIndex(element.parent);
}

function getMatchingTexts(...patterns: RegExp[]): string[] {
	const anyPattern = new RegExp(patterns.map(({ source }) => source).join('|'));
	return screen
		.queryAllByText(anyPattern)
		.sort((first, second) => getRowIndex(first) - getRowIndex(second))
		.map(({ props }) => String(props.children));
}

/** Returns the visible invoice numbers of the form `INV-1`, from top to bottom. */
export function getListedNumbers(): string[] {
	return getMatchingTexts(INVOICE_NUMBER);
}

/** Returns the Queue's section titles and invoice numbers, from top to bottom. */
export function getQueueRows(): string[] {
	return getMatchingTexts(SECTION_TITLE, INVOICE_NUMBER);
}
