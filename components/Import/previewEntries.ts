import { partition } from 'es-toolkit/array';

import type { ImportPlan } from '@/domain/import/plan/plan';
import type { ChangeItem, PlanItem } from '@/domain/import/plan/planItems';
import type { SkippedRow } from '@/domain/import/rows/skippedRows';

export type PreviewItem = PlanItem | { kind: 'skipped'; key: string; row: SkippedRow };

export interface PreviewGroup {
	title: string;
	items: readonly PreviewItem[];
}

interface PreviewGroups {
	sections: PreviewGroup[];
	/** Each is one line until the user unfolds it. */
	folds: PreviewGroup[];
}

export type CardRow =
	| { type: 'item'; key: string; item: PreviewItem }
	| { type: 'more' | 'fold'; key: string; group: PreviewGroup }
	| { type: 'last'; key: string };

export type PreviewEntry =
	| { type: 'header'; key: string; group: PreviewGroup }
	| { type: 'row'; key: string; row: CardRow; isFirst: boolean; isLast: boolean };

/** A longer section starts shortened, so that the sections below it are within reach. */
const MAX_INITIAL_ROW_COUNT = 25;

export function isChangeItem(item: PreviewItem): item is ChangeItem {
	return item.kind !== 'skipped' && item.kind !== 'unchanged';
}

export function buildPreviewGroups(plan: ImportPlan): PreviewGroups {
	const hasWarning = ({ warnings }: PlanItem): boolean => warnings.length > 0;
	const [flaggedChanges, changes] = partition(plan.changeItems, hasWarning);
	const [flaggedUnchanged, unchanged] = partition(plan.unchangedItems, hasWarning);
	const [invalid, skipped] = partition(
		plan.skippedRows.map((row, index) => ({
			kind: 'skipped' as const,
			key: `skipped ${index}`,
			row,
		})),
		({ row }) => row.reason === 'invalid',
	);
	const filterChanges = (...kinds: ChangeItem['kind'][]): ChangeItem[] =>
		changes.filter(({ kind }) => kinds.includes(kind));
	const hasItems = ({ items }: PreviewGroup): boolean => items.length > 0;

	const sections = [
		{ title: 'Needs a look', items: [...flaggedChanges, ...flaggedUnchanged, ...invalid] },
		{ title: 'Changed', items: filterChanges('changed', 'client') },
		{ title: 'New', items: filterChanges('new') },
		{ title: 'Not in this file', items: filterChanges('missing') },
	];
	const folds = [
		{ title: 'unchanged', items: unchanged },
		{ title: 'skipped', items: skipped },
	];
	return { sections: sections.filter(hasItems), folds: folds.filter(hasItems) };
}

function buildItemRows(items: readonly PreviewItem[]): CardRow[] {
	return items.map((item) => ({ type: 'item', key: item.key, item }));
}

function buildCardEntries(rows: readonly CardRow[]): PreviewEntry[] {
	return rows.map((row, index) => ({
		type: 'row',
		key: row.key,
		row,
		isFirst: index === 0,
		isLast: index === rows.length - 1,
	}));
}

function buildSectionRows(group: PreviewGroup, isExpanded: boolean): CardRow[] {
	if (isExpanded || group.items.length <= MAX_INITIAL_ROW_COUNT) return buildItemRows(group.items);
	return [
		...buildItemRows(group.items.slice(0, MAX_INITIAL_ROW_COUNT)),
		{ type: 'more', key: `more ${group.title}`, group },
	];
}

/** Flattens the groups for a virtualized list. The folds and the last row share one card. */
export function buildPreviewEntries(
	{ sections, folds }: PreviewGroups,
	expandedTitles: readonly string[],
): PreviewEntry[] {
	const sectionEntries = sections.flatMap((group): PreviewEntry[] => [
		{ type: 'header', key: group.title, group },
		...buildCardEntries(buildSectionRows(group, expandedTitles.includes(group.title))),
	]);
	const foldRows = folds.flatMap((group): CardRow[] => [
		{ type: 'fold', key: group.title, group },
		...buildItemRows(expandedTitles.includes(group.title) ? group.items : []),
	]);
	return [...sectionEntries, ...buildCardEntries([...foldRows, { type: 'last', key: 'last' }])];
}
