jest.mock('@gorhom/bottom-sheet', () =>
	jest.requireActual<object>('@/__tests__/support/mocks/bottomSheet'),
);
jest.mock('react-native-reanimated', () =>
	jest.requireActual<object>('@/__tests__/support/mocks/reanimated'),
);
// expo-router/testing-library replaces Reanimated with this module.
jest.mock('react-native-reanimated/mock', () =>
	jest.requireActual<object>('@/__tests__/support/mocks/reanimated'),
);

jest.mock('react-native-gesture-handler', () => ({
	GestureHandlerRootView: 'GestureHandlerRootView',
}));

jest.mock('react-native-keyboard-controller', () =>
	jest.requireActual<object>('react-native-keyboard-controller/jest'),
);

jest.mock('@react-native-community/datetimepicker', () =>
	jest.requireActual<object>('@/__tests__/support/mocks/dateTimePicker'),
);

// The list measures 30 rows tall, so tests can query that many without scrolling.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
	...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
	measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 3000 }),
	measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 3000 }),
	measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

// The preset's mock never calls its listeners.
jest.mock('react-native/Libraries/AppState/AppState', () =>
	jest.requireActual<object>('@/__tests__/support/mocks/appState'),
);

// React reads this clock for every component, and the preset's `jest.fn` retains every call.
performance.now = Date.now;
