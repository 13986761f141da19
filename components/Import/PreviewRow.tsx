import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ItemTexts } from '@/components/Import/itemTexts';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { SpreadRow } from '@/components/ui/SpreadRow';
import { Touchable } from '@/components/ui/Touchable';
import { useLayout } from '@/hooks/useLayout';

interface PreviewRowProps {
	texts: ItemTexts;
	messages: readonly string[];
	isFlagged: boolean;
	isSelected: boolean;
	/** Makes the row a checkbox. */
	onToggle?: () => void;
}

export function PreviewRow({
	texts: { title, number, detail, badge },
	messages,
	isFlagged,
	isSelected,
	onToggle,
}: PreviewRowProps): ReactNode {
	const { isTextLarge } = useLayout();
	const label = [title, number, detail, badge.label, ...messages].filter(Boolean).join(', ');
	const content = (
		<View className='flex-1 gap-1'>
			<SpreadRow className='gap-y-1'>
				<View className={isTextLarge ? 'w-full' : 'grow basis-24'}>
					<AppText variant='label' numberOfLines={1}>
						{title}
					</AppText>
					<AppText variant='footnote' color='textMuted'>
						{!!number && (
							<AppText variant='mono' color='textMuted'>
								{number}
							</AppText>
						)}
						{number ? ` · ${detail}` : detail}
					</AppText>
				</View>
				<Badge {...badge} />
			</SpreadRow>
			{messages.map((message) => (
				<AppText key={message} variant='caption' color={isFlagged ? 'warning' : 'textMuted'}>
					{message}
				</AppText>
			))}
		</View>
	);

	if (!onToggle) {
		return (
			<View accessible className='flex-row items-center gap-3 py-3'>
				{isFlagged && <Icon name='alert-outline' size={24} color='warning' />}
				{content}
			</View>
		);
	}
	return (
		<Touchable
			role='checkbox'
			aria-checked={isSelected}
			aria-label={label}
			onPress={onToggle}
			className='flex-row items-center gap-3 py-3 active:opacity-60'>
			<Icon
				name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
				size={24}
				color='primary'
			/>
			{content}
		</Touchable>
	);
}
