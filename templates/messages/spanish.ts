import { format } from 'date-fns/format';
import { es } from 'date-fns/locale/es';

import type { LanguageTexts } from '@/templates/messages/languageTexts';

const DATE_PATTERNS = { long: "d 'de' MMMM 'de' y", dayAndMonth: "d 'de' MMMM", medium: 'd MMM y' };

export const SPANISH_TEXTS: LanguageTexts = {
	formatDate: (date, style) => format(date, DATE_PATTERNS[style], { locale: es }),
	formatOnDate: (dateText) => `el ${dateText}`,
	formatByDate: (dateText) => `a más tardar el ${dateText}`,
	phrases: {
		greeting: 'Hola, {client}:',
		today: 'hoy',
		tomorrow: 'mañana',
		yesterday: 'ayer',
		oneDay: '1 día',
		days: '{count} días',
		nearDate: '{day}, {date}',
		pastDate: '{on_date}, hace {days}',
		paymentThanks: 'Le agradezco que ya haya abonado {amount}.',
		lastReminder: 'Le escribí al respecto {when}.',
		paymentInstructions: 'Datos para el pago:\n{instructions}',
		signOff: 'Un cordial saludo',
		signOffWithName: 'Un cordial saludo,\n{name}',
		conjunction: 'y',
	},
	variants: {
		pre_due: {
			subject: 'La factura {invoice} vence el {due_date}',
			opening:
				'Le escribo para comentarle que la factura {invoice} vence {when_due}. {payment_thanks} El importe pendiente es de {amount}.',
			request: 'Si necesita algo de mi parte para tramitarla, no dude en decírmelo.',
			short:
				'le comento que la factura {invoice} vence {when_due}. {payment_thanks} El importe pendiente es de {amount}.',
		},
		friendly: {
			subject: 'Recordatorio: factura {invoice}',
			opening:
				'Quisiera recordarle que la factura {invoice} venció {when_due}. {payment_thanks} El importe pendiente es de {amount}. {last_reminder}',
			request:
				'¿Podría realizar el pago {pay_by}? Si ya lo ha hecho, no tenga en cuenta este mensaje.',
			short:
				'le recuerdo que la factura {invoice} venció {when_due}. {payment_thanks} {last_reminder} ¿Podría pagar el saldo de {amount} {pay_by}?',
		},
		firm: {
			subject: 'Factura vencida: {invoice}',
			opening:
				'La factura {invoice} venció el {due_date} y lleva {days_overdue} de retraso. {payment_thanks} El importe pendiente es de {amount}. {last_reminder}',
			request:
				'Le ruego que realice el pago {pay_by} o que me indique para qué fecha lo tiene previsto. Si hay algún inconveniente, no dude en comentármelo.',
			short:
				'la factura {invoice} venció {when_due}. {payment_thanks} {last_reminder} Le ruego que pague el saldo de {amount} {pay_by}.',
		},
		second_firm: {
			subject: 'La factura {invoice} sigue pendiente',
			opening:
				'La factura {invoice} sigue sin liquidarse {days_overdue} después de su vencimiento, el {due_date}. {payment_thanks} Quedan por pagar {amount}. {last_reminder}',
			request:
				'Necesito dejar resuelto este asunto. Le pido que efectúe el pago {pay_by} y que me lo confirme en respuesta a este mensaje. Si otra persona se encarga de los pagos, indíqueme, por favor, a quién debo dirigirme.',
			short:
				'la factura {invoice}, vencida el {due_date}, sigue pendiente. {payment_thanks} {last_reminder} Por favor, confírmeme que pagará {amount} {pay_by}.',
		},
		final: {
			subject: 'Último recordatorio: factura {invoice}',
			opening:
				'Le envío un último recordatorio sobre la factura {invoice}, que venció {when_due}. {payment_thanks} El importe pendiente es de {amount}. {last_reminder}',
			request:
				'Le ruego que pague todo lo pendiente {pay_by}. Si no le es posible, póngase en contacto conmigo hoy mismo para que busquemos una solución.',
			short:
				'último recordatorio de la factura {invoice}, vencida {when_due}. {payment_thanks} {last_reminder} Le ruego que pague {amount} {pay_by} o me llame.',
		},
		promise_follow_up: {
			subject: 'Pago de la factura {invoice}',
			opening:
				'Tenía anotado el {promised_date} como fecha de pago de la factura {invoice}. {payment_thanks} Según mis registros, aún quedan pendientes {amount}. {last_reminder}',
			request:
				'¿Podría revisarlo y pagar {promised_amount} {pay_by}? Si ya lo ha hecho o necesita otra fecha, no dude en decírmelo.',
			short:
				'tenía anotado el {promised_date} como fecha de pago de la factura {invoice}. {payment_thanks} {last_reminder} ¿Podría pagar {promised_amount} {pay_by}?',
		},
		missed_instalment: {
			subject: 'Plan de pagos de la factura {invoice}',
			opening:
				'Me pongo en contacto con usted por el plan de pagos que acordamos para la factura {invoice}. {payment_thanks} La cuota del {promised_date} sigue pendiente y el importe atrasado asciende a {promised_amount}. {last_reminder}',
			request:
				'¿Podría pagar {promised_amount} {pay_by} para ponerse al día? Si el plan ya no le resulta viable, no dude en decírmelo.',
			short:
				'el plan de pagos de la factura {invoice} lleva un atraso de {promised_amount}. {last_reminder} ¿Podría ponerse al día {pay_by}? {payment_thanks}',
		},
	},
	combined: {
		subject: 'Recordatorio: {count} facturas pendientes',
		finalSubject: 'Último recordatorio: {count} facturas pendientes',
		headingForOne: 'También está pendiente esta factura:',
		headingForSeveral: 'También están pendientes estas facturas:',
		line: '• {invoice}: {amount}, vencida {on_date}',
		shortList: 'También por pagar: {numbers}.',
		total: 'Total de estas {count} facturas, incluida la {number}: {total}',
		shortTotal: 'Total de estas {count} facturas: {total}.',
	},
	labels: {
		client: 'Para',
		sender: 'De',
		invoice: 'Factura',
		issueDate: 'Emisión',
		dueDate: 'Vencimiento',
		date: 'Fecha',
		description: 'Concepto',
		amount: 'Importe',
		paid: 'Pagado',
		credited: 'Descontado',
		balanceDue: 'Saldo pendiente',
		discount: 'Descuento',
		credit: 'Nota de crédito',
	},
	statement: {
		title: 'Estado de cuenta',
		overdueAmount: 'Vencido: {amount}',
		paymentInstructions: 'Datos para el pago',
		openInvoices: 'Facturas pendientes',
		payments: 'Pagos recibidos',
		credits: 'Descuentos y notas de crédito',
		overdue: 'Retraso',
		balance: 'Saldo',
		total: 'Total',
		footnote:
			'Se incluyen los pagos recibidos desde el {date} y los anteriores que corresponden a facturas pendientes.',
	},
	history: {
		title: 'Historial de la factura',
		issued: 'Emisión de la factura',
		due: 'Vencimiento de la factura',
		reminders: {
			pre_due: 'Aviso de vencimiento enviado',
			friendly: 'Recordatorio cordial enviado',
			firm: 'Recordatorio enviado',
			final: 'Último recordatorio enviado',
			promise_follow_up: 'Recordatorio del pago prometido enviado',
		},
		channels: { email: 'por correo electrónico', text: 'por SMS', whatsapp: 'por WhatsApp' },
		call: 'Conversación telefónica',
		unansweredCall: 'Llamada sin respuesta',
		promise: 'Pago prometido para {on_date}',
		promiseWithAmount: 'Pago de {amount} prometido para {on_date}',
		plan: 'Plan de pagos acordado: {amount} {interval}, primera cuota {on_date}',
		planIntervals: { weekly: 'cada semana', biweekly: 'cada 2 semanas', monthly: 'cada mes' },
		promiseBroken: 'Pago prometido no recibido en su totalidad',
		promiseCleared: 'La fecha prometida ya no se aplica',
		payment: 'Pago recibido',
	},
};
