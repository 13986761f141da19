import type { ReactNode } from 'react';

import { isChangeItem, type PreviewGroup } from '@/components/Import/previewEntries';
import { Badge } from '@/components/ui/Badge';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TextButton } from '@/components/ui/TextButton';
import type { ChangeItem } from '@/domain/import/plan/planItems';
import { useFormatter } from '@/hooks/useAppState';

interface PreviewSectionHeaderProps {
	group: PreviewGroup;
	selectedItems: ReadonlySet<ChangeItem>;
	onSelect: (items: readonly ChangeItem[], isSelected: boolean) => void;
}

/** Fewer items are as quickly selected one by one. */
const MIN_BULK_ITEM_COUNT = 5;

export function PreviewSectionHeader({
	group,
	selectedItems,
	onSelect,
}: PreviewSectionHeaderProps): ReactNode {
	const { formatNumber } = useFormatter();
	const changeItems = group.items.filter(isChangeItem);
	const hasSelectedItem = changeItems.some((item) => selectedItems.has(item));
	return (
		<SectionHeader
			title={group.title}
			badge={<Badge label={formatNumber(group.items.length)} tone='primary' />}
			action={
				changeItems.length >= MIN_BULK_ITEM_COUNT && (
					<TextButton
						label={hasSelectedItem ? 'Deselect all' : 'Select all'}
						onPress={() => onSelect(changeItems, !hasSelectedItem)}
					/>
				)
			}
		/>
	);
}
