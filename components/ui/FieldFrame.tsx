import { type ReactNode, type Ref, useContext, useImperativeHandle, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

import { clsx } from 'clsx';

import { AppText } from '@/components/ui/AppText';
import { FieldError } from '@/components/ui/FieldError';
import { ScrollContext } from '@/context/ScrollContext';
import { usePalette } from '@/context/ThemeContext';

/** A form calls `focus` on its first invalid field. */
export interface FieldHandle {
	focus: () => void;
}

export interface FieldProps {
	label: string;
	/** For a field that other text already names. Screen readers still get the label. */
	isLabelHidden?: boolean;
	hint?: string;
	error?: string;
	className?: string;
	/** Its `focus` scrolls the field into view. */
	frameRef?: Ref<FieldHandle>;
}

interface FieldFrameProps extends FieldProps, Pick<ViewProps, 'children' | 'onLayout'> {
	isFocused?: boolean;
	isDisabled?: boolean;
}

/** The label, border, hint and error around any input. The input itself carries `aria-label`. */
export function FieldFrame({
	label,
	isLabelHidden,
	hint,
	error,
	className,
	frameRef,
	isFocused = false,
	isDisabled,
	onLayout,
	children,
}: FieldFrameProps): ReactNode {
	const palette = usePalette();
	const scrollToView = useContext(ScrollContext);
	const viewRef = useRef<View>(null);
	useImperativeHandle(frameRef, () => ({
		focus() {
			if (viewRef.current) scrollToView?.(viewRef.current);
		},
	}));

	const validBorderColor = isFocused ? palette.primary : palette.borderStrong;
	return (
		<View ref={viewRef} className={clsx('gap-1.5', className)} onLayout={onLayout}>
			{!isLabelHidden && (
				<AppText variant='caption' color='textMuted' aria-hidden>
					{label}
				</AppText>
			)}
			<View
				className={clsx(
					'overflow-hidden rounded-input',
					isFocused || error ? 'border-2' : 'border p-px',
					isDisabled ? 'bg-surfaceMuted' : 'bg-surface',
				)}
				style={{ borderColor: error ? palette.danger : validBorderColor }}>
				{children}
			</View>
			{!!error && <FieldError message={error} />}
			{!!hint && !error && (
				<AppText variant='footnote' color='textMuted'>
					{hint}
				</AppText>
			)}
		</View>
	);
}
