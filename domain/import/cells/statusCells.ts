import { parseKeywords, toKeyword } from '@/domain/import/vocabulary/keywords';

/** `sent` implies no payment state. `unknown` is a word that is not in `STATUS_WORDS`. */
export type RowStatus =
	| 'unknown'
	| 'sent'
	| 'unpaid'
	| 'partial'
	| 'paid'
	| 'archived'
	| 'draft'
	| 'void'
	| 'credit_note'
	| 'not_invoice';

/** Comma-separated values of a status, type or paid column in English, German, French and Spanish. */
const STATUS_WORDS: [RowStatus, string][] = [
	[
		'sent',
		`sent, viewed, issued, invoiced, approved, authorised, authorized,
		versendet, gesendet, envoyé, envoyée, enviado, enviada, emitida`,
	],
	[
		'unpaid',
		`unpaid, not paid, not yet paid, not paid yet, not yet, not received, open, active,
		due, not due, overdue, past due, late, pending, outstanding, waiting, awaiting payment,
		no, n, false, none, ☐, ✗, ✘, ❌,
		offen, unbezahlt, nicht bezahlt, noch nicht, fällig, überfällig, ausstehend, gemahnt,
		nein, falsch,
		impayé, impayée, non payé, non payée, non réglé, non réglée, à payer, en attente, en retard,
		en cours, pas encore, échue, non, faux,
		pendiente, pendiente de pago, impagado, impagada, no pagado, no pagada, sin pagar, por cobrar,
		aún no, vencido, vencida, falso`,
	],
	[
		'partial',
		`partial, partially paid, partly paid, part paid, partial payment, half paid, deposit paid,
		teilbezahlt, teilweise bezahlt, teilweise, Teilzahlung,
		partiel, partielle, partiellement payé, partiellement payée, paiement partiel,
		parcial, pago parcial, parcialmente pagado, parcialmente pagada`,
	],
	[
		'paid',
		`paid, fully paid, paid in full, paid late, settled, closed, received, payment received, cleared,
		yes, y, true, x, ✓, ✔, ☑, ✅,
		bezahlt, vollständig bezahlt, gezahlt, beglichen, ausgeglichen, ja, j, wahr,
		payé, payée, réglé, réglée, soldé, soldée, encaissé, encaissée, acquittée, oui, vrai,
		pagado, pagada, cobrado, cobrada, liquidada, sí, verdadero`,
	],
	['archived', 'archived, archiviert, archivé, archivée, archivado, archivada'],
	['draft', 'draft, awaiting approval, pending approval, Entwurf, brouillon, borrador'],
	[
		'void',
		`void, voided, cancelled, canceled, deleted, reversed, refunded, written off, uncollectible,
		bad debt, storniert, Storno, annulliert, annulé, annulée, anulado, anulada, cancelado, cancelada`,
	],
	[
		'credit_note',
		`credit note, credit memo, credit, credit adjustment, sales credit note, ACCRECCREDIT, refund,
		Gutschrift, Stornorechnung, Rechnungskorrektur, avoir, note de crédit,
		nota de crédito, abono, factura rectificativa`,
	],
	[
		'not_invoice',
		`payment, bill, bill credit note, ACCPAY, ACCPAYCREDIT, sales overpayment, sales prepayment,
		sales receipt, journal entry, expense, estimate, quote, quotation, pro forma,
		Zahlung, Angebot, Eingangsrechnung, paiement, règlement, devis, pago, presupuesto`,
	],
];

const statusesByKeyword = new Map(
	STATUS_WORDS.flatMap(([status, words]) =>
		parseKeywords(words).map((keyword) => [keyword, status] as const),
	),
);

export function parseStatusCell(cell: string | undefined): RowStatus | undefined {
	if (cell === undefined) return undefined;
	return statusesByKeyword.get(cell.toLowerCase()) ?? statusesByKeyword.get(toKeyword(cell));
}
