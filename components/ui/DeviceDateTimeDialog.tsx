import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useIsFocused } from 'expo-router';

import { PickerModal } from '@/components/ui/PickerModal';
import { usePalette, useThemeScheme } from '@/context/ThemeContext';
import type { DateTimeDialogProps } from '@/services/services';

function IosDateTimeDialog({
	title,
	onConfirm,
	onCancel,
	...pickerProps
}: DateTimeDialogProps): ReactNode {
	const palette = usePalette();
	const scheme = useThemeScheme();
	const [draftValue, setDraftValue] = useState(pickerProps.value);
	return (
		<PickerModal title={title} onConfirm={() => onConfirm(draftValue)} onCancel={onCancel}>
			<DateTimePicker
				{...pickerProps}
				value={draftValue}
				display={pickerProps.mode === 'date' ? 'inline' : 'spinner'}
				themeVariant={scheme}
				accentColor={palette.primary}
				onValueChange={(_event, value) => setDraftValue(value)}
				style={{ alignSelf: 'center' }}
			/>
		</PickerModal>
	);
}

function AndroidDateTimeDialog(props: DateTimeDialogProps): ReactNode {
	const { mode, value, minimumDate, maximumDate, onConfirm, onCancel } = props;
	const openDialog = useEffectEvent(() =>
		DateTimePickerAndroid.open({
			mode,
			value,
			minimumDate,
			maximumDate,
			onValueChange: (_event, selectedValue) => onConfirm(selectedValue),
			onDismiss: onCancel,
			onError: onCancel,
		}),
	);
	// A native dialog would also cover the screen that a notification opens.
	const isScreenFocused = useIsFocused();
	useEffect(() => {
		if (!isScreenFocused) return undefined;
		openDialog();
		return () => void DateTimePickerAndroid.dismiss(mode);
	}, [isScreenFocused, mode]);
	return null;
}

export const DeviceDateTimeDialog =
	Platform.OS === 'ios' ? IosDateTimeDialog : AndroidDateTimeDialog;
