import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { SectionHeader } from '@/components/ui/SectionHeader';

interface ReportSectionProps {
	title: string;
	badgeLabel?: string;
	children: ReactNode;
}

export function ReportSection({ title, badgeLabel, children }: ReportSectionProps): ReactNode {
	return (
		<View className='-mt-1 gap-1'>
			<SectionHeader title={title} badge={!!badgeLabel && <Badge label={badgeLabel} />} />
			{children}
		</View>
	);
}
