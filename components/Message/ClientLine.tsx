import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { describeDueStatus, SHORT_STAGE_LABELS } from '@/components/Invoice/invoiceAppearance';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { SpreadRow } from '@/components/ui/SpreadRow';
import { findLastContact } from '@/domain/followUp/lastContact';
import { describeStep, getRecordedStep } from '@/domain/followUp/sequence';
import { CHANNEL_NAMES } from '@/domain/history/eventDescriptions';
import { type ContactEvent, getEventDate } from '@/domain/history/events';
import { getInvoiceBalance } from '@/domain/invoices/balance';
import type { InvoiceRecords } from '@/domain/records/recordIndex';
import { useQueryContext, useRecords } from '@/hooks/useAppState';
import { useLayout } from '@/hooks/useLayout';
import type { Client, ReminderStep } from '@/types/records';
import type { Formatter } from '@/utils/formatter';
import { joinDetails } from '@/utils/text';

interface ClientLineProps {
	invoiceRecords: InvoiceRecords;
	client: Client;
	/** The step that the message would record. */
	step?: ReminderStep;
}

function describeContactKind(contact: ContactEvent): string {
	if (contact.kind === 'call_logged') {
		return contact.outcome === 'no_answer' ? 'unanswered call' : 'call';
	}

	const noun = contact.channel ? CHANNEL_NAMES[contact.channel] : 'message';
	return `${SHORT_STAGE_LABELS[contact.stage].toLowerCase()} ${noun}`;
}

function describeLastContact(contact: ContactEvent, formatter: Formatter): string {
	const dateText = formatter.formatShortDate(getEventDate(contact));
	return `Last contact: ${describeContactKind(contact)}, ${dateText}`;
}

export const ClientLine = memo(function ClientLine({
	invoiceRecords,
	client,
	step,
}: ClientLineProps): ReactNode {
	const context = useQueryContext();
	const { today, formatter } = context;
	const { isCompact, isTextLarge } = useLayout();
	const { invoice } = invoiceRecords;
	const balance = getInvoiceBalance(invoiceRecords, today);
	const lastContact = findLastContact(useRecords(), client.id, today);
	const details = joinDetails(
		step && step > getRecordedStep(invoiceRecords, today) ? describeStep(step) : undefined,
		lastContact
			? describeLastContact(lastContact, formatter)
			: describeDueStatus(balance, context).label,
	);

	return (
		<View className='flex-row items-center gap-3'>
			{!isCompact && <Avatar name={client.name} />}
			<View className='flex-1'>
				<SpreadRow>
					<AppText
						variant='label'
						numberOfLines={1}
						className={isTextLarge ? 'w-full' : 'grow basis-28'}>
						{client.name}
					</AppText>
					<AppText variant='amount'>
						{formatter.formatMoney(balance.outstandingMinor, invoice.currency)}
					</AppText>
				</SpreadRow>
				<AppText variant='footnote' color='textMuted'>
					{details}
				</AppText>
			</View>
		</View>
	);
});
