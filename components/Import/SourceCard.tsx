import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { ColumnFields } from '@/components/Import/ColumnFields';
import type { ImportSource } from '@/components/Import/importSource';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { TextButton } from '@/components/ui/TextButton';
import type { ImportTable } from '@/domain/import/columns/table';
import { type ColumnMapping, findMissingFields } from '@/domain/import/vocabulary/fields';
import { useFormatter } from '@/hooks/useAppState';
import { joinDetails, truncateText } from '@/utils/text';

interface SourceCardProps {
	source: ImportSource;
	columns: ColumnMapping;
	skippedCount: number;
	onChangeColumns: (columns: ColumnMapping) => void;
	onChangeSource: () => void;
}

const MAX_NAME_LENGTH = 40;

function findMappingWarning(table: ImportTable, columns: ColumnMapping): string | undefined {
	if (findMissingFields(columns).length > 0) return 'Choose the ones that are missing';
	return table.isMappingInferred ? 'Guessed from the values, so check them' : undefined;
}

export function SourceCard({
	source: { name, table },
	columns,
	skippedCount,
	onChangeColumns,
	onChangeSource,
}: SourceCardProps): ReactNode {
	const { formatCount, formatNumber } = useFormatter();
	const warning = findMappingWarning(table, columns);
	const [isExpanded, setIsExpanded] = useState(warning !== undefined);
	const usedColumnCount = Object.values(columns).filter(Number.isInteger).length;
	const skippedText = skippedCount > 0 ? `${formatNumber(skippedCount)} left out` : undefined;

	return (
		<RowGroup>
			<ListRow
				icon='file-delimited-outline'
				title={truncateText(name, MAX_NAME_LENGTH)}
				subtitle={joinDetails(formatCount(table.rows.length, 'row'), skippedText)}
				trailing={<TextButton label='Change' onPress={onChangeSource} />}
			/>
			<View>
				<ListRow
					icon={warning ? 'alert-outline' : 'view-column-outline'}
					tone={warning ? 'warning' : 'neutral'}
					title='Columns'
					subtitle={warning ?? `${usedColumnCount} of ${table.columnNames.length} in use`}
					trailing={
						<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={22} color='textMuted' />
					}
					onPress={() => setIsExpanded(!isExpanded)}
				/>
				{isExpanded && <ColumnFields table={table} columns={columns} onChange={onChangeColumns} />}
			</View>
		</RowGroup>
	);
}
