import { format } from 'date-fns/format';
import { pt } from 'date-fns/locale/pt';

import type { DateStyle, LanguageTexts } from '@/templates/messages/languageTexts';

/** Only Brazil writes the first of a month as an ordinal. */
function getDatePatterns(date: Date, region: string | undefined): Record<DateStyle, string> {
	const day = region === 'BR' && date.getDate() === 1 ? 'do' : 'd';
	return { long: `${day} 'de' MMMM 'de' y`, dayAndMonth: `${day} 'de' MMMM`, medium: 'dd/MM/y' };
}

/** Uses only words and spellings that Portugal and Brazil share. */
export const PORTUGUESE_TEXTS: LanguageTexts = {
	formatDate: (date, style, region) =>
		format(date, getDatePatterns(date, region)[style], { locale: pt }),
	formatOnDate: (dateText) => `no dia ${dateText}`,
	formatByDate: (dateText) => `até ${dateText}`,
	phrases: {
		greeting: 'Olá, {client},',
		today: 'hoje',
		tomorrow: 'amanhã',
		yesterday: 'ontem',
		oneDay: '1 dia',
		days: '{count} dias',
		nearDate: '{day}, {date}',
		pastDate: '{on_date}, há {days}',
		paymentThanks: 'Agradeço o valor de {amount} já pago.',
		lastReminder: 'Enviei-lhe um lembrete {when}.',
		paymentInstructions: 'Dados para pagamento:\n{instructions}',
		signOff: 'Atenciosamente',
		signOffWithName: 'Atenciosamente,\n{name}',
		conjunction: 'e',
	},
	variants: {
		pre_due: {
			subject: 'A fatura {invoice} vence no dia {due_date}',
			opening:
				'Escrevo apenas para informar que a fatura {invoice} vence {when_due}. {payment_thanks} O saldo em aberto é de {amount}.',
			request: 'Se precisar de algo da minha parte para processar o pagamento, estou à disposição.',
			short:
				'informo que a fatura {invoice} vence {when_due}. {payment_thanks} O saldo em aberto é de {amount}.',
		},
		friendly: {
			subject: 'Lembrete: fatura {invoice}',
			opening:
				'Gostaria de lembrar que a fatura {invoice} venceu {when_due}. {payment_thanks} O saldo em aberto é de {amount}. {last_reminder}',
			request:
				'Seria possível efetuar o pagamento {pay_by}? Caso já o tenha feito, por favor, ignore esta mensagem.',
			short:
				'gostaria de lembrar que a fatura {invoice} venceu {when_due}. {payment_thanks} {last_reminder} Seria possível pagar o saldo de {amount} {pay_by}?',
		},
		firm: {
			subject: 'Fatura vencida: {invoice}',
			opening:
				'A fatura {invoice} venceu no dia {due_date} e está com {days_overdue} de atraso. {payment_thanks} O saldo em aberto é de {amount}. {last_reminder}',
			request:
				'Peço que efetue o pagamento {pay_by} ou que me indique a data prevista. Se houver algum impedimento, por favor, avise-me.',
			short:
				'a fatura {invoice} venceu {when_due}. {payment_thanks} {last_reminder} Peço, por favor, que pague o saldo de {amount} {pay_by}.',
		},
		second_firm: {
			subject: 'A fatura {invoice} continua em aberto',
			opening:
				'A fatura {invoice} venceu {when_due}, e infelizmente continua em aberto. {payment_thanks} Ainda falta pagar {amount}. {last_reminder}',
			request:
				'É importante para mim resolver este assunto agora. Peço que faça o pagamento {pay_by} e que o confirme em resposta a esta mensagem. Se outra pessoa for responsável pelos pagamentos, por favor, indique-me com quem devo falar.',
			short:
				'a fatura {invoice}, vencida no dia {due_date}, continua em aberto. {payment_thanks} {last_reminder} Pode confirmar que pagará {amount} {pay_by}?',
		},
		final: {
			subject: 'Último lembrete: fatura {invoice}',
			opening:
				'Este é o último lembrete sobre a fatura {invoice}, que venceu {when_due}. {payment_thanks} O saldo em aberto é de {amount}. {last_reminder}',
			request:
				'Peço que pague a totalidade do saldo {pay_by}. Se não for possível, fale comigo ainda hoje para encontrarmos uma solução.',
			short:
				'um último lembrete: a fatura {invoice} venceu {when_due}. {payment_thanks} {last_reminder} Peço que pague {amount} {pay_by} ou que me ligue hoje.',
		},
		promise_follow_up: {
			subject: 'Pagamento da fatura {invoice}',
			opening:
				'Tinha anotado o dia {promised_date} como data de pagamento da fatura {invoice}. {payment_thanks} Ainda consta um saldo em aberto de {amount}. {last_reminder}',
			request:
				'Poderia verificar e pagar {promised_amount} {pay_by}? Caso já o tenha feito ou precise de uma nova data, por favor, avise-me.',
			short:
				'tinha anotado o dia {promised_date} como data de pagamento da fatura {invoice}. {payment_thanks} {last_reminder} Poderia pagar {promised_amount} {pay_by}?',
		},
		missed_instalment: {
			subject: 'Plano de pagamento da fatura {invoice}',
			opening:
				'Escrevo a respeito do plano de pagamento combinado para a fatura {invoice}. {payment_thanks} A prestação de {promised_date} continua em aberto e o total em atraso é de {promised_amount}. {last_reminder}',
			request:
				'Poderia pagar {promised_amount} {pay_by} para pôr o plano em dia? Se o plano já não for viável, por favor, avise-me.',
			short:
				'o plano de pagamento da fatura {invoice} tem {promised_amount} em atraso. {last_reminder} Poderia pagar esse montante {pay_by}? {payment_thanks}',
		},
	},
	combined: {
		subject: 'Lembrete: {count} faturas em aberto',
		finalSubject: 'Último lembrete: {count} faturas em aberto',
		headingForOne: 'Esta fatura também está em aberto:',
		headingForSeveral: 'Estas faturas também estão em aberto:',
		line: '• {invoice}: {amount}, vencida {on_date}',
		shortList: 'Também em aberto: {numbers}.',
		total: 'Total destas {count} faturas, incluindo a {number}: {total}',
		shortTotal: 'Total destas {count} faturas: {total}.',
	},
	labels: {
		client: 'Para',
		sender: 'De',
		invoice: 'Fatura',
		issueDate: 'Emissão',
		dueDate: 'Vencimento',
		date: 'Data',
		description: 'Descrição',
		amount: 'Valor',
		paid: 'Pago',
		credited: 'Deduzido',
		balanceDue: 'Saldo em aberto',
		discount: 'Desconto',
		credit: 'Nota de crédito',
	},
	statement: {
		title: 'Extrato de conta',
		overdueAmount: '{amount} em atraso',
		paymentInstructions: 'Dados para pagamento',
		openInvoices: 'Faturas em aberto',
		payments: 'Pagamentos recebidos',
		credits: 'Descontos e notas de crédito',
		overdue: 'Atraso',
		balance: 'Saldo',
		total: 'Total',
		footnote:
			'Constam os pagamentos recebidos desde {date} e os anteriores relativos a faturas em aberto.',
	},
	history: {
		title: 'Histórico da fatura',
		issued: 'Emissão da fatura',
		due: 'Vencimento da fatura',
		reminders: {
			pre_due: 'Aviso de vencimento enviado',
			friendly: 'Lembrete cordial enviado',
			firm: 'Lembrete enviado',
			final: 'Último lembrete enviado',
			promise_follow_up: 'Lembrete do pagamento prometido enviado',
		},
		channels: { email: 'por e-mail', text: 'por SMS', whatsapp: 'por WhatsApp' },
		call: 'Conversa por telefone',
		unansweredCall: 'Chamada não atendida',
		promise: 'Pagamento prometido {by_date}',
		promiseWithAmount: 'Pagamento de {amount} prometido {by_date}',
		plan: 'Plano de pagamento combinado: {amount} {interval}, primeira prestação {by_date}',
		planIntervals: { weekly: 'por semana', biweekly: 'a cada 2 semanas', monthly: 'por mês' },
		promiseBroken: 'Pagamento prometido não recebido na totalidade',
		promiseCleared: 'A data prometida já não se aplica',
		payment: 'Pagamento recebido',
	},
};
