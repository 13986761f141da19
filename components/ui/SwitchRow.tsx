import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import { usePalette } from '@/context/ThemeContext';
import type { Tone } from '@/utils/theme';

interface SwitchRowProps {
	title: string;
	subtitle?: string;
	icon?: IconName;
	tone?: Tone;
	value: boolean;
	onChange: (value: boolean) => void;
}

/** The whole row is the touch target, and the switch is the one accessible control. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
	const palette = usePalette();
	return (
		<View className='flex-row items-center gap-3'>
			<Touchable
				accessible={false}
				tabIndex={-1}
				onPress={() => onChange(!value)}
				className='flex-1 active:opacity-60'>
				<ListRow {...rowProps} />
			</Touchable>
			<Switch
				// The native switch ignores `aria-label`.
				accessibilityLabel={rowProps.title}
				value={value}
				onValueChange={onChange}
				trackColor={{ false: palette.borderStrong, true: palette.primary }}
				thumbColor={palette.onSummary}
				ios_backgroundColor={palette.borderStrong}
				className='self-center'
			/>
		</View>
	);
}
