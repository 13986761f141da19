import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { clsx } from 'clsx';

import { describeDueStatus, getToneTextColor } from '@/components/Invoice/invoiceAppearance';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { SpreadRow } from '@/components/ui/SpreadRow';
import { Touchable } from '@/components/ui/Touchable';
import type { InvoiceBalance } from '@/domain/invoices/balance';
import { openInvoice } from '@/hooks/navigation';
import { useQueryContext } from '@/hooks/useAppState';
import { useLayout } from '@/hooks/useLayout';

interface InvoiceRowProps {
	balance: InvoiceBalance;
	/** Omit it in a list of one client's invoices: the row then starts with the due date. */
	clientName?: string;
	/** Adds an avatar, colors the days overdue and gives `children` a line of their own. */
	isProminent?: boolean;
	/** A `Badge`. It ends the second line, or takes a third when it does not fit. */
	badge?: ReactNode;
	/** A `RowChip`, positioned like `badge`. */
	children?: ReactNode;
}

/**
 * Opens Invoice Detail. A paid invoice shows its total, any other its balance.
 * The button lies behind the content, because a screen reader cannot reach a chip inside a button.
 */
export function InvoiceRow({
	balance,
	clientName,
	isProminent = false,
	badge,
	children,
}: InvoiceRowProps): ReactNode {
	const context = useQueryContext();
	const { isCompact, isTextLarge } = useLayout();
	const { formatMoney, formatShortDate } = context.formatter;
	const { invoice, outstandingMinor } = balance;
	const title = clientName ?? `Due ${formatShortDate(invoice.dueDate)}`;
	const amount = formatMoney(outstandingMinor || invoice.amountMinor, invoice.currency);
	const dueStatus = describeDueStatus(balance, context);
	const hasAvatar = isProminent && !isCompact;
	// A chip or a badge on the same line already carries the row's tone.
	const isStatusColored = isProminent || !(children || badge);

	return (
		<View
			className={clsx(
				'min-h-16 flex-row flex-wrap content-center items-center justify-between gap-x-1.5 py-[7px]',
				hasAvatar && 'pl-[52px]',
			)}>
			<Touchable
				role='button'
				aria-label={`${title}, ${amount}, ${invoice.number}, ${dueStatus.label}`}
				onPress={() => openInvoice(invoice.id)}
				className='absolute -left-3 -right-3 bottom-0.5 top-0.5 rounded-button active:bg-surfaceMuted'
			/>
			{hasAvatar && (
				<View className='absolute left-0 top-2.5' style={styles.untouchable}>
					<Avatar name={title} />
				</View>
			)}
			<SpreadRow aria-hidden className='w-full pt-0.5' style={styles.untouchable}>
				<AppText
					variant='label'
					numberOfLines={1}
					className={isTextLarge ? 'w-full' : 'grow basis-24'}>
					{title}
				</AppText>
				<AppText variant='amount' color={invoice.status === 'active' ? 'text' : 'textMuted'}>
					{amount}
				</AppText>
			</SpreadRow>
			<View
				aria-hidden
				className={clsx(
					'max-w-full gap-x-1',
					!isTextLarge && 'flex-row items-center justify-between',
					isProminent ? '-my-px w-full' : 'py-[3px]',
				)}
				style={styles.untouchable}>
				<AppText
					variant='mono'
					color='textMuted'
					numberOfLines={1}
					ellipsizeMode='middle'
					className='shrink tracking-[-0.5px]'>
					{invoice.number}
				</AppText>
				<AppText
					variant='footnote'
					color={isStatusColored ? getToneTextColor(dueStatus.tone) : 'textMuted'}
					className='shrink-0'>
					{isProminent || isTextLarge ? dueStatus.label : `· ${dueStatus.label}`}
				</AppText>
			</View>
			{!!badge && (
				<View className='max-w-full' style={styles.untouchable}>
					{badge}
				</View>
			)}
			{children}
		</View>
	);
}

const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });
