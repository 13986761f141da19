import type { WriteOffInput } from '@/domain/payments/writeOffs';
import type { CallEvent, MessageStage, PlanInterval } from '@/types/records';

/** Every `day` field is an offset from today: -3 is three days ago. */
export type SampleActivity = { day: number } & (
	| { kind: 'reminder'; stage: MessageStage }
	| { kind: 'payment'; amountMinor?: number; note: string }
	| {
			kind: 'promise';
			promisedDay: number;
			amountMinor?: number;
			interval?: PlanInterval;
			note?: string;
	  }
	| { kind: 'call'; outcome: CallEvent['outcome']; note?: string }
	| { kind: 'writeOff'; reason: WriteOffInput['reason']; note: string }
	| { kind: 'dispute'; resumeDay: number; note: string }
	| { kind: 'note'; text: string }
	| { kind: 'archive' }
);

export interface SampleInvoice {
	/** The invoice's id is its number in lower case. */
	number: string;
	reference?: string;
	clientId: string;
	dueDay: number;
	amountMinor: number;
	currency?: string;
	notes?: string;
	/** Oldest first. A payment without `amountMinor` is for the invoice's total. */
	activities?: SampleActivity[];
}

const ACTIVE_INVOICES: SampleInvoice[] = [
	{
		number: 'INV-0139',
		clientId: 'harbor',
		dueDay: -34,
		amountMinor: 180_000,
		notes: 'Packaging for the seasonal blends',
		activities: [
			{ day: -33, kind: 'reminder', stage: 'friendly' },
			{ day: -24, kind: 'reminder', stage: 'firm' },
			{ day: -16, kind: 'promise', promisedDay: -2, note: 'By phone' },
		],
	},
	{
		number: 'INV-0142',
		reference: 'PO 7731',
		clientId: 'northfield',
		dueDay: -20,
		amountMinor: 320_000,
		activities: [
			{ day: -19, kind: 'reminder', stage: 'friendly' },
			{ day: -11, kind: 'reminder', stage: 'firm' },
			{ day: -9, kind: 'payment', amountMinor: 90_000, note: 'Bank transfer' },
		],
	},
	{ number: 'INV-0147', clientId: 'lumen', dueDay: -3, amountMinor: 125_000, currency: 'EUR' },
	{
		number: 'INV-0144',
		clientId: 'pine',
		dueDay: -11,
		amountMinor: 64_000,
		activities: [
			{ day: -10, kind: 'reminder', stage: 'friendly' },
			{ day: -3, kind: 'promise', promisedDay: 4, note: 'In the next payment run' },
		],
	},
	{
		number: 'INV-0127',
		reference: 'Website',
		clientId: 'little-oak',
		dueDay: -44,
		amountMinor: 180_000,
		activities: [
			{ day: -43, kind: 'reminder', stage: 'friendly' },
			{ day: -35, kind: 'call', outcome: 'promised', note: 'Waiting for the term fees' },
			{ day: -35, kind: 'promise', promisedDay: -24, amountMinor: 60_000, interval: 'monthly' },
			{ day: -25, kind: 'payment', amountMinor: 60_000, note: 'Bank transfer' },
		],
	},
	{
		number: 'INV-0140',
		clientId: 'brightwater',
		dueDay: -26,
		amountMinor: 48_000,
		activities: [
			{ day: -25, kind: 'reminder', stage: 'friendly' },
			{ day: -17, kind: 'reminder', stage: 'firm' },
			{ day: -4, kind: 'reminder', stage: 'firm' },
		],
	},
	{
		number: 'INV-0143',
		clientId: 'brightwater',
		dueDay: -13,
		amountMinor: 36_000,
		activities: [
			{ day: -12, kind: 'reminder', stage: 'friendly' },
			{ day: -4, kind: 'reminder', stage: 'firm' },
		],
	},
	{
		number: 'INV-0146',
		clientId: 'brightwater',
		dueDay: -6,
		amountMinor: 52_000,
		activities: [{ day: -4, kind: 'reminder', stage: 'friendly' }],
	},
	{ number: 'INV-0148', clientId: 'brightwater', dueDay: -2, amountMinor: 44_000 },
	{
		number: 'INV-0145',
		clientId: 'juniper',
		dueDay: -9,
		amountMinor: 75_000,
		activities: [
			{ day: -8, kind: 'reminder', stage: 'friendly' },
			{ day: -5, kind: 'dispute', resumeDay: 9, note: 'Questions the second revision round' },
		],
	},
	{
		number: 'INV-0149',
		reference: 'Library signage',
		clientId: 'oakline',
		dueDay: 2,
		amountMinor: 290_000,
	},
	{
		number: 'INV-0150',
		reference: 'PO 7802',
		clientId: 'northfield',
		dueDay: 18,
		amountMinor: 150_000,
	},
];

