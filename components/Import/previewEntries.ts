import type { ImportPlan } from '@/domain/import/plan/plan';
import type { ChangeItem, PlanItem } from '@/domain/import/plan/planItems';
import type { SkippedRow } from '@/domain/import/rows/skippedRows';
import { groupByKey } from '@/utils/collections';

export type PreviewItem = PlanItem | { kind: 'skipped'; key: string; row: SkippedRow };

export interface PreviewGroup {
	title: string;
	items: readonly PreviewItem[];
}

interface PreviewGroups {
	sections: PreviewGroup[];
	/** Each is one line until the user expands it. */
	disclosures: PreviewGroup[];
}

export type CardRow =
	| { type: 'item'; key: string; item: PreviewItem }
	| { type: 'more' | 'disclosure'; key: string; group: PreviewGroup }
	| { type: 'last'; key: string };

export type PreviewEntry =
	| { type: 'header'; key: string; group: PreviewGroup }
	| { type: 'row'; key: string; row: CardRow; isFirst: boolean; isLast: boolean };

const SECTION_TITLES = ['Needs a look', 'Changed', 'New', 'Not in this file'] as const;
/** Each follows a count, as in "3 unchanged". */
const DISCLOSURE_TITLES = ['different in Dueward', 'unchanged', 'skipped'] as const;

type GroupTitle = (typeof SECTION_TITLES | typeof DISCLOSURE_TITLES)[number];

/** A longer section starts collapsed, so that the sections below it need little scrolling. */
const MAX_INITIAL_ROW_COUNT = 25;

export function isChangeItem(item: PreviewItem): item is ChangeItem {
	return item.kind !== 'skipped' && item.kind !== 'unchanged';
}

export function isFlagged(item: PreviewItem): boolean {
	return item.kind === 'skipped' ? item.row.reason === 'invalid' : item.warnings.length > 0;
}

function getGroupTitle(item: PreviewItem): GroupTitle {
	if (isFlagged(item)) return 'Needs a look';

	switch (item.kind) {
		case 'changed':
		case 'client':
			return 'Changed';
		case 'new':
			return item.knownDifference ? 'different in Dueward' : 'New';
		case 'missing':
			return 'Not in this file';
		case 'unchanged':
			return item.knownDifference ? 'different in Dueward' : 'unchanged';
		case 'skipped':
			return 'skipped';
	}
}

export function buildPreviewGroups(plan: ImportPlan): PreviewGroups {
	const skippedItems = plan.skippedRows.map((row, index): PreviewItem => ({
		kind: 'skipped',
		key: `skipped ${index}`,
		row,
	}));
	const itemsByTitle = groupByKey(
		[...plan.changeItems, ...plan.unchangedItems, ...skippedItems],
		getGroupTitle,
	);

	function getGroups(titles: readonly GroupTitle[]): PreviewGroup[] {
		return titles.flatMap((title) => {
			const items = itemsByTitle.get(title);
			return items ? { title, items } : [];
		});
	}

	return { sections: getGroups(SECTION_TITLES), disclosures: getGroups(DISCLOSURE_TITLES) };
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

/** Flattens the groups for a virtualized list. The disclosures and the last row share one card. */
export function buildPreviewEntries(
	{ sections, disclosures }: PreviewGroups,
	expandedTitles: readonly string[],
): PreviewEntry[] {
	const sectionEntries = sections.flatMap((group): PreviewEntry[] => [
		{ type: 'header', key: group.title, group },
		...buildCardEntries(buildSectionRows(group, expandedTitles.includes(group.title))),
	]);
	const disclosureRows = disclosures.flatMap((group): CardRow[] => [
		{ type: 'disclosure', key: group.title, group },
		...buildItemRows(expandedTitles.includes(group.title) ? group.items : []),
	]);
	return [
		...sectionEntries,
		...buildCardEntries([...disclosureRows, { type: 'last', key: 'last' }]),
	];
}
