/** Groups into a Map: es-toolkit's `groupBy` fills an object, where the key `__proto__` is lost. */
export function groupByKey<Item, Key>(
	items: readonly Item[],
	getKey: (item: Item) => Key,
): Map<Key, Item[]> {
	const groups = new Map<Key, Item[]>();
	for (const item of items) {
		const key = getKey(item);
		const group = groups.get(key);
		if (group) group.push(item);
		else groups.set(key, [item]);
	}
	return groups;
}

export function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
	return new Map(items.map((item) => [item.id, item]));
}

/** Returns the item with the greatest date or timestamp; of equal ones, the last. */
export function findLatest<Item>(
	items: readonly Item[],
	getTimestamp: (item: Item) => string,
): Item | undefined {
	let latestItem: Item | undefined;
	for (const item of items) {
		if (latestItem === undefined || getTimestamp(item) >= getTimestamp(latestItem)) {
			latestItem = item;
		}
	}
	return latestItem;
}

/** Returns true when both arrays hold the same references in the same order. */
function hasSameItems<Item>(first: readonly Item[], second: readonly Item[]): boolean {
	return first.length === second.length && first.every((item, index) => item === second[index]);
}

/** Returns `items` with `replacement` in place of the item that has the same id. */
export function replaceItem<Item extends { id: string }>(
	items: readonly Item[],
	replacement: Item,
): Item[] {
	return items.map((item) => (item.id === replacement.id ? replacement : item));
}

/**
 * Replaces the items for which `isReplaced` is true with `replacements`: one with the same id takes
 * the old one's index, and the others are appended. Returns `items` itself when nothing changes.
 */
export function replaceItems<Item extends { id: string }>(
	items: Item[],
	isReplaced: (item: Item) => boolean,
	replacements: readonly Item[],
): Item[] {
	const remainingById = indexById(replacements);
	const nextItems: Item[] = [];
	for (const item of items) {
		if (!isReplaced(item)) {
			nextItems.push(item);
			continue;
		}
		const replacement = remainingById.get(item.id);
		if (replacement) nextItems.push(replacement);
		remainingById.delete(item.id);
	}
	for (const addedItem of remainingById.values()) nextItems.push(addedItem);
	return hasSameItems(items, nextItems) ? items : nextItems;
}
