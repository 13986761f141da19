import { format } from 'date-fns/format';
import { it } from 'date-fns/locale/it';

import type { LanguageTexts } from '@/templates/messages/languageTexts';

/** What follows the day. */
const DATE_PATTERNS = { long: 'MMMM y', dayAndMonth: 'MMMM', medium: 'MMM y' };

function formatDay(date: Date): string {
	return date.getDate() === 1 ? '1º' : String(date.getDate());
}

/** The article is elided before "otto" and "undici", which start with a vowel. */
function addArticle(dateText: string): string {
	const isElided = dateText.startsWith('8 ') || dateText.startsWith('11 ');
	return isElided ? `l’${dateText}` : `il ${dateText}`;
}

export const ITALIAN_TEXTS: LanguageTexts = {
	formatDate: (date, style) =>
		`${formatDay(date)} ${format(date, DATE_PATTERNS[style], { locale: it })}`,
	formatOnDate: addArticle,
	formatByDate: (dateText) => `entro ${addArticle(dateText)}`,
	phrases: {
		greeting: 'Gentile {client},',
		today: 'oggi',
		tomorrow: 'domani',
		yesterday: 'ieri',
		oneDay: '1 giorno',
		days: '{count} giorni',
		nearDate: '{day}, {date}',
		pastDate: '{on_date}, {days} fa',
		paymentThanks: 'La ringrazio per aver già versato {amount}.',
		lastReminder: 'Le ho scritto in merito {when}.',
		paymentInstructions: 'Dati per il pagamento:\n{instructions}',
		signOff: 'Cordiali saluti',
		signOffWithName: 'Cordiali saluti,\n{name}',
		conjunction: 'e',
	},
	variants: {
		pre_due: {
			subject: 'Fattura {invoice} in scadenza: {due_date}',
			opening:
				'Le segnalo che la fattura {invoice} scade {when_due}. {payment_thanks} L’importo da saldare è di {amount}.',
			request: 'Se Le occorre altro da parte mia per procedere, resto a disposizione.',
			short:
				'Le segnalo che la fattura {invoice} scade {when_due}. {payment_thanks} L’importo da saldare è di {amount}.',
		},
		friendly: {
			subject: 'Promemoria: fattura {invoice}',
			opening:
				'mi permetto di ricordarLe che la fattura {invoice} è scaduta {when_due}. {payment_thanks} L’importo da saldare è di {amount}. {last_reminder}',
			request:
				'Potrebbe effettuare il pagamento {pay_by}? Se ha già provveduto, non tenga conto di questo messaggio.',
			short:
				'Le ricordo che la fattura {invoice} è scaduta {when_due}. {payment_thanks} {last_reminder} Potrebbe saldare {amount} {pay_by}?',
		},
		firm: {
			subject: 'Fattura scaduta: {invoice}',
			opening:
				'la fattura {invoice} è scaduta {when_due}, e risulta ancora aperta. {payment_thanks} L’importo da saldare è di {amount}. {last_reminder}',
			request:
				'La prego di effettuare il pagamento {pay_by} o di indicarmi la data in cui è previsto. Se c’è qualche impedimento, me lo faccia sapere.',
			short:
				'la fattura {invoice} è scaduta {when_due}. {payment_thanks} {last_reminder} La prego di saldare {amount} {pay_by}.',
		},
		second_firm: {
			subject: 'Ancora in sospeso: fattura {invoice}',
			opening:
				'purtroppo non ho ancora ricevuto il saldo della fattura {invoice}, scaduta {when_due}. {payment_thanks} Restano da pagare {amount}. {last_reminder}',
			request:
				'A questo punto ho bisogno di chiudere la questione. Le chiedo di provvedere {pay_by} e di darmene conferma rispondendo a questo messaggio. Se dei pagamenti si occupa un’altra persona, mi indichi per cortesia a chi rivolgermi.',
			short:
				'la fattura {invoice}, scaduta {when_due}, è ancora aperta. {payment_thanks} {last_reminder} Mi conferma che salderà {amount} {pay_by}?',
		},
		final: {
			subject: 'Ultimo promemoria: fattura {invoice}',
			opening:
				'Le invio un ultimo promemoria per la fattura {invoice}, scaduta {when_due}. {payment_thanks} L’importo da saldare è di {amount}. {last_reminder}',
			request:
				'La prego di provvedere al saldo completo {pay_by}. Se non Le fosse possibile, mi contatti oggi stesso, così da trovare insieme una soluzione.',
			short:
				'un ultimo promemoria: la fattura {invoice} è scaduta {when_due}. {payment_thanks} {last_reminder} La prego di saldare {amount} {pay_by} o di chiamarmi.',
		},
		promise_follow_up: {
			subject: 'Pagamento della fattura {invoice}',
			opening:
				'per la fattura {invoice} avevo annotato un pagamento previsto in data {promised_date}. {payment_thanks} A oggi mi risultano ancora da saldare {amount}. {last_reminder}',
			request:
				'Potrebbe verificare e pagare {promised_amount} {pay_by}? Se ha già provveduto o se Le serve una nuova data, me lo faccia sapere.',
			short:
				'per la fattura {invoice} attendevo un pagamento in data {promised_date}. {payment_thanks} {last_reminder} Potrebbe pagare {promised_amount} {pay_by}?',
		},
		missed_instalment: {
			subject: 'Pagamento a rate della fattura {invoice}',
			opening:
				'La contatto per il pagamento a rate concordato per la fattura {invoice}. {payment_thanks} La rata con scadenza {promised_date} risulta ancora aperta e l’arretrato ammonta a {promised_amount}. {last_reminder}',
			request:
				'Potrebbe pagare {promised_amount} {pay_by}? Se il piano non fosse più sostenibile per Lei, me lo faccia sapere.',
			short:
				'sulle rate della fattura {invoice} risulta un arretrato di {promised_amount}. {last_reminder} Potrebbe saldarlo {pay_by}? {payment_thanks}',
		},
	},
	combined: {
		subject: 'Promemoria: {count} fatture da saldare',
		finalSubject: 'Ultimo promemoria: {count} fatture da saldare',
		headingForOne: 'Risulta da saldare anche questa fattura:',
		headingForSeveral: 'Risultano da saldare anche queste fatture:',
		line: '• {invoice}: {amount}, scaduta {on_date}',
		shortList: 'Da saldare anche: {numbers}.',
		total: 'Totale di queste {count} fatture, inclusa la n. {number}: {total}',
		shortTotal: 'Totale di queste {count} fatture: {total}.',
	},
	labels: {
		client: 'Cliente',
		sender: 'Emesso da',
		invoice: 'Fattura',
		issueDate: 'Emissione',
		dueDate: 'Scadenza',
		date: 'Data',
		description: 'Descrizione',
		amount: 'Importo',
		paid: 'Pagato',
		credited: 'Detratto',
		balanceDue: 'Saldo dovuto',
		discount: 'Sconto',
		credit: 'Nota di credito',
	},
	statement: {
		title: 'Estratto conto',
		overdueAmount: 'Scaduto: {amount}',
		paymentInstructions: 'Dati per il pagamento',
		openInvoices: 'Fatture aperte',
		payments: 'Pagamenti ricevuti',
		credits: 'Sconti e note di credito',
		overdue: 'Ritardo',
		balance: 'Saldo',
		total: 'Totale',
		footnote:
			'Sono elencati i pagamenti con data {date} o successiva e quelli precedenti relativi a fatture aperte.',
	},
	history: {
		title: 'Cronologia della fattura',
		issued: 'Emissione della fattura',
		due: 'Scadenza della fattura',
		reminders: {
			pre_due: 'Avviso di scadenza inviato',
			friendly: 'Promemoria di cortesia inviato',
			firm: 'Promemoria inviato',
			final: 'Ultimo promemoria inviato',
			promise_follow_up: 'Promemoria del pagamento promesso inviato',
		},
		channels: { email: 'via e-mail', text: 'via SMS', whatsapp: 'via WhatsApp' },
		call: 'Colloquio telefonico',
		unansweredCall: 'Chiamata senza risposta',
		promise: 'Pagamento promesso {by_date}',
		promiseWithAmount: 'Pagamento di {amount} promesso {by_date}',
		plan: 'Rate concordate: {amount} {interval}, prima rata {by_date}',
		planIntervals: { weekly: 'a settimana', biweekly: 'ogni 2 settimane', monthly: 'al mese' },
		promiseBroken: 'Pagamento promesso non ricevuto per intero',
		promiseCleared: 'La data promessa non è più valida',
		payment: 'Pagamento ricevuto',
	},
};