const PAID_INVOICES = [
	{ number: 'INV-0128', clientId: 'oakline', dueDay: -172, paidDay: -175, amountMinor: 210_000 },
	{ number: 'INV-0129', clientId: 'northfield', dueDay: -158, paidDay: -150, amountMinor: 280_000 },
	{ number: 'INV-0130', clientId: 'harbor', dueDay: -141, paidDay: -122, amountMinor: 135_000 },
	{ number: 'INV-0132', clientId: 'oakline', dueDay: -118, paidDay: -119, amountMinor: 240_000 },
	{ number: 'INV-0133', clientId: 'brightwater', dueDay: -108, paidDay: -92, amountMinor: 56_000 },
	{ number: 'INV-0134', clientId: 'northfield', dueDay: -95, paidDay: -89, amountMinor: 190_000 },
	{ number: 'INV-0136', clientId: 'oakline', dueDay: -58, paidDay: -60, amountMinor: 310_000 },
	{ number: 'INV-0137', clientId: 'northfield', dueDay: -44, paidDay: -32, amountMinor: 165_000 },
	{ number: 'INV-0138', clientId: 'pine', dueDay: -36, paidDay: -30, amountMinor: 82_000 },
	{ number: 'INV-0141', clientId: 'juniper', dueDay: -22, paidDay: -1, amountMinor: 118_000 },
].map(({ paidDay, ...invoice }): SampleInvoice => ({
	...invoice,
	activities: [{ day: paidDay, kind: 'payment', note: 'Bank transfer' }],
}));

const KEPT_PROMISE_INVOICE: SampleInvoice = {
	number: 'INV-0135',
	clientId: 'lumen',
	dueDay: -72,
	amountMinor: 98_000,
	currency: 'EUR',
	activities: [
		{ day: -71, kind: 'reminder', stage: 'friendly' },
		{ day: -68, kind: 'promise', promisedDay: -61 },
		{ day: -62, kind: 'payment', amountMinor: 96_500, note: 'Wire transfer' },
		{ day: -62, kind: 'writeOff', reason: 'discount', note: 'Bank fee' },
	],
};

const ARCHIVED_INVOICE: SampleInvoice = {
	number: 'INV-0131',
	clientId: 'juniper',
	dueDay: -130,
	amountMinor: 22_000,
	activities: [
		{ day: -129, kind: 'reminder', stage: 'friendly' },
		{ day: -120, kind: 'note', text: 'Event canceled. Agreed to waive the fee.' },
		{ day: -120, kind: 'archive' },
	],
};

const BAD_DEBT_INVOICE: SampleInvoice = {
	number: 'INV-0126',
	clientId: 'pine',
	dueDay: -176,
	amountMinor: 30_000,
	activities: [
		{ day: -175, kind: 'reminder', stage: 'friendly' },
		{ day: -168, kind: 'call', outcome: 'no_answer' },
		{ day: -110, kind: 'writeOff', reason: 'bad_debt', note: 'Ordered by the previous owner' },
	],
};

export const SAMPLE_INVOICES = [
	...ACTIVE_INVOICES,
	...PAID_INVOICES,
	KEPT_PROMISE_INVOICE,
	ARCHIVED_INVOICE,
	BAD_DEBT_INVOICE,
];
