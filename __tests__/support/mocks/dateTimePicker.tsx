import { View } from 'react-native';

export const mockDateTimePicker = {
	__esModule: true,
	default: (props: object) => <View {...props} testID='date-time-picker' />,
	DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
};
