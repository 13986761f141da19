import { type ComponentProps, memo, type ReactNode } from 'react';

import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { usePalette } from '@/context/ThemeContext';
import type { ColorToken } from '@/utils/theme';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

interface IconProps {
	name: IconName;
	size?: number;
	color?: ColorToken;
}

/** Decorative: the control or the text beside it carries the meaning. */
export const Icon = memo(function Icon({ name, size = 20, color = 'text' }: IconProps): ReactNode {
	const palette = usePalette();
	return <MaterialCommunityIcons name={name} size={size} color={palette[color]} aria-hidden />;
});
