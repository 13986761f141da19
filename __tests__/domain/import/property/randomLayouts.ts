import fc from 'fast-check';
import Papa from 'papaparse';

import type { LedgerInvoice } from '@/__tests__/domain/import/property/randomLedgers';

/** Names in the seven languages of the vocabulary, then in two that it lacks. */
const COLUMN_NAMES = {
	client: 'Customer|Kunde|Client|Cliente|Ragione sociale|Klant|Nome do cliente|Nabywca|Asiakas',
	number:
		'Invoice no|Rechnungsnummer|N° de facture|Nº factura|Numero|Factuurnummer|Fatura|Faktura|Lasku',
	issueDate:
		'Date sent|Rechnungsdatum|Date|Fecha de emisión|Data|Factuurdatum|Emissão|Wystawiono|Päiväys',
	dueDate: 'Due|Fällig am|Échéance|Vencimiento|Scadenza|Vervaldatum|Vencimento|Płatne|Eräpäivä',
	amount: 'Amount|Betrag|Total TTC|Importe|Totale|Factuurbedrag|Valor|Kwota|Yhteensä',
	net: 'Subtotal|Netto|Total HT|Base imponible|Imponibile|Excl. btw|Valor sem IVA|Wartość|Veroton',
	tax: 'VAT|MwSt|TVA|IVA|Imposta|Btw|Imposto|Podatek|Vero',
	paid: 'Amount received|Gezahlt|Montant réglé|Cobrado|Incassato|Betaald|Valor pago|Wpłacono|Maksettu',
	balance:
		'Still owed|Restbetrag|Reste à payer|Pendiente|Da pagare|Openstaand|Em aberto|Pozostało|Avoinna',
	status: 'Status|Zahlungsstatus|Statut|Estado|Stato|Status|Situação|Stan|Tila',
	paidFlag: 'Paid?|Bezahlt?|Payée|Pagada|Pagata|Voldaan|Paga|Opłacona|Hoidettu',
	paidDate:
		'Date paid|Bezahlt am|Date de paiement|Fecha de cobro|Data incasso|Betaaldatum|Pago em|Wpływ|Maksupäivä',
	hours: 'Hours|Stunden|Heures|Horas|Ore|Uren|Horas|Godziny|Tunnit',
	project: 'Project|Leistung|Objet|Concepto|Oggetto|Omschrijving|Serviço|Usługa|Työ',
};
const STATUSES = {
	unpaid: 'Overdue|offen|En attente|Pendiente|Scaduta|Openstaand|Em aberto|czeka|avoin',
	partial:
		'Part paid|teilbezahlt|Partielle|Parcial|Parziale|Deels betaald|Parcial|częściowo|osittain',
	paid: 'Paid|bezahlt|Payée|Cobrada|Saldata|Betaald|Pago|zapłacona|maksettu',
	no: 'No|nein|non|no|no|nee|não|nie|ei',
	yes: 'Yes|ja|oui|sí|sì|ja|sim|tak|kyllä',
};
const PAYMENT_COLUMN_SETS: Column[][] = [
	['paid'],
	['balance'],
	['status'],
	['paidFlag'],
	['paidDate'],
	['paid', 'balance'],
	['paid', 'paidDate'],
	['paid', 'status'],
	['balance', 'status'],
	['balance', 'paidDate'],
	['status', 'paidDate'],
	['paid', 'balance', 'status', 'paidDate'],
];

export type Column = keyof typeof COLUMN_NAMES;

export interface Layout {
	columns: Column[];
	/** The columns whose names are in `unknownLanguageIndex`. */
	unknownColumns: readonly Column[];
	languageIndex: number;
	unknownLanguageIndex: number;
	nameStyle: 'words' | 'snake_case' | 'CamelCase';
	delimiter: string;
	dateOrder: 'dayFirst' | 'monthFirst' | 'yearFirst';
	decimalSeparator: '.' | ',';
	isMoneyFormatted: boolean;
	isZeroBlank: boolean;
	hasTitle: boolean;
}

