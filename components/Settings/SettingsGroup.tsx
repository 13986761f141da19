import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';

interface SettingsGroupProps {
	title: string;
	icon: IconName;
	children: ReactNode;
}

export function SettingsGroup({ title, icon, children }: SettingsGroupProps): ReactNode {
	return (
		<View>
			<SectionHeader title={title} icon={icon} />
			<RowGroup>{children}</RowGroup>
		</View>
	);
}
