import type { ImportMemory, IsoDate } from '@/types/records';

/** What the settings remember after one import on `importDate`. */
export function buildImportMemory(importDate: IsoDate): ImportMemory {
	return {
		layouts: [{ key: '0a1b2c3d', sourceId: 'source-1', importDate, answers: {} }],
		excludedKeys: [],
	};
}
