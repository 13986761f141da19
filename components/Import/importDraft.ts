import { unionBy } from 'es-toolkit/array';

import type { ImportTable } from '@/domain/import/columns/table';
import type { ChangeItem, ClientItem } from '@/domain/import/plan/planItems';
import { type ItemChoices, setItemChoices } from '@/domain/import/plan/selection';
import type { ImportOptions } from '@/domain/import/rows/options';

/** One table, with everything that the user has answered and selected for it. */
export interface ImportDraft {
	fileName?: string;
	table: ImportTable;
	options: ImportOptions;
	/** True while `options` are those of the last import with this layout. */
	areOptionsRemembered: boolean;
	choices: ItemChoices;
	/** Keeps its reference until it changes, because the file is then planned again. */
	rejectedIdentities?: readonly ClientItem[];
}

export function setItemsSelected(
	draft: ImportDraft,
	items: readonly ChangeItem[],
	isSelected: boolean,
): ImportDraft {
	const choices = setItemChoices(draft.choices, items, isSelected);
	const identityItems = items
		.filter((item) => item.kind === 'client')
		.filter(({ isIdentityAssumed }) => isIdentityAssumed);
	if (identityItems.length === 0) return { ...draft, choices };

	const chosenItems = unionBy(draft.rejectedIdentities ?? [], identityItems, ({ key }) => key);
	return {
		...draft,
		choices,
		rejectedIdentities: chosenItems.filter(({ key }) => !choices.get(key)),
	};
}

/** True while the columns are a guess from the values that the user has not confirmed. */
export function areColumnsGuessed({ table, options }: ImportDraft): boolean {
	return table.isMappingInferred && options.columns === table.suggestedColumns;
}
