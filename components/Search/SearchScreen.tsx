import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { STATUS_LABELS } from '@/components/Invoice/invoiceAppearance';
import { InvoiceRows } from '@/components/Invoice/InvoiceRows';
import { AppText } from '@/components/ui/AppText';
import type { Choice } from '@/components/ui/ChoiceChips';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import { searchInvoices, type StatusFilter } from '@/domain/invoices/search';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatter, useRecords } from '@/hooks/useAppState';

const FILTER_CHOICES: Choice<StatusFilter>[] = [
	{ value: 'all', label: 'All' },
	{ value: 'active', label: STATUS_LABELS.active },
	{ value: 'paid', label: STATUS_LABELS.paid },
	{ value: 'archived', label: STATUS_LABELS.archived },
];

export function SearchScreen(): ReactNode {
	const { formatCount } = useFormatter();
	const [query, setQuery] = useState('');
	const [statusFilter, setStatusFilter] = useState<StatusFilter>('all');
	const invoices = searchInvoices(useRecords(), query, statusFilter);
	const resultCountText = formatCount(invoices.length, 'invoice');
	useAnnouncement(resultCountText);

	return (
		<Screen header={<ScreenHeader title='Search' />}>
			<View className='w-full max-w-column gap-3 self-center px-4 pb-2 pt-1'>
				<TextField
					label='Search invoices'
					isLabelHidden
					placeholder='Client, number or note'
					autoFocus
					autoCapitalize='none'
					autoCorrect={false}
					returnKeyType='search'
					value={query}
					onChangeText={setQuery}
					leading={<Icon name='magnify' color='textMuted' />}
					trailing={
						query !== '' && (
							<View className='-mr-2.5'>
								<IconButton icon='close' label='Clear' onPress={() => setQuery('')} />
							</View>
						)
					}
				/>
				<SegmentedControl
					label='Status'
					choices={FILTER_CHOICES}
					value={statusFilter}
					onChange={setStatusFilter}
				/>
			</View>
			<InvoiceRows
				invoices={invoices}
				scrollResetKey={`${statusFilter}:${query}`}
				header={
					invoices.length > 0 ? (
						<AppText variant='caption' color='textMuted' className='mb-2'>
							{resultCountText}
						</AppText>
					) : undefined
				}
				emptyState={
					<EmptyState
						icon='magnify'
						title='No matches'
						message='Try fewer words, or another status.'
					/>
				}
			/>
		</Screen>
	);
}
