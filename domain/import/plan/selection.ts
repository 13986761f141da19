import type { QueryContext } from '@/domain/context';
import type { ImportPlan } from '@/domain/import/plan/plan';
import type { ChangeItem, NewItem, UpdateItem } from '@/domain/import/plan/planItems';
import { FREE_ACTIVE_INVOICE_LIMIT } from '@/domain/invoices/limits';
import { getActiveInvoices } from '@/domain/records/recordIndex';
import { compareDates } from '@/utils/calendar';

/** Whether the user selected or deselected an item, by its key. The latest choice comes last. */
export type ItemChoices = ReadonlyMap<string, boolean>;

export interface ImportSelection {
	items: ReadonlySet<ChangeItem>;
	/** How many invoices the import can make active; `Infinity` on Pro. */
	capacity: number;
	/** How many more the file would make active. */
	excessCount: number;
}

export function isActivatingItem(item: ChangeItem): item is NewItem | UpdateItem {
	return item.kind !== 'client' && item.previousOutstandingMinor === 0 && item.outstandingMinor > 0;
}

function isClosingItem(item: ChangeItem): boolean {
	return item.kind !== 'client' && item.previousOutstandingMinor > 0 && item.outstandingMinor === 0;
}

export function setItemChoices(
	choices: ItemChoices,
	items: readonly ChangeItem[],
	isSelected: boolean,
): ItemChoices {
	const nextChoices = new Map(choices);
	for (const { key } of items) {
		nextChoices.delete(key);
		nextChoices.set(key, isSelected);
	}
	return nextChoices;
}

/** Returns the user's selections, the latest first, and then the most overdue suggested items. */
function rankActivatingItems(
	items: readonly (NewItem | UpdateItem)[],
	choices: ItemChoices,
	capacity: number,
): ChangeItem[] {
	const itemsByKey = new Map(items.map((item) => [item.key, item]));
	const chosenItems = [...choices].flatMap(([key, isSelected]) =>
		isSelected ? (itemsByKey.get(key) ?? []) : [],
	);
	const suggestedItems = items
		.filter(({ isSuggested }) => isSuggested)
		.sort((first, second) => compareDates(first.dueDate, second.dueDate))
		.slice(0, capacity);
	return [...chosenItems.reverse(), ...suggestedItems.filter(({ key }) => !choices.has(key))];
}

/** Returns the items to import: the suggested ones as the user changed them, within the Free limit. */
export function selectItems(
	{ changeItems, records }: ImportPlan,
	choices: ItemChoices,
	{ isPro }: QueryContext,
): ImportSelection {
	const requestedItems = changeItems.filter((item) => choices.get(item.key) ?? item.isSuggested);
	if (isPro) return { items: new Set(requestedItems), capacity: Infinity, excessCount: 0 };

	const activeCount =
		getActiveInvoices(records.invoices).length - requestedItems.filter(isClosingItem).length;
	const capacity = Math.max(0, FREE_ACTIVE_INVOICE_LIMIT - activeCount);
	const activatingItems = changeItems.filter(isActivatingItem);
	const allowedItems = rankActivatingItems(activatingItems, choices, capacity).slice(0, capacity);
	const items = requestedItems.filter(
		(item) => !isActivatingItem(item) || allowedItems.includes(item),
	);
	const suggestedCount = activatingItems.filter(({ isSuggested }) => isSuggested).length;
	return { items: new Set(items), capacity, excessCount: Math.max(0, suggestedCount - capacity) };
}
