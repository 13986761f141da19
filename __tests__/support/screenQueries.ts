import { Platform } from 'react-native';

import { screen } from '@testing-library/react-native';

export type ElementName = string | RegExp;
type ScreenElement = ReturnType<typeof screen.getByText>;

interface ListedText {
	element: ScreenElement;
	text: string;
}

const SECTION_TITLE = /^(Needs action today|Promised|Upcoming)$/;
/** Within the label of an invoice row. */
const INVOICE_NUMBER = /, (INV-\d+), /;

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

function findInvoiceRows(): ListedText[] {
	return screen.queryAllByLabelText(INVOICE_NUMBER).map((element) => ({
		element,
		text: String(INVOICE_NUMBER.exec(String(element.props.accessibilityLabel))?.[1]),
	}));
}

function getOrderedTexts(rows: ListedText[]): string[] {
	return rows
		.sort((first, second) => getRowIndex(first.element) - getRowIndex(second.element))
		.map(({ text }) => text);
}

/** Returns the visible invoice numbers of the form `INV-1`, from top to bottom. */
export function getListedNumbers(): string[] {
	return getOrderedTexts(findInvoiceRows());
}

/** Returns the Queue's section titles and invoice numbers, from top to bottom. */
export function getQueueRows(): string[] {
	const titles = screen
		.queryAllByText(SECTION_TITLE)
		.map((element) => ({ element, text: String(element.props.children) }));
	return getOrderedTexts([...titles, ...findInvoiceRows()]);
}
