import { escape as escapeHtml } from 'es-toolkit/string';

import { PALETTES } from '@/utils/theme';

/** A field without a value is omitted. */
interface DocumentField {
	label: string;
	value: string | undefined;
}

export interface DocumentPanel extends DocumentField {
	warning?: string;
}

export interface DocumentColumn {
	heading: string;
	/** An `amount` never wraps. An `invoice` wraps anywhere, and other cells between words. */
	kind: 'invoice' | 'text' | 'amount';
}

/** A table without rows is omitted. */
export interface DocumentTable {
	title: string;
	columns: DocumentColumn[];
	rows: string[][];
	total: { label: string; amount: string };
}

/** Every string is plain text, already formatted. `renderDocumentHtml` escapes all of them. */
export interface PrintedDocument {
	language: string;
	title: string;
	date: string;
	parties: DocumentField[];
	panels: DocumentPanel[];
	instructions?: DocumentField;
	tables: DocumentTable[];
	footnote?: string;
}

const { text, textMuted, primary, border, background, danger } = PALETTES.light;

const STYLES = `
@page { margin: 48pt; }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0; color: ${text}; font: 10pt/1.45 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif; }
header { display: flex; justify-content: space-between; align-items: baseline; padding-bottom: 8pt; border-bottom: 2pt solid ${primary}; }
h1 { margin: 0; font-size: 22pt; letter-spacing: -0.3pt; }
h2 { margin: 22pt 0 4pt; font-size: 12pt; break-after: avoid; overflow-wrap: anywhere; }
p { margin: 0; white-space: pre-wrap; overflow-wrap: anywhere; }
.columns { display: flex; flex-wrap: wrap; gap: 10pt; margin-top: 16pt; }
.columns:empty { display: none; }
.columns > div { flex: 1 1 110pt; }
.label, th { color: ${textMuted}; font-size: 8pt; font-weight: 600; letter-spacing: 0.4pt; text-transform: uppercase; }
.name { font-size: 12pt; font-weight: 600; }
.panel { padding: 10pt 12pt; border-radius: 6pt; background: ${background}; break-inside: avoid; }
.balance { font-size: 17pt; font-weight: 700; white-space: nowrap; }
.overdue { color: ${danger}; white-space: nowrap; }
.footnote { margin-top: 14pt; color: ${textMuted}; font-size: 8pt; }
table { width: 100%; border-collapse: collapse; font-size: 9pt; font-variant-numeric: tabular-nums; }
tr { break-inside: avoid; }
th, td { padding: 5pt 0 5pt 8pt; border-bottom: 0.5pt solid ${border}; text-align: left; vertical-align: baseline; }
th:first-child, td:first-child { padding-left: 0; }
.invoice { width: 22%; min-width: 54pt; overflow-wrap: anywhere; }
.amount { text-align: right; white-space: nowrap; }
.total td { border-top: 1pt solid ${text}; border-bottom: 0; font-size: 10pt; font-weight: 700; }
.total { break-before: avoid; }`;

function renderElement(tag: string, className: string, content: string): string {
	return `<${tag} class="${className}">${escapeHtml(content)}</${tag}>`;
}

function renderParagraph(className: string, content: string | undefined): string {
	return content ? renderElement('p', className, content) : '';
}

function renderField(field: DocumentField | undefined, className: string): string {
	if (!field?.value) return '';
	return `<div>${renderParagraph('label', field.label)}${renderParagraph(className, field.value)}</div>`;
}

function renderPanel(panel: DocumentPanel): string {
	if (!panel.value) return '';
	return `<div class="panel">${renderField(panel, 'balance')}${renderParagraph('overdue', panel.warning)}</div>`;
}

function renderRow(tag: 'th' | 'td', columns: DocumentColumn[], cells: string[]): string {
	const elements = columns.map(({ kind }, index) => renderElement(tag, kind, cells[index] ?? ''));
	return `<tr>${elements.join('')}</tr>`;
}

function renderTotal({ columns, total }: DocumentTable): string {
	const labelCell = `<td colspan="${columns.length - 1}">${escapeHtml(total.label)}</td>`;
	return `<tr class="total">${labelCell}${renderElement('td', 'amount', total.amount)}</tr>`;
}

function renderTable(table: DocumentTable): string {
	const { title, columns, rows } = table;
	if (rows.length === 0) return '';

	const headings = columns.map(({ heading }) => heading);
	return `<h2>${escapeHtml(title)}</h2>
<table>
<thead>${renderRow('th', columns, headings)}</thead>
<tbody>
${rows.map((cells) => renderRow('td', columns, cells)).join('\n')}
${renderTotal(table)}
</tbody>
</table>`;
}

export function renderDocumentHtml(content: PrintedDocument): string {
	const title = escapeHtml(content.title);
	return `<!DOCTYPE html>
<html lang="${escapeHtml(content.language)}">
<head><meta charset="utf-8"><title>${title}</title><style>${STYLES}</style></head>
<body>
<header><h1>${title}</h1>${renderParagraph('date', content.date)}</header>
<section class="columns">${content.parties.map((party) => renderField(party, 'name')).join('')}</section>
<section class="columns">${content.panels.map(renderPanel).join('')}</section>
<section class="columns">${renderField(content.instructions, 'text')}</section>
${content.tables.map(renderTable).join('\n')}
${renderParagraph('footnote', content.footnote)}
</body>
</html>`;
}
