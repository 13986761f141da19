import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Appearance } from '@/components/Invoice/invoiceAppearance';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';

interface PromptCardProps extends Appearance {
	title: string;
	message: string;
	acceptLabel: string;
	dismissLabel?: string;
	onAccept: () => void;
	onDismiss: () => void;
}

export function PromptCard({
	message,
	acceptLabel,
	dismissLabel = 'Dismiss',
	onAccept,
	onDismiss,
	...rowProps
}: PromptCardProps): ReactNode {
	return (
		<Card className='px-3.5 pb-3.5 pt-0.5'>
			<ListRow {...rowProps} subtitle={message} />
			<View className='flex-row gap-2'>
				<Button label={dismissLabel} variant='secondary' className='flex-1' onPress={onDismiss} />
				<Button label={acceptLabel} className='flex-1' onPress={onAccept} />
			</View>
		</Card>
	);
}
