import type { ReactNode } from 'react';

import { DisclosureRow } from '@/components/Import/DisclosureRow';
import type { ImportDraft } from '@/components/Import/importDraft';
import { describeUnusedColumns } from '@/components/Import/importTexts';

interface ColumnsRowProps {
	draft: ImportDraft;
	unusedColumnNames: readonly string[];
	onPress: () => void;
}

function describeColumnUsage({ table, options, areOptionsRemembered }: ImportDraft): string {
	if (areOptionsRemembered) return 'As last time';

	const mappedCount = Object.values(options.columns).filter(Number.isInteger).length;
	return `${mappedCount + options.addedColumns.length} of ${table.columnNames.length} in use`;
}

export function ColumnsRow({ draft, unusedColumnNames, onPress }: ColumnsRowProps): ReactNode {
	return (
		<DisclosureRow
			title='Columns'
			subtitle={describeUnusedColumns(unusedColumnNames)}
			valueText={describeColumnUsage(draft)}
			onPress={onPress}
		/>
	);
}
