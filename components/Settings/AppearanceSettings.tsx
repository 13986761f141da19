import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Choice } from '@/components/ui/ChoiceChips';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useActions } from '@/context/AppContext';
import { useSettings } from '@/hooks/useAppState';
import { useTask } from '@/hooks/useTask';
import type { Settings } from '@/types/records';

const APPEARANCE_CHOICES: Choice<Settings['appearance']>[] = [
	{ value: 'system', label: 'System', icon: 'theme-light-dark' },
	{ value: 'light', label: 'Light', icon: 'white-balance-sunny' },
	{ value: 'dark', label: 'Dark', icon: 'weather-night' },
];

export function AppearanceSettings(): ReactNode {
	const { updateSettings } = useActions();
	const settings = useSettings();
	const { runTask } = useTask();
	return (
		<View>
			<SectionHeader title='Appearance' />
			<SegmentedControl
				label='Appearance'
				choices={APPEARANCE_CHOICES}
				value={settings.appearance ?? 'system'}
				onChange={(appearance) => runTask(() => updateSettings({ appearance }))}
			/>
		</View>
	);
}
