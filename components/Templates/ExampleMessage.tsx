import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';

interface ExampleMessageProps {
	text: string;
}

export function ExampleMessage({ text }: ExampleMessageProps): ReactNode {
	return (
		<View>
			<SectionHeader title='Preview' badge={<Badge label='Example' />} />
			<Card className='p-4'>
				<AppText>{text}</AppText>
			</Card>
		</View>
	);
}
