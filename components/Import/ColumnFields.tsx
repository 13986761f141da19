import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';

import { SelectField } from '@/components/ui/SelectField';
import { TextButton } from '@/components/ui/TextButton';
import type { ImportTable } from '@/domain/import/columns/table';
import {
	assignColumn,
	type ColumnMapping,
	FIELD_LABELS,
	findMissingFields,
	IMPORT_FIELDS,
	type ImportField,
} from '@/domain/import/vocabulary/fields';
import { useLayout } from '@/hooks/useLayout';
import { joinDetails, truncateText } from '@/utils/text';

interface ColumnFieldsProps {
	table: ImportTable;
	columns: ColumnMapping;
	onChange: (columns: ColumnMapping) => void;
}

const MAIN_FIELDS: ImportField[] = ['client', 'number', 'amount', 'issueDate', 'dueDate'];
const NO_COLUMN_OPTION = { value: 'none', label: 'None' };
const MAX_EXAMPLE_LENGTH = 20;

function describeColumns({ columnNames, rows }: ImportTable): { name: string; example: string }[] {
	return columnNames.map((columnName, index) => {
		const example = rows.find(({ cells }) => cells[index])?.cells[index] ?? '';
		return {
			name: columnName || `Column ${index + 1}`,
			example: truncateText(example, MAX_EXAMPLE_LENGTH),
		};
	});
}

function describeMissingField(field: ImportField): string {
	return field === 'issueDate' || field === 'dueDate' ? 'Choose either date' : 'Choose a column';
}

export function ColumnFields({ table, columns, onChange }: ColumnFieldsProps): ReactNode {
	const { isCompact } = useLayout();
	const [areAllFieldsShown, setAreAllFieldsShown] = useState(false);
	const descriptions = useMemo(() => describeColumns(table), [table]);
	const missingFields = findMissingFields(columns);
	const visibleFields = IMPORT_FIELDS.filter(
		(field) =>
			areAllFieldsShown ||
			MAIN_FIELDS.includes(field) ||
			(columns[field] ?? table.suggestedColumns[field]) !== undefined,
	);
	const columnOptions = descriptions.map(({ name, example }, index) => ({
		value: String(index),
		label: joinDetails(name, example),
	}));

	function handleChange(field: ImportField, value: string): void {
		const columnIndex = value === NO_COLUMN_OPTION.value ? undefined : Number(value);
		onChange(assignColumn(columns, field, columnIndex));
	}

	function renderField(field: ImportField): ReactNode {
		const columnIndex = columns[field];
		const description = columnIndex === undefined ? undefined : descriptions[columnIndex];
		return (
			<SelectField
				key={field}
				label={FIELD_LABELS[field]}
				options={[NO_COLUMN_OPTION, ...columnOptions]}
				value={String(columnIndex ?? NO_COLUMN_OPTION.value)}
				valueText={description?.name}
				hint={description?.example}
				error={missingFields.includes(field) ? describeMissingField(field) : undefined}
				onChange={(value) => handleChange(field, value)}
				className={isCompact || field === 'client' ? 'w-full' : 'w-[48.5%]'}
			/>
		);
	}

	return (
		<View className='pb-1'>
			<View className='flex-row flex-wrap justify-between gap-y-3 pb-3'>
				{visibleFields.map(renderField)}
			</View>
			{visibleFields.length < IMPORT_FIELDS.length && (
				<TextButton
					label='More fields'
					icon='plus'
					className='-mt-2 self-start'
					onPress={() => setAreAllFieldsShown(true)}
				/>
			)}
		</View>
	);
}
