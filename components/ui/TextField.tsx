import { type ReactNode, useContext, useRef, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { BottomSheetTextInput } from '@gorhom/bottom-sheet';

import { FieldFrame, type FieldHandle, type FieldProps } from '@/components/ui/FieldFrame';
import { SheetContext } from '@/context/SheetContext';
import { usePalette } from '@/context/ThemeContext';
import { FONT_FAMILIES } from '@/utils/theme';

export interface TextFieldProps
	extends Omit<FieldProps, 'frameRef'>, Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
	variant?: 'text' | 'mono' | 'amount' | 'largeAmount';
	/** Shown inside the border, before the text. */
	leading?: ReactNode;
	/** Shown inside the border, after the text. */
	trailing?: ReactNode;
	inputRef?: (input: FieldHandle) => void;
}

export function TextField({
	label,
	isLabelHidden,
	hint,
	error,
	className,
	variant = 'text',
	leading,
	trailing,
	inputRef,
	...inputProps
}: TextFieldProps): ReactNode {
	const palette = usePalette();
	const sheet = useContext(SheetContext);
	const frameRef = useRef<FieldHandle>(null);
	const offsetYRef = useRef(0);
	const [isFocused, setIsFocused] = useState(false);
	// A sheet moves above the keyboard only for its own input component.
	const Input = sheet ? BottomSheetTextInput : TextInput;

	function handleFocus(): void {
		setIsFocused(true);
		sheet?.revealField(offsetYRef.current);
	}

	function handleInputRef(input: FieldHandle | null | undefined): void {
		// Gaining focus scrolls an input into view. One that already has it needs its frame to scroll.
		if (input) inputRef?.({ focus: () => (isFocused ? frameRef.current : input)?.focus() });
	}

	return (
		<FieldFrame
			{...{ label, isLabelHidden, hint, error, className, isFocused }}
			frameRef={frameRef}
			onLayout={(event) => (offsetYRef.current = event.nativeEvent.layout.y)}>
			<View className='flex-row items-center gap-2 px-3'>
				{leading}
				<Input
					ref={handleInputRef}
					aria-label={label}
					accessibilityHint={error ?? hint}
					placeholderTextColor={palette.textMuted}
					cursorColor={palette.primary}
					maxFontSizeMultiplier={variant === 'largeAmount' ? 1.3 : 2}
					{...inputProps}
					onFocus={handleFocus}
					onBlur={() => setIsFocused(false)}
					style={[
						styles.input,
						// A placeholder in the value's font would look like a value.
						inputProps.value || variant === 'largeAmount' ? styles[variant] : styles.text,
						inputProps.multiline && styles.multiline,
						sheet && styles.inSheet,
						{ color: palette.text },
					]}
				/>
				{trailing}
			</View>
		</FieldFrame>
	);
}

// `BottomSheetTextInput` does not accept `className`.
const styles = StyleSheet.create({
	input: { flex: 1, minHeight: 46, padding: 0 },
	multiline: { minHeight: 84, paddingVertical: 12, lineHeight: 23, textAlignVertical: 'top' },
	// A longer text scrolls, so that its caret stays above the sheet's footer.
	inSheet: { maxHeight: 140 },
	text: { fontFamily: FONT_FAMILIES.regular, fontSize: 16 },
	mono: { fontFamily: FONT_FAMILIES.mono, fontSize: 16 },
	amount: { fontFamily: FONT_FAMILIES.semibold, fontSize: 17 },
	largeAmount: { fontFamily: FONT_FAMILIES.bold, fontSize: 26, minHeight: 58 },
});
