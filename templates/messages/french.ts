import { format } from 'date-fns/format';
import { fr } from 'date-fns/locale/fr';

import type { LanguageTexts } from '@/templates/messages/languageTexts';

/** What follows the day. */
const DATE_PATTERNS = { long: 'MMMM y', dayAndMonth: 'MMMM', medium: 'MMM y' };

function formatDay(date: Date): string {
	return date.getDate() === 1 ? '1er' : String(date.getDate());
}

export const FRENCH_TEXTS: LanguageTexts = {
	formatDate: (date, style) =>
		`${formatDay(date)} ${format(date, DATE_PATTERNS[style], { locale: fr })}`,
	formatOnDate: (dateText) => `le ${dateText}`,
	formatByDate: (dateText) => `d’ici le ${dateText}`,
	phrases: {
		greeting: 'Bonjour {client},',
		today: 'aujourd’hui',
		tomorrow: 'demain',
		yesterday: 'hier',
		oneDay: '1 jour',
		days: '{count} jours',
		nearDate: '{day}, le {date}',
		pastDate: '{on_date}, il y a {days}',
		paymentThanks: 'Je vous remercie d’avoir déjà réglé {amount}.',
		lastReminder: 'Je vous ai écrit à ce sujet {when}.',
		paymentInstructions: 'Modalités de paiement\u00a0:\n{instructions}',
		signOff: 'Cordialement',
		signOffWithName: 'Cordialement,\n{name}',
		conjunction: 'et',
	},
	variants: {
		pre_due: {
			subject: 'Facture {invoice}\u00a0: échéance le {due_date}',
			opening:
				'Pour information, la facture {invoice} arrive à échéance {when_due}. {payment_thanks} Le solde s’élève à {amount}.',
			request: 'S’il vous manque un élément pour la traiter, n’hésitez pas à me le signaler.',
			short:
				'pour information, la facture {invoice} arrive à échéance {when_due}. {payment_thanks} Le solde s’élève à {amount}.',
		},
		friendly: {
			subject: 'Rappel\u00a0: facture {invoice}',
			opening:
				'Je me permets de vous rappeler que la facture {invoice} est arrivée à échéance {when_due}. {payment_thanks} Sauf erreur de ma part, le solde s’élève à {amount}. {last_reminder}',
			request:
				'Pourriez-vous effectuer le paiement {pay_by}\u00a0? S’il est déjà en cours, merci de ne pas tenir compte de ce message.',
			short:
				'la facture {invoice} était à régler {when_due}. {payment_thanks} {last_reminder} Pourriez-vous verser le solde de {amount} {pay_by}\u00a0?',
		},
		firm: {
			subject: 'Retard de paiement\u00a0: facture {invoice}',
			opening:
				'La facture {invoice} est arrivée à échéance le {due_date} et son paiement a maintenant {days_overdue} de retard. {payment_thanks} Le solde s’élève à {amount}. {last_reminder}',
			request:
				'Merci d’effectuer le règlement {pay_by} ou de m’indiquer la date à laquelle il est prévu. En cas de difficulté, n’hésitez pas à m’en faire part.',
			short:
				'la facture {invoice} était à régler {when_due}. {payment_thanks} {last_reminder} Merci de verser le solde de {amount} {pay_by}.',
		},
		second_firm: {
			subject: 'Toujours en attente\u00a0: facture {invoice}',
			opening:
				'La facture {invoice} n’est toujours pas soldée, {days_overdue} après son échéance du {due_date}. {payment_thanks} Il reste {amount} à payer. {last_reminder}',
			request:
				'Je souhaite à présent clore ce point. Merci de procéder au règlement {pay_by} et de me le confirmer en réponse à ce message. Si une autre personne s’occupe de vos paiements, pourriez-vous m’indiquer ses coordonnées\u00a0?',
			short:
				'la facture {invoice}, échue le {due_date}, n’est toujours pas soldée. {payment_thanks} {last_reminder} Merci de confirmer le paiement de {amount} {pay_by}.',
		},
		final: {
			subject: 'Dernier rappel\u00a0: facture {invoice}',
			opening:
				'Je vous adresse un dernier rappel au sujet de la facture {invoice}, arrivée à échéance {when_due}. {payment_thanks} Le solde s’élève à {amount}. {last_reminder}',
			request:
				'Merci de régler la totalité du solde {pay_by}. Si cela ne vous est pas possible, contactez-moi dès aujourd’hui afin que nous trouvions ensemble une solution.',
			short:
				'dernier rappel pour la facture {invoice}, échue {when_due}. {payment_thanks} {last_reminder} Merci de verser {amount} {pay_by} ou de m’appeler.',
		},
		promise_follow_up: {
			subject: 'Règlement de la facture {invoice}',
			opening:
				'J’avais noté un règlement prévu le {promised_date} pour la facture {invoice}. {payment_thanks} Sauf erreur de ma part, le solde s’élève encore à {amount}. {last_reminder}',
			request:
				'Pourriez-vous vérifier de votre côté et verser {promised_amount} {pay_by}\u00a0? Si le paiement est déjà parti ou s’il vous faut un nouveau délai, merci de me le dire.',
			short:
				'j’avais noté un règlement prévu le {promised_date} pour la facture {invoice}. {payment_thanks} {last_reminder} Pourriez-vous verser {promised_amount} {pay_by}\u00a0?',
		},
		missed_instalment: {
			subject: 'Échéancier de la facture {invoice}',
			opening:
				'Je vous contacte au sujet de l’échéancier convenu pour la facture {invoice}. {payment_thanks} L’échéance du {promised_date} n’est pas soldée et le retard s’élève à ce jour à {promised_amount}. {last_reminder}',
			request:
				'Pourriez-vous verser {promised_amount} {pay_by}\u00a0? Si cet échéancier ne vous convient plus, n’hésitez pas à m’en parler.',
			short:
				'l’échéancier de la facture {invoice} présente un retard de {promised_amount}. {last_reminder} Pourriez-vous verser cette somme {pay_by}\u00a0? {payment_thanks}',
		},
	},
	combined: {
		subject: 'Rappel\u00a0: {count} factures en attente de règlement',
		finalSubject: 'Dernier rappel\u00a0: {count} factures en attente de règlement',
		headingForOne: 'La facture suivante reste également à régler\u00a0:',
		headingForSeveral: 'Les factures suivantes restent également à régler\u00a0:',
		line: '• {invoice}\u00a0: {amount}, échue {on_date}',
		shortList: 'Également à régler\u00a0: {numbers}.',
		total: 'Total de ces {count} factures, y compris {number}\u00a0: {total}',
		shortTotal: 'Total de ces {count} factures\u00a0: {total}.',
	},
	labels: {
		client: 'Client',
		sender: 'Émetteur',
		invoice: 'Facture',
		issueDate: 'Émission',
		dueDate: 'Échéance',
		date: 'Date',
		description: 'Libellé',
		amount: 'Montant',
		paid: 'Réglé',
		credited: 'Déduit',
		balanceDue: 'Solde dû',
		discount: 'Remise',
		credit: 'Avoir',
	},
	statement: {
		title: 'Relevé de compte',
		overdueAmount: 'dont {amount} en retard',
		paymentInstructions: 'Modalités de paiement',
		openInvoices: 'Factures à régler',
		payments: 'Paiements reçus',
		credits: 'Remises et avoirs',
		overdue: 'Retard',
		balance: 'Solde',
		total: 'Total',
		footnote:
			'Ce relevé reprend les paiements reçus depuis le {date}, ainsi que les paiements antérieurs sur les factures à régler.',
	},
	history: {
		title: 'Historique de la facture',
		issued: 'Émission de la facture',
		due: 'Échéance de la facture',
		reminders: {
			pre_due: 'Information sur l’échéance envoyée',
			friendly: 'Rappel courtois envoyé',
			firm: 'Rappel envoyé',
			final: 'Dernier rappel envoyé',
			promise_follow_up: 'Rappel du paiement annoncé envoyé',
		},
		channels: { email: 'par e-mail', text: 'par SMS', whatsapp: 'par WhatsApp' },
		call: 'Échange téléphonique',
		unansweredCall: 'Appel sans réponse',
		promise: 'Paiement annoncé pour {on_date}',
		promiseWithAmount: 'Paiement de {amount} annoncé pour {on_date}',
		plan: 'Échéancier convenu\u00a0: {amount} {interval}, premier versement {on_date}',
		planIntervals: {
			weekly: 'par semaine',
			biweekly: 'toutes les 2 semaines',
			monthly: 'par mois',
		},
		promiseBroken: 'Paiement annoncé non reçu en totalité',
		promiseCleared: 'La date annoncée ne s’applique plus',
		payment: 'Paiement reçu',
	},
};
