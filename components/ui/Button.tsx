import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { clsx } from 'clsx';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { usePalette } from '@/context/ThemeContext';
import { useLayout } from '@/hooks/useLayout';
import type { ColorToken } from '@/utils/theme';

const VARIANT_COLORS = {
	primary: { background: 'primary', foreground: 'onPrimary' },
	secondary: { background: 'surfaceMuted', foreground: 'text' },
	danger: { background: 'danger', foreground: 'onPrimary' },
} satisfies Record<string, { background: ColorToken; foreground: ColorToken }>;

/** A footer holds up to two rows of buttons, which must leave room for the content. */
const MAX_LABEL_FONT_SCALE = 1.5;

interface ButtonProps {
	label: string;
	onPress: () => void;
	variant?: keyof typeof VARIANT_COLORS;
	icon?: IconName;
	isBusy?: boolean;
	isDisabled?: boolean;
	className?: string;
}

export function Button({
	label,
	onPress,
	variant = 'primary',
	icon,
	isBusy = false,
	isDisabled = false,
	className,
}: ButtonProps): ReactNode {
	const palette = usePalette();
	const { isCompact } = useLayout();
	const { background, foreground } = VARIANT_COLORS[variant];
	return (
		<Touchable
			role='button'
			aria-label={label}
			aria-busy={isBusy}
			disabled={isDisabled || isBusy}
			onPress={onPress}
			className={clsx(
				'min-h-[52px] flex-row items-center justify-center gap-2 rounded-button px-3 py-2 active:opacity-70',
				isDisabled && 'opacity-50',
				className,
			)}
			style={{ backgroundColor: palette[background] }}>
			{isBusy && <ActivityIndicator color={palette[foreground]} aria-hidden />}
			{icon && !isBusy && !isCompact && <Icon name={icon} color={foreground} />}
			<AppText
				variant='label'
				color={foreground}
				className='shrink text-center'
				maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
				{label}
			</AppText>
		</Touchable>
	);
}
