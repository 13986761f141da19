import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';

interface SettingsGroupProps {
	title: string;
	children: ReactNode;
}

export function SettingsGroup({ title, children }: SettingsGroupProps): ReactNode {
	return (
		<View>
			<SectionHeader title={title} />
			<RowGroup>{children}</RowGroup>
		</View>
	);
}
