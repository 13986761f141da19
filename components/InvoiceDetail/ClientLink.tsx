import type { ReactNode } from 'react';
import { View } from 'react-native';

import { STATUS_LABELS } from '@/components/Invoice/invoiceAppearance';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { getClient } from '@/domain/records/recordIndex';
import { openClient } from '@/hooks/navigation';
import { useFormatter, useRecords } from '@/hooks/useAppState';
import { useLayout } from '@/hooks/useLayout';
import type { Invoice } from '@/types/records';
import { joinDetails, preventLineBreaks } from '@/utils/text';

interface ClientLinkProps {
	invoice: Invoice;
}

/** The invoice's client, status and dates. It opens Client Detail. */
export function ClientLink({ invoice }: ClientLinkProps): ReactNode {
	const { formatShortDate } = useFormatter();
	const { isCompact } = useLayout();
	const client = getClient(useRecords(), invoice.clientId);
	return (
		<Touchable
			role='button'
			accessibilityHint='Opens the client'
			onPress={() => openClient(client.id)}
			className='min-h-11 flex-row items-center gap-3 active:opacity-60'>
			{!isCompact && <Avatar name={client.name} />}
			<View className='flex-1'>
				<AppText variant='subheading' numberOfLines={3}>
					{client.name}
				</AppText>
				<AppText variant='footnote' color='textMuted'>
					{joinDetails(
						STATUS_LABELS[invoice.status],
						`Issued ${preventLineBreaks(formatShortDate(invoice.issueDate))}`,
						preventLineBreaks(`Due ${formatShortDate(invoice.dueDate)}`),
					)}
				</AppText>
			</View>
			<Icon name='chevron-right' color='textMuted' />
		</Touchable>
	);
}