export const layoutArbitrary: fc.Arbitrary<Layout> = fc
	.tuple(
		fc.constantFrom(...PAYMENT_COLUMN_SETS),
		fc.subarray<Column[]>([['dueDate'], ['net', 'tax'], ['hours'], ['project']]),
	)
	.chain(([paymentColumns, optionalColumns]) => {
		const columns: Column[] = [
			'client',
			'number',
			'issueDate',
			'amount',
			...paymentColumns,
			...optionalColumns.flat(),
		];
		return fc.record({
			columns: fc.shuffledSubarray(columns, { minLength: columns.length }),
			unknownColumns: fc.oneof(
				fc.constant([]),
				fc.subarray(columns, { minLength: 1, maxLength: 2 }),
				fc.subarray(columns),
			),
			languageIndex: fc.integer({ min: 0, max: 6 }),
			unknownLanguageIndex: fc.constantFrom(7, 8),
			nameStyle: fc.constantFrom('words', 'snake_case', 'CamelCase'),
			delimiter: fc.constantFrom(',', ';', '\t'),
			dateOrder: fc.constantFrom('dayFirst', 'monthFirst', 'yearFirst'),
			decimalSeparator: fc.constantFrom('.', ','),
			isMoneyFormatted: fc.boolean(),
			isZeroBlank: fc.boolean(),
			hasTitle: fc.boolean(),
		});
	});

function selectText(texts: string, column: Column, layout: Layout): string {
	const index = layout.unknownColumns.includes(column)
		? layout.unknownLanguageIndex
		: layout.languageIndex;
	return texts.split('|')[index] ?? '';
}

function formatName(column: Column, layout: Layout): string {
	const name = selectText(COLUMN_NAMES[column], column, layout);
	if (layout.nameStyle === 'words') return name;
	if (layout.nameStyle === 'snake_case') return name.toLowerCase().replaceAll(' ', '_');
	return name.replace(/ (.)/g, (_match, letter: string) => letter.toUpperCase());
}

function formatDate(date: string, { dateOrder }: Layout): string {
	const [year, month, day] = date.split('-');
	return {
		dayFirst: `${day}/${month}/${year}`,
		monthFirst: `${month}/${day}/${year}`,
		yearFirst: date,
	}[dateOrder];
}

function formatAmount(
	amountMinor: number,
	{ decimalSeparator, isMoneyFormatted, isZeroBlank }: Layout,
): string {
	if (amountMinor === 0 && isZeroBlank) return '';
	if (!isMoneyFormatted) return String(amountMinor / 100).replace('.', decimalSeparator);
	return `${(amountMinor / 100).toLocaleString(decimalSeparator === '.' ? 'en' : 'de', { minimumFractionDigits: 2 })} €`;
}

function formatCells(invoice: LedgerInvoice, layout: Layout): Record<Column, string> {
	const { amountMinor, netMinor, paidMinor } = invoice;
	const isPaid = paidMinor === amountMinor;
	const openStatus = paidMinor === 0 ? STATUSES.unpaid : STATUSES.partial;
	return {
		client: invoice.client,
		number: invoice.number,
		issueDate: formatDate(invoice.issueDate, layout),
		dueDate: formatDate(invoice.dueDate, layout),
		amount: formatAmount(amountMinor, layout),
		net: formatAmount(netMinor, layout),
		tax: formatAmount(amountMinor - netMinor, layout),
		paid: formatAmount(paidMinor, layout),
		balance: formatAmount(amountMinor - paidMinor, layout),
		status: selectText(isPaid ? STATUSES.paid : openStatus, 'status', layout),
		paidFlag: selectText(isPaid ? STATUSES.yes : STATUSES.no, 'paidFlag', layout),
		paidDate: paidMinor > 0 ? formatDate(invoice.paidDate, layout) : '',
		hours: String(Math.ceil(netMinor / 9000)),
		project: netMinor % 2 === 0 ? 'Logo and stationery' : 'Website',
	};
}

export function formatLedger(invoices: readonly LedgerInvoice[], layout: Layout): string {
	const { columns, delimiter, hasTitle } = layout;
	// A balance column that is empty in every row would not show that anything was paid.
	const isZeroBlank =
		layout.isZeroBlank && invoices.some(({ paidMinor, amountMinor }) => paidMinor < amountMinor);
	const header = columns.map((column) => formatName(column, layout));
	const rows = invoices
		.map((invoice) => formatCells(invoice, { ...layout, isZeroBlank }))
		.map((cells) => columns.map((column) => cells[column]));
	return Papa.unparse([...(hasTitle ? [['Invoices 2026/27'], []] : []), header, ...rows], {
		delimiter,
	});
}
