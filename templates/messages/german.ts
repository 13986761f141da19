import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { deAT } from 'date-fns/locale/de-AT';

import type { LanguageTexts } from '@/templates/messages/languageTexts';

const DATE_PATTERNS = { long: 'd. MMMM y', dayAndMonth: 'd. MMMM', medium: 'dd.MM.y' };

export const GERMAN_TEXTS: LanguageTexts = {
	formatDate: (date, style, region) =>
		format(date, DATE_PATTERNS[style], { locale: region === 'AT' ? deAT : de }),
	formatOnDate: (dateText) => `am ${dateText}`,
	formatByDate: (dateText) => `bis zum ${dateText}`,
	phrases: {
		greeting: 'Guten Tag {client},',
		today: 'heute',
		tomorrow: 'morgen',
		yesterday: 'gestern',
		// In the dative, which follows "seit", "vor" and "nach".
		oneDay: 'einem Tag',
		days: '{count} Tagen',
		nearDate: '{day} ({date})',
		pastDate: '{on_date} (vor {days})',
		paymentThanks: 'Vielen Dank für die bereits gezahlten {amount}.',
		lastReminder: 'Ich habe Ihnen dazu {when} geschrieben.',
		paymentInstructions: 'Zahlungsinformationen:\n{instructions}',
		signOff: 'Mit freundlichen Grüßen',
		signOffWithName: 'Mit freundlichen Grüßen\n{name}',
		conjunction: 'und',
	},
	variants: {
		pre_due: {
			subject: 'Rechnung {invoice} ist am {due_date} fällig',
			opening:
				'ein kurzer Hinweis: Die Rechnung {invoice} ist {when_due} fällig. {payment_thanks} Offen sind {amount}.',
			request:
				'Falls Sie für die Bearbeitung noch etwas von mir benötigen, geben Sie mir gern Bescheid.',
			short:
				'ein kurzer Hinweis: Die Rechnung {invoice} ist {when_due} fällig. {payment_thanks} Offen sind {amount}.',
		},
		friendly: {
			subject: 'Zahlungserinnerung: Rechnung {invoice}',
			opening:
				'ich möchte Sie freundlich daran erinnern, dass die Rechnung {invoice} {when_due} fällig war. {payment_thanks} Offen sind noch {amount}. {last_reminder}',
			request:
				'Könnten Sie die Zahlung {pay_by} veranlassen? Falls Sie inzwischen gezahlt haben, hat sich diese Nachricht natürlich erledigt.',
			short:
				'die Rechnung {invoice} war {when_due} fällig. {payment_thanks} {last_reminder} Könnten Sie die offenen {amount} {pay_by} zahlen?',
		},
		firm: {
			subject: 'Überfällig: Rechnung {invoice}',
			opening:
				'die Rechnung {invoice} war am {due_date} zu zahlen und ist nun seit {days_overdue} überfällig. {payment_thanks} Offen sind noch {amount}. {last_reminder}',
			request:
				'Bitte veranlassen Sie die Zahlung {pay_by} oder teilen Sie mir mit, wann ich damit rechnen kann. Falls etwas unklar ist, melden Sie sich gern.',
			short:
				'die Rechnung {invoice} war {when_due} fällig. {payment_thanks} {last_reminder} Bitte zahlen Sie die offenen {amount} {pay_by}.',
		},
		second_firm: {
			subject: 'Weiterhin offen: Rechnung {invoice}',
			opening:
				'leider ist die am {due_date} fällige Rechnung {invoice} auch nach {days_overdue} noch nicht ausgeglichen. {payment_thanks} Es stehen weiterhin {amount} aus. {last_reminder}',
			request:
				'Ich möchte das nun gern abschließen. Bitte zahlen Sie {pay_by} und bestätigen Sie mir den Termin kurz. Falls bei Ihnen jemand anderes für Zahlungen zuständig ist, nennen Sie mir bitte die Ansprechperson.',
			short:
				'die am {due_date} fällige Rechnung {invoice} ist weiterhin offen. {payment_thanks} {last_reminder} Bitte bestätigen Sie mir, dass Sie {amount} {pay_by} zahlen.',
		},
		final: {
			subject: 'Letzte Erinnerung: Rechnung {invoice}',
			opening:
				'ich möchte Sie ein letztes Mal an die Rechnung {invoice} erinnern. Sie war am {due_date} zu zahlen und ist seit {days_overdue} überfällig. {payment_thanks} Offen sind noch {amount}. {last_reminder}',
			request:
				'Bitte begleichen Sie den gesamten offenen Betrag {pay_by}. Sollte das nicht möglich sein, melden Sie sich bitte noch heute, damit wir gemeinsam eine Lösung finden.',
			short:
				'eine letzte Erinnerung: Die Rechnung {invoice} war {when_due} fällig. {payment_thanks} {last_reminder} Bitte zahlen Sie {amount} {pay_by} oder rufen Sie mich an.',
		},
		promise_follow_up: {
			subject: 'Zahlung zur Rechnung {invoice}',
			opening:
				'für die Rechnung {invoice} hatte ich mir den {promised_date} als Zahlungstermin notiert. {payment_thanks} Nach meinen Unterlagen sind noch {amount} offen. {last_reminder}',
			request:
				'Könnten Sie das bitte prüfen und {promised_amount} {pay_by} zahlen? Falls die Zahlung schon unterwegs ist oder Sie einen neuen Termin brauchen, geben Sie mir gern Bescheid.',
			short:
				'für die Rechnung {invoice} hatte ich den {promised_date} als Zahlungstermin notiert. {payment_thanks} {last_reminder} Könnten Sie {promised_amount} {pay_by} zahlen?',
		},
		missed_instalment: {
			subject: 'Ratenzahlung zur Rechnung {invoice}',
			opening:
				'ich melde mich wegen der vereinbarten Ratenzahlung zur Rechnung {invoice}. {payment_thanks} Die Rate zum {promised_date} ist noch offen; der Rückstand beträgt derzeit {promised_amount}. {last_reminder}',
			request:
				'Könnten Sie die Zahlung von {promised_amount} {pay_by} nachholen? Falls die Raten so nicht mehr für Sie passen, geben Sie mir bitte Bescheid.',
			short:
				'aus der Ratenzahlung zur Rechnung {invoice} sind {promised_amount} überfällig. {last_reminder} Könnten Sie die Zahlung {pay_by} nachholen? {payment_thanks}',
		},
	},
	combined: {
		subject: 'Zahlungserinnerung: {count} offene Rechnungen',
		finalSubject: 'Letzte Erinnerung: {count} offene Rechnungen',
		headingForOne: 'Auch diese Rechnung ist noch offen:',
		headingForSeveral: 'Auch diese Rechnungen sind noch offen:',
		line: '• {invoice}: {amount}, fällig {on_date}',
		shortList: 'Ebenfalls offen: {numbers}.',
		total: 'Summe dieser {count} Rechnungen, einschließlich {number}: {total}',
		shortTotal: 'Summe dieser {count} Rechnungen: {total}.',
	},
	labels: {
		client: 'Für',
		sender: 'Von',
		invoice: 'Rechnung',
		issueDate: 'Datum',
		dueDate: 'Fällig am',
		date: 'Datum',
		description: 'Vorgang',
		amount: 'Betrag',
		paid: 'Bezahlt',
		credited: 'Abzüge',
		balanceDue: 'Offener Betrag',
		discount: 'Nachlass',
		credit: 'Gutschrift',
	},
	statement: {
		title: 'Kontoübersicht',
		overdueAmount: 'davon {amount} überfällig',
		paymentInstructions: 'Zahlungsinformationen',
		openInvoices: 'Offene Rechnungen',
		payments: 'Zahlungseingänge',
		credits: 'Nachlässe und Gutschriften',
		overdue: 'Fällig seit',
		balance: 'Offen',
		total: 'Summe',
		footnote:
			'Aufgeführt sind die Zahlungen seit dem {date} sowie frühere Zahlungen auf offene Rechnungen.',
	},
	history: {
		title: 'Rechnungsverlauf',
		issued: 'Rechnung ausgestellt',
		due: 'Zahlung fällig',
		reminders: {
			pre_due: 'Hinweis auf die Fälligkeit',
			friendly: 'Freundliche Zahlungserinnerung',
			firm: 'Zahlungserinnerung',
			final: 'Letzte Zahlungserinnerung',
			promise_follow_up: 'Erinnerung an die zugesagte Zahlung',
		},
		channels: { email: 'per E-Mail', text: 'per SMS', whatsapp: 'per WhatsApp' },
		call: 'Telefonat',
		unansweredCall: 'Anruf, nicht erreicht',
		promise: 'Zahlung {by_date} zugesagt',
		promiseWithAmount: '{amount} {by_date} zugesagt',
		plan: 'Ratenzahlung vereinbart: {amount} {interval}, erste Rate {by_date}',
		planIntervals: { weekly: 'wöchentlich', biweekly: 'alle 2 Wochen', monthly: 'monatlich' },
		promiseBroken: 'Zugesagte Zahlung nicht vollständig eingegangen',
		promiseCleared: 'Zugesagter Termin gilt nicht mehr',
		payment: 'Zahlung eingegangen',
	},
};
