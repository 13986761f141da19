import { escape as escapeHtml } from 'es-toolkit/string';

import { PALETTES } from '@/utils/theme';

/** Every string is plain text, already formatted. `renderStatementHtml` escapes all of them. */
export interface Statement {
	clientName: string;
	senderName?: string;
	paymentInstructions?: string;
	date: string;
	accounts: StatementAccount[];
	footnote?: string;
}

/** The part of a statement that is in one currency. */
export interface StatementAccount {
	currency: string;
	balance: string;
	overdueBalance?: string;
	/** Number, issue date, due date, days overdue, amount, paid, balance. */
	invoiceRows: string[][];
	/** Invoice number, date, amount. */
	paymentRows: string[][];
	paymentTotal: string;
}

const { text, textMuted, primary, border, background, danger } = PALETTES.light;

const STYLES = `
@page { margin: 48pt; }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0; color: ${text}; font: 10pt/1.45 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif; }
header { display: flex; justify-content: space-between; align-items: baseline; padding-bottom: 8pt; border-bottom: 2pt solid ${primary}; }
h1 { margin: 0; font-size: 22pt; letter-spacing: -0.3pt; }
h2 { margin: 22pt 0 4pt; font-size: 12pt; break-after: avoid; }
p { margin: 0; white-space: pre-wrap; overflow-wrap: anywhere; }
.columns { display: flex; flex-wrap: wrap; gap: 10pt; margin-top: 16pt; }
.columns > div { flex: 1 1 140pt; }
.label, th { color: ${textMuted}; font-size: 8pt; font-weight: 600; letter-spacing: 0.4pt; text-transform: uppercase; }
.name { font-size: 12pt; font-weight: 600; }
.panel { padding: 10pt 12pt; border-radius: 6pt; background: ${background}; break-inside: avoid; }
.balance { font-size: 17pt; font-weight: 700; }
.overdue { color: ${danger}; }
.footnote { margin-top: 14pt; color: ${textMuted}; font-size: 8pt; }
table { width: 100%; border-collapse: collapse; font-size: 9pt; font-variant-numeric: tabular-nums; }
tr { break-inside: avoid; }
th, td { padding: 5pt 0 5pt 8pt; border-bottom: 0.5pt solid ${border}; text-align: right; white-space: nowrap; }
th:first-child, td:first-child { padding-left: 0; text-align: left; white-space: normal; overflow-wrap: anywhere; }
.total td { border-top: 1pt solid ${text}; border-bottom: 0; font-size: 10pt; font-weight: 700; }
.total { break-before: avoid; }`;

function renderParagraph(className: string, value: string | undefined): string {
	return value ? `<p class="${className}">${escapeHtml(value)}</p>` : '';
}

function renderField(label: string, value: string | undefined, className: string): string {
	if (!value) return '';
	return `<div>${renderParagraph('label', label)}${renderParagraph(className, value)}</div>`;
}

function renderRow(tag: 'th' | 'td', cells: string[]): string {
	return `<tr>${cells.map((cell) => `<${tag}>${escapeHtml(cell)}</${tag}>`).join('')}</tr>`;
}

function renderTable(title: string, headings: string[], rows: string[][], total: string): string {
	if (rows.length === 0) return '';
	return `<h2>${escapeHtml(title)}</h2>
<table>
<thead>${renderRow('th', headings)}</thead>
<tbody>
${rows.map((row) => renderRow('td', row)).join('\n')}
<tr class="total"><td colspan="${headings.length - 1}">Total</td><td>${escapeHtml(total)}</td></tr>
</tbody>
</table>`;
}

function renderBalance({ currency, balance, overdueBalance }: StatementAccount): string {
	return `<div class="panel">
${renderField(`Balance due · ${currency}`, balance, 'balance')}
${renderParagraph('overdue', overdueBalance && `${overdueBalance} overdue`)}
</div>`;
}

function renderAccountTables(account: StatementAccount): string {
	const invoiceTable = renderTable(
		`Open invoices · ${account.currency}`,
		['Invoice', 'Issued', 'Due', 'Overdue', 'Amount', 'Paid', 'Balance'],
		account.invoiceRows,
		account.balance,
	);
	const paymentTable = renderTable(
		`Payments received · ${account.currency}`,
		['Invoice', 'Date', 'Amount'],
		account.paymentRows,
		account.paymentTotal,
	);
	return invoiceTable + paymentTable;
}

export function renderStatementHtml(statement: Statement): string {
	return `<!DOCTYPE html>
<html lang="en">
<head><meta charset="utf-8"><title>Statement</title><style>${STYLES}</style></head>
<body>
<header><h1>Statement</h1>${renderParagraph('date', statement.date)}</header>
<section class="columns">
${renderField('For', statement.clientName, 'name')}
${renderField('From', statement.senderName, 'name')}
</section>
<section class="columns">${statement.accounts.map(renderBalance).join('')}</section>
<section class="columns">${renderField('Payment instructions', statement.paymentInstructions, 'text')}</section>
${statement.accounts.map(renderAccountTables).join('\n')}
${renderParagraph('footnote', statement.footnote)}
</body>
</html>`;
}
