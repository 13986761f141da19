import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { RadioCard } from '@/components/ui/RadioCard';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { TextButton } from '@/components/ui/TextButton';
import { useServices } from '@/context/AppContext';
import {
	countExportRows,
	createExport,
	EXPORT_WATERMARK,
	type ExportScope,
} from '@/domain/export/exports';
import { openPaywall } from '@/hooks/navigation';
import { useQueryContext, useRecords } from '@/hooks/useAppState';
import { useOpenInvoiceForm } from '@/hooks/useOpenInvoiceForm';
import { useTask } from '@/hooks/useTask';

const SCOPE_CHOICES: { value: ExportScope; title: string; subtitle: string }[] = [
	{ value: 'active-invoices', title: 'Active invoices', subtitle: 'Everything in your queue' },
	{ value: 'all-invoices', title: 'All invoices', subtitle: 'Paid and archived too' },
	{ value: 'payments', title: 'Payments', subtitle: 'Dates and amounts' },
];

export function ExportScreen(): ReactNode {
	const records = useRecords();
	const context = useQueryContext();
	const { sharing } = useServices();
	const openInvoiceForm = useOpenInvoiceForm();
	const { isBusy, runTask } = useTask();
	const [scope, setScope] = useState<ExportScope>('active-invoices');
	const hasRows = countExportRows(records, scope) > 0;
	const header = <ScreenHeader title='Export' />;

	async function shareExport(): Promise<void> {
		await sharing.shareFile(createExport(records, scope, context));
	}

	if (records.invoices.length === 0) {
		return (
			<Screen header={header}>
				<ScrollContent>
					<EmptyState
						icon='file-delimited-outline'
						title='Nothing to export yet'
						message='Once you have invoices, you can save them as a CSV file or send them to your accountant.'>
						<Button label='Add invoice' icon='plus' onPress={openInvoiceForm} />
					</EmptyState>
				</ScrollContent>
			</Screen>
		);
	}

	return (
		<Screen
			header={header}
			footer={
				<Button
					label={hasRows ? 'Export CSV' : 'No rows to export'}
					icon='export-variant'
					isBusy={isBusy}
					isDisabled={!hasRows}
					onPress={() => runTask(shareExport, "Couldn't export, try again")}
				/>
			}>
			<ScrollContent>
				<AppText color='textMuted'>
					A CSV file opens in any spreadsheet. Choose what goes in it.
				</AppText>
				<View role='radiogroup' aria-label='What to export' className='gap-2.5'>
					{SCOPE_CHOICES.map(({ value, ...texts }) => (
						<RadioCard
							key={value}
							{...texts}
							valueText={context.formatter.formatCount(countExportRows(records, value), 'row')}
							isSelected={value === scope}
							onPress={() => setScope(value)}
						/>
					))}
				</View>
				{!context.isPro && (
					<Banner
						icon='lock-outline'
						message={`On Free, the last line reads “${EXPORT_WATERMARK}”.`}>
						<TextButton label='Remove it with Pro' onPress={() => openPaywall('export')} />
					</Banner>
				)}
				<AppText variant='footnote' color='textMuted'>
					An export leaves out history, templates and settings. To keep everything, make a backup.
				</AppText>
			</ScrollContent>
		</Screen>
	);
}
