import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Appearance } from '@/components/Invoice/invoiceAppearance';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';

const CARDS: (Appearance & { rotate: string })[] = [
	{ icon: 'email-outline', tone: 'info', rotate: '-5deg' },
	{ icon: 'handshake-outline', tone: 'warning', rotate: '2deg' },
	{ icon: 'check-bold', tone: 'success', rotate: '-2deg' },
];

export function QueueIllustration(): ReactNode {
	return (
		<View aria-hidden className='h-60 w-60 justify-center rounded-full bg-surfaceMuted'>
			{CARDS.map(({ icon, tone, rotate }) => (
				<View key={icon} className='-mx-1' style={{ transform: [{ rotate }] }}>
					<Card className='flex-row items-center gap-3 px-4 py-3'>
						<IconTile icon={icon} tone={tone} />
						<View className='flex-1 gap-2'>
							<View className='h-2 w-5/6 rounded-full bg-surfaceMuted' />
							<View className='h-2 w-1/2 rounded-full bg-surfaceMuted' />
						</View>
					</Card>
				</View>
			))}
		</View>
	);
}
