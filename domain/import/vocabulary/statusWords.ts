// Each list is comma-separated, in English, German, French, Spanish, Italian, Dutch and Portuguese.

export const YES_WORDS =
	'yes, y, true, x, ✓, ✔, ☑, ✅, ja, j, wahr, oui, vrai, sí, verdadero, vero, waar, sim, verdadeiro';

export const NO_WORDS =
	'no, n, false, ☐, ✗, ✘, ❌, nein, falsch, non, faux, falso, nee, onwaar, não';

export const PAYMENT_TYPE_WORDS = `payment, receipt, customer payment, customer receipt, invoice payment,
	Zahlung, Zahlungseingang, paiement, règlement, cobro, pagamento, incasso, betaling, recibo`;

export const STATUS_WORDS = {
	sent: `sent, viewed, issued, invoiced, approved, authorised, authorized, posted, submitted, versendet, gesendet,
		envoyé, envoyée, émise, enviado, enviada, emitida, inviata, emessa, consegnata, verzonden, verstuurd`,
	unpaid: `${NO_WORDS}, unpaid, not paid, not yet, not yet paid, not received, open, active, due, not due, overdue, past due, late,
		pending, payment pending, outstanding, owed, owing, waiting, awaiting, to be paid, chased, reminded, disputed, none,
		offen, unbezahlt, nicht bezahlt, noch nicht, fällig, überfällig, ausstehend, gemahnt,
		impayé, impayée, non payé, non payée, non réglé, non réglée, à payer, à encaisser, en attente, en retard, en cours, pas encore, échue,
		pendiente, impagado, impagada, no pagado, no pagada, sin pagar, por cobrar, aún no, vencido, vencida,
		non pagata, non pagato, da pagare, da incassare, da saldare, scaduta, scaduto, in attesa, insoluta,
		openstaand, onbetaald, niet betaald, nog niet, te laat, verlopen, herinnerd,
		pendente, em aberto, por pagar, a receber, a vencer, em atraso, atrasado, atrasada, não pago, não paga`,
	partial: `partial, partially, partly, part, half paid, deposit, teilbezahlt, teilweise, Teilzahlung, Anzahlung,
		partiel, partielle, partiellement, paiement partiel, acompte, parcial, parcialmente, parziale, parzialmente, acconto,
		deels, gedeeltelijk, deelbetaling`,
	paid: `${YES_WORDS}, paid, fully paid, settled, closed, received, payment received, cleared,
		bezahlt, vollständig bezahlt, gezahlt, beglichen, ausgeglichen,
		payé, payée, réglé, réglée, soldé, soldée, encaissé, encaissée, acquittée,
		pagado, pagada, cobrado, cobrada, liquidada, liquidado, pagata, pagato, incassata, incassato, saldata, saldato,
		betaald, voldaan, ontvangen, pago, paga, recebido, recebida, quitado, quitada`,
	archived:
		'archived, archiviert, archivé, archivée, archivado, archivada, archiviata, gearchiveerd, arquivada',
	draft:
		'draft, awaiting approval, pending approval, Entwurf, brouillon, borrador, bozza, concept, rascunho',
	void: `void, voided, cancelled, canceled, deleted, reversed, refunded, written off, uncollectible, bad debt,
		storniert, Storno, annulliert, annulé, annulée, anulado, anulada, cancelado, cancelada,
		annullata, annullato, stornata, geannuleerd, gecrediteerd, oninbaar`,
	credit_note: `credit note, credit memo, credit, credit adjustment, sales credit note, ACCRECCREDIT, refund,
		Gutschrift, Stornorechnung, Rechnungskorrektur, avoir, note de crédit,
		nota de crédito, abono, factura rectificativa, nota di credito, creditnota, creditfactuur`,
	not_invoice: `${PAYMENT_TYPE_WORDS}, bill, bill credit note, ACCPAY, ACCPAYCREDIT, sales overpayment, sales prepayment,
		sales receipt, journal entry, expense, estimate, quote, quotation, pro forma,
		Angebot, Eingangsrechnung, devis, presupuesto, preventivo, offerte, orçamento`,
};

/** `sent` implies no payment state. `unknown` is a word that is not in `STATUS_WORDS`. */
export type RowStatus = keyof typeof STATUS_WORDS | 'unknown';

/** Words after "paid" that say how or when, and leave no doubt that the whole amount was paid. */
export const PAYMENT_DETAIL_WORDS = `by, via, on, in, with, full, late, early, time, thanks, invoices, cash, check, cheque, card, credit,
	debit, direct, bank, transfer, wire, ACH, BACS, EFT, SEPA, online, PayPal, Stripe, Venmo, Zelle, Wise,
	am, per, bar, Überweisung, le, par, en, virement, espèces, carte, el, por, transferencia, efectivo, tarjeta, Bizum,
	il, con, bonifico, contanti, op, contant, iDEAL, em, dinheiro, Pix, boleto`;

/** Sage's transaction types, which are too short to be recognized outside a type column. */
export const TYPE_CODES = new Map<string, RowStatus>([
	['SC', 'credit_note'],
	['SR', 'not_invoice'],
	['SA', 'not_invoice'],
]);

export const PAID_NOTE =
	/(?<!(not|nicht|non|no|niet|não) )\b(paid|bezahlt|payé|réglé|pagad[oa]|cobrad[oa]|pagat[oa]|betaald)/i;
