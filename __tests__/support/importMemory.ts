import type { ImportMemory, IsoDate } from '@/types/records';
import type { ImportAnswers } from '@/types/records/importAnswers';

const ANSWERS: ImportAnswers = {
	columns: { client: 0, number: 1, amount: 2, dueDate: 3 },
	addedColumns: [],
	paidKeywords: [],
	isBlankBalanceZero: false,
	rejectedKeys: [],
	currenciesBySymbol: {},
	paymentTermDays: 30,
	shouldIncludeDrafts: false,
	shouldSumRows: false,
};

/** What the settings remember after one import on `importDate`. */
export function buildImportMemory(importDate: IsoDate): ImportMemory {
	return {
		layouts: [{ key: '0a1b2c3d', sourceId: 1, importDate, answers: ANSWERS }],
		excludedKeys: [],
	};
}
