import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';

import { clsx } from 'clsx';
import { xor } from 'es-toolkit/array';

import { DisclosureRow } from '@/components/Import/DisclosureRow';
import { describeItem, getItemMessages } from '@/components/Import/itemTexts';
import {
	buildPreviewEntries,
	buildPreviewGroups,
	type CardRow,
	isChangeItem,
	isFlagged,
	type PreviewEntry,
	type PreviewGroup,
	type PreviewItem,
} from '@/components/Import/previewEntries';
import { PreviewRow } from '@/components/Import/PreviewRow';
import { PreviewSectionHeader } from '@/components/Import/PreviewSectionHeader';
import { GroupedRow } from '@/components/ui/GroupedRow';
import { TextButton } from '@/components/ui/TextButton';
import { VirtualList } from '@/components/ui/VirtualList';
import type { ImportPlan } from '@/domain/import/plan/plan';
import type { ChangeItem } from '@/domain/import/plan/planItems';
import { useFormatter } from '@/hooks/useAppState';

interface PreviewListProps {
	plan: ImportPlan;
	selectedItems: ReadonlySet<ChangeItem>;
	header: ReactElement;
	lastRow: ReactElement;
	onSelect: (items: readonly ChangeItem[], isSelected: boolean) => void;
}

export function PreviewList({
	plan,
	selectedItems,
	header,
	lastRow,
	onSelect,
}: PreviewListProps): ReactNode {
	const formatter = useFormatter();
	const [expandedTitles, setExpandedTitles] = useState<string[]>([]);
	const groups = useMemo(() => buildPreviewGroups(plan), [plan]);
	const entries = useMemo(
		() => buildPreviewEntries(groups, expandedTitles),
		[groups, expandedTitles],
	);

	function toggleExpansion({ title }: PreviewGroup): void {
		setExpandedTitles(xor(expandedTitles, [title]));
	}

	function renderItem(item: PreviewItem): ReactElement {
		const isSelected = isChangeItem(item) && selectedItems.has(item);
		return (
			<PreviewRow
				texts={describeItem(item, isSelected, plan.records, formatter)}
				messages={getItemMessages(item)}
				isFlagged={isFlagged(item)}
				isSelected={isSelected}
				onToggle={isChangeItem(item) ? () => onSelect([item], !isSelected) : undefined}
			/>
		);
	}

	function renderCardRow(row: CardRow): ReactElement {
		if (row.type === 'item') return renderItem(row.item);
		if (row.type === 'last') return lastRow;

		const { group } = row;
		const count = formatter.formatNumber(group.items.length);
		if (row.type === 'more')
			return <TextButton label={`Show all ${count}`} onPress={() => toggleExpansion(group)} />;
		return (
			<DisclosureRow
				title={`${count} ${group.title}`}
				isExpanded={expandedTitles.includes(group.title)}
				onPress={() => toggleExpansion(group)}
			/>
		);
	}

	function renderEntry(entry: PreviewEntry): ReactElement {
		if (entry.type === 'header') {
			return (
				<PreviewSectionHeader
					group={entry.group}
					selectedItems={selectedItems}
					onSelect={onSelect}
				/>
			);
		}
		return (
			<View
				className={clsx(
					entry.isFirst && entry.row.type !== 'item' && 'mt-3',
					entry.isLast && 'mb-1',
				)}>
				<GroupedRow isFirst={entry.isFirst} isLast={entry.isLast}>
					{renderCardRow(entry.row)}
				</GroupedRow>
			</View>
		);
	}

	return (
		<VirtualList
			items={entries}
			getKey={({ key }) => key}
			getType={(entry) => (entry.type === 'row' ? entry.row.type : entry.type)}
			renderRow={renderEntry}
			header={header}
		/>
	);
}
