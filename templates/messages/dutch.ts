import { format } from 'date-fns/format';
import { nl } from 'date-fns/locale/nl';

import type { LanguageTexts } from '@/templates/messages/languageTexts';

const DATE_PATTERNS = { long: 'd MMMM y', dayAndMonth: 'd MMMM', medium: 'dd-MM-y' };

export const DUTCH_TEXTS: LanguageTexts = {
	formatDate: (date, style) => format(date, DATE_PATTERNS[style], { locale: nl }),
	formatOnDate: (dateText) => `op ${dateText}`,
	formatByDate: (dateText) => `uiterlijk ${dateText}`,
	phrases: {
		greeting: 'Beste {client},',
		today: 'vandaag',
		tomorrow: 'morgen',
		yesterday: 'gisteren',
		oneDay: '1 dag',
		days: '{count} dagen',
		nearDate: '{day}, {date}',
		pastDate: '{on_date}, {days} geleden',
		paymentThanks: 'Dank voor de {amount} die u al hebt betaald.',
		lastReminder: 'Ik schreef u hierover {when}.',
		paymentInstructions: 'Betaalgegevens:\n{instructions}',
		signOff: 'Met vriendelijke groet',
		signOffWithName: 'Met vriendelijke groet,\n{name}',
		conjunction: 'en',
	},
	variants: {
		pre_due: {
			subject: 'Factuur {invoice} vervalt op {due_date}',
			opening:
				'Ter informatie: de betaaltermijn van factuur {invoice} verloopt {when_due}. {payment_thanks} Het openstaande bedrag is {amount}.',
			request: 'Hebt u voor de verwerking nog iets van mij nodig? Dan hoor ik het graag.',
			short:
				'ter informatie: de betaaltermijn van factuur {invoice} verloopt {when_due}. {payment_thanks} Het openstaande bedrag is {amount}.',
		},
		friendly: {
			subject: 'Herinnering: factuur {invoice}',
			opening:
				'Wellicht is het aan uw aandacht ontsnapt: de betaaltermijn van factuur {invoice} verliep {when_due}. {payment_thanks} Het openstaande bedrag is {amount}. {last_reminder}',
			request:
				'Zou u het bedrag {pay_by} willen overmaken? Hebt u inmiddels betaald, dan kunt u dit bericht als niet verzonden beschouwen.',
			short:
				'de betaaltermijn van factuur {invoice} verliep {when_due}. {payment_thanks} {last_reminder} Zou u de openstaande {amount} {pay_by} willen betalen?',
		},
		firm: {
			subject: 'Betaaltermijn verstreken: factuur {invoice}',
			opening:
				'Factuur {invoice} had op {due_date} voldaan moeten zijn; de betaaltermijn is nu met {days_overdue} overschreden. {payment_thanks} Het openstaande bedrag is {amount}. {last_reminder}',
			request:
				'Wilt u {pay_by} betalen, of mij laten weten wanneer ik de betaling kan verwachten? Als er iets aan de hand is, hoor ik dat graag.',
			short:
				'de betaaltermijn van factuur {invoice} verliep {when_due}. {payment_thanks} {last_reminder} Graag ontvang ik de openstaande {amount} {pay_by}.',
		},
		second_firm: {
			subject: 'Nog steeds open: factuur {invoice}',
			opening:
				'Helaas staat factuur {invoice} nog steeds open, {days_overdue} na de vervaldatum van {due_date}. {payment_thanks} Er moet nog {amount} worden voldaan. {last_reminder}',
			request:
				'Graag rond ik dit nu af. Wilt u {pay_by} betalen en mij dat kort bevestigen? Als iemand anders bij u over de betalingen gaat, hoor ik graag bij wie ik moet zijn.',
			short:
				'factuur {invoice} met vervaldatum {due_date} staat nog steeds open. {payment_thanks} {last_reminder} Wilt u bevestigen dat u {amount} {pay_by} betaalt?',
		},
		final: {
			subject: 'Laatste herinnering: factuur {invoice}',
			opening:
				'Dit is mijn laatste herinnering voor factuur {invoice}. De betaaltermijn verliep {when_due}. {payment_thanks} Het openstaande bedrag is {amount}. {last_reminder}',
			request:
				'Graag ontvang ik het volledige openstaande bedrag {pay_by}. Lukt dat niet, neemt u dan vandaag nog contact met mij op, zodat we samen een oplossing kunnen vinden.',
			short:
				'een laatste herinnering: factuur {invoice} verviel {when_due}. {payment_thanks} {last_reminder} Wilt u {amount} {pay_by} betalen of mij vandaag bellen?',
		},
		promise_follow_up: {
			subject: 'Betaling van factuur {invoice}',
			opening:
				'Voor factuur {invoice} had ik {promised_date} als betaaldatum genoteerd. {payment_thanks} Volgens mijn administratie staat er nog {amount} open. {last_reminder}',
			request:
				'Zou u dit willen nakijken en {promised_amount} {pay_by} willen overmaken? Is de betaling al onderweg of hebt u een nieuwe datum nodig, dan hoor ik het graag.',
			short:
				'voor factuur {invoice} had ik {promised_date} als betaaldatum genoteerd. {payment_thanks} {last_reminder} Zou u {promised_amount} {pay_by} willen overmaken?',
		},
		missed_instalment: {
			subject: 'Betalingsregeling voor factuur {invoice}',
			opening:
				'Ik neem contact met u op over onze betalingsregeling voor factuur {invoice}. {payment_thanks} De termijn van {promised_date} staat nog open en de achterstand is nu {promised_amount}. {last_reminder}',
			request:
				'Zou u {promised_amount} {pay_by} willen overmaken? Als de regeling voor u niet meer haalbaar is, hoor ik dat graag.',
			short:
				'de betalingsregeling voor factuur {invoice} loopt {promised_amount} achter. {last_reminder} Zou u dat bedrag {pay_by} willen overmaken? {payment_thanks}',
		},
	},
	combined: {
		subject: 'Herinnering: {count} openstaande facturen',
		finalSubject: 'Laatste herinnering: {count} openstaande facturen',
		headingForOne: 'Ook deze factuur staat nog open:',
		headingForSeveral: 'Ook deze facturen staan nog open:',
		line: '• {invoice}: {amount}, vervaldatum {date}',
		shortList: 'Ook nog open: {numbers}.',
		total: 'Totaal van deze {count} facturen, inclusief {number}: {total}',
		shortTotal: 'Totaal van deze {count} facturen: {total}.',
	},
	labels: {
		client: 'Voor',
		sender: 'Van',
		invoice: 'Factuur',
		issueDate: 'Datum',
		dueDate: 'Vervaldatum',
		date: 'Datum',
		description: 'Omschrijving',
		amount: 'Bedrag',
		paid: 'Betaald',
		credited: 'Verrekend',
		balanceDue: 'Te betalen',
		discount: 'Korting',
		credit: 'Creditnota',
	},
	statement: {
		title: 'Rekeningoverzicht',
		overdueAmount: 'waarvan {amount} achterstallig',
		paymentInstructions: 'Betaalgegevens',
		openInvoices: 'Openstaande facturen',
		payments: 'Ontvangen betalingen',
		credits: 'Kortingen en creditnota’s',
		overdue: 'Te laat',
		balance: 'Saldo',
		total: 'Totaal',
		footnote:
			'Vermeld zijn de betalingen sinds {date} en eerdere betalingen op openstaande facturen.',
	},
	history: {
		title: 'Factuurgeschiedenis',
		issued: 'Factuur opgesteld',
		due: 'Vervaldatum van de factuur',
		reminders: {
			pre_due: 'Bericht over de vervaldatum verstuurd',
			friendly: 'Vriendelijke herinnering verstuurd',
			firm: 'Herinnering verstuurd',
			final: 'Laatste herinnering verstuurd',
			promise_follow_up: 'Herinnering aan de toegezegde betaling verstuurd',
		},
		channels: { email: 'per e-mail', text: 'per sms', whatsapp: 'via WhatsApp' },
		call: 'Telefoongesprek',
		unansweredCall: 'Gebeld, geen gehoor',
		promise: 'Betaling toegezegd, {by_date}',
		promiseWithAmount: '{amount} toegezegd, {by_date}',
		plan: 'Betalingsregeling afgesproken: {amount} {interval}, eerste termijn {on_date}',
		planIntervals: { weekly: 'per week', biweekly: 'per 2 weken', monthly: 'per maand' },
		promiseBroken: 'Toegezegde betaling niet volledig ontvangen',
		promiseCleared: 'Toegezegde datum geldt niet meer',
		payment: 'Betaling ontvangen',
	},
};
