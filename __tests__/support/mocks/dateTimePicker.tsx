import { View } from 'react-native';

export const DateTimePickerAndroid = { open: jest.fn(), dismiss: jest.fn() };

export default function DateTimePicker(props: object) {
	return <View {...props} testID='date-time-picker' />;
}
