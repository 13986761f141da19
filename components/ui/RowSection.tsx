import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';

interface RowSectionProps {
	title: string;
	children: ReactNode;
}

export function RowSection({ title, children }: RowSectionProps): ReactNode {
	return (
		<View>
			<SectionHeader title={title} />
			<RowGroup>{children}</RowGroup>
		</View>
	);
}
