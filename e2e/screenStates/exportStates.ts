import type { ScreenState } from '@/e2e/screenStates/screenState';

const route = '/settings/export';

export const EXPORT_STATES: ScreenState[] = [
	{ name: 'export', route, expectedText: 'Export CSV' },
	{ name: 'export-free', route, isMain: true, isPro: false, expectedText: 'Remove it with Pro' },
	{ name: 'export-empty', route, records: {}, expectedText: 'Nothing to export yet' },
];
