import type { ImportAnswers } from '@/types/records/importAnswers';

export interface MoneyChoice {
	amountMinor: number;
	/** The formatted amount, or `Nothing`. */
	label: string;
	/** What the answer says about the file, in the user's words. */
	detail: string;
	/** To merge into the options. The next read can ask a further question. */
	answers: Partial<ImportAnswers>;
}

/** A question about one row, whose answer determines how every row is read. */
export interface MoneyQuestion {
	subject: 'amount' | 'outstanding';
	clientName: string;
	number: string;
	message: string;
	choices: MoneyChoice[];
}
