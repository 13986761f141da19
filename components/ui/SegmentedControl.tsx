import type { ReactNode } from 'react';
import { View } from 'react-native';

import { clsx } from 'clsx';

import { AppText } from '@/components/ui/AppText';
import type { Choice } from '@/components/ui/ChoiceChips';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { usePalette, useThemeScheme } from '@/context/ThemeContext';
import { useLayout } from '@/hooks/useLayout';
import type { ColorScheme, ColorToken } from '@/utils/theme';

interface SegmentedControlProps<Value> {
	/** Names the group for screen readers. */
	label: string;
	choices: readonly Choice<Value>[];
	value: Value | undefined;
	onChange: (value: Value) => void;
}

/** The selected segment is lighter than the track in both themes. */
const FILL_COLORS: Record<ColorScheme, { track: ColorToken; selected: ColorToken }> = {
	light: { track: 'surfaceMuted', selected: 'surface' },
	dark: { track: 'summary', selected: 'surfaceMuted' },
};

/** The segments share one line, or take two to a line with large text. */
export function SegmentedControl<Value>({
	label,
	choices,
	value,
	onChange,
}: SegmentedControlProps<Value>): ReactNode {
	const palette = usePalette();
	const { track, selected } = FILL_COLORS[useThemeScheme()];
	const { isCompact, isTextLarge } = useLayout();
	// The fill alone has too little contrast with the track to show the selection.
	const selectedStyle = { backgroundColor: palette[selected], borderColor: palette.borderStrong };

	return (
		<View
			role='radiogroup'
			aria-label={label}
			className='flex-row flex-wrap rounded-button px-[3px]'
			style={{ backgroundColor: palette[track] }}>
			{choices.map((choice) => (
				<Touchable
					key={choice.label}
					role='radio'
					aria-checked={choice.value === value}
					aria-label={choice.label}
					accessibilityHint={choice.hint}
					onPress={() => onChange(choice.value)}
					className={clsx('grow py-[3px] active:opacity-60', isTextLarge && 'min-w-[50%]')}>
					<View
						className='min-h-[38px] flex-row items-center justify-center gap-1.5 rounded-[11px] border px-2'
						style={choice.value === value ? selectedStyle : { borderColor: 'transparent' }}>
						{choice.icon && !isCompact && <Icon name={choice.icon} size={16} />}
						<AppText variant='smallLabel'>{choice.label}</AppText>
					</View>
				</Touchable>
			))}
		</View>
	);
}
