import { type ReactNode, useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import { Picker } from '@react-native-picker/picker';
import { clsx } from 'clsx';

import { FieldFrame, type FieldProps } from '@/components/ui/FieldFrame';
import { FieldValue } from '@/components/ui/FieldValue';
import { PickerModal } from '@/components/ui/PickerModal';
import { Touchable } from '@/components/ui/Touchable';
import { usePalette } from '@/context/ThemeContext';

interface SelectOption {
	value: string;
	label: string;
}

interface PickerProps {
	label: string;
	options: readonly SelectOption[];
	value: string;
	onChange: (value: string) => void;
	isDisabled?: boolean;
}

interface PlatformPickerProps extends PickerProps {
	valueText: string;
	children: ReactNode;
}

interface SelectFieldProps extends FieldProps, PickerProps {
	/** Shown while `value` matches no option. */
	placeholder?: string;
	/** Replaces the selected option's label in the field, for labels that are too long for it. */
	valueText?: string;
}

function renderItems(options: readonly SelectOption[]): ReactNode {
	return options.map(({ value, label }) => <Picker.Item key={value} value={value} label={label} />);
}

/** The iOS picker is an inline wheel, so the field opens it in a modal. */
function WheelPicker(props: PlatformPickerProps): ReactNode {
	const { label, options, value, valueText, isDisabled, onChange, children } = props;
	const palette = usePalette();
	const [draftValue, setDraftValue] = useState<string>();

	function handleOpen(): void {
		Keyboard.dismiss();
		setDraftValue(value);
	}

	function handleConfirm(): void {
		setDraftValue(undefined);
		onChange(draftValue ?? value);
	}

	return (
		<>
			<Touchable
				role='button'
				aria-label={`${label}, ${valueText}`}
				disabled={isDisabled}
				onPress={handleOpen}
				className='active:opacity-60'>
				{children}
			</Touchable>
			{draftValue !== undefined && (
				<PickerModal
					title={label}
					onConfirm={handleConfirm}
					onCancel={() => setDraftValue(undefined)}>
					<Picker
						accessibilityLabel={label}
						selectedValue={draftValue}
						onValueChange={(selectedValue) => setDraftValue(selectedValue)}
						itemStyle={{ color: palette.text }}>
						{renderItems(options)}
					</Picker>
				</PickerModal>
			)}
		</>
	);
}

/** The Android picker opens its own dialog but cannot be styled, so the field's value covers it. */
function DialogPicker(props: PlatformPickerProps): ReactNode {
	const { label, options, value, isDisabled, onChange, children } = props;
	return (
		<View>
			<Picker
				accessibilityLabel={label}
				prompt={label}
				enabled={!isDisabled}
				selectedValue={value}
				onValueChange={(selectedValue) => onChange(selectedValue)}
				style={[StyleSheet.absoluteFill, { width: '100%', height: '100%' }]}>
				{renderItems(options)}
			</Picker>
			<View
				aria-hidden
				className={clsx('pointer-events-none', isDisabled ? 'bg-surfaceMuted' : 'bg-surface')}>
				{children}
			</View>
		</View>
	);
}

const PlatformPicker = Platform.OS === 'ios' ? WheelPicker : DialogPicker;

export function SelectField(props: SelectFieldProps): ReactNode {
	const { options, value, placeholder = 'Choose', isDisabled } = props;
	const selectedOption = options.find((option) => option.value === value);
	const valueText = props.valueText ?? selectedOption?.label ?? placeholder;
	// A native picker always has a selection, so an empty `value` needs an option of its own.
	const pickerOptions = selectedOption ? options : [{ value, label: placeholder }, ...options];

	return (
		<FieldFrame {...props}>
			<PlatformPicker {...props} options={pickerOptions} valueText={valueText}>
				<FieldValue
					text={valueText}
					icon={isDisabled ? 'lock-outline' : 'chevron-down'}
					isPlaceholder={!selectedOption}
				/>
			</PlatformPicker>
		</FieldFrame>
	);
}
