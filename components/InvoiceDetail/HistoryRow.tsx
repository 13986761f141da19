import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Appearance } from '@/components/Invoice/invoiceAppearance';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { Touchable } from '@/components/ui/Touchable';
import { useLayout } from '@/hooks/useLayout';
import { joinDetails } from '@/utils/text';

interface HistoryRowProps extends Appearance {
	title: string;
	detail?: string;
	dateText: string;
	/** The last row has no line to a next one. */
	isLast?: boolean;
	/** An `IconButton`, on a row without `onEdit`. */
	action?: ReactNode;
	onEdit?: () => void;
}

const ROW_CLASS_NAME = 'min-h-11 flex-row items-start gap-2.5 py-2';

export const HistoryRow = memo(function HistoryRow({
	icon,
	tone,
	title,
	detail,
	dateText,
	isLast = false,
	action,
	onEdit,
}: HistoryRowProps): ReactNode {
	const { isCompact } = useLayout();
	const subtitle = isCompact ? joinDetails(dateText, detail) : detail;
	const content = (
		<>
			{!isLast && <View className='absolute -bottom-2 left-[13px] top-9 w-0.5 bg-surfaceMuted' />}
			<IconCircle icon={icon} tone={tone} />
			<View className='flex-1 pt-1'>
				<AppText variant='caption'>{title}</AppText>
				{!!subtitle && (
					<AppText variant='footnote' color='textMuted'>
						{subtitle}
					</AppText>
				)}
			</View>
			{!!action && <View className='-m-2'>{action}</View>}
			{onEdit && (
				<View className='p-1'>
					<Icon name='pencil-outline' color='primary' />
				</View>
			)}
			{!isCompact && (
				<AppText variant='footnote' color='textMuted' className='pt-[5px]'>
					{dateText}
				</AppText>
			)}
		</>
	);
	if (!onEdit) return <View className={ROW_CLASS_NAME}>{content}</View>;

	return (
		<Touchable role='button' onPress={onEdit} className={`${ROW_CLASS_NAME} active:opacity-60`}>
			{content}
		</Touchable>
	);
});
