import { type AppStateStatus, DeviceEventEmitter } from 'react-native';

export const APP_STATE_EVENT = 'appState.change';

export const mockAppState = {
	__esModule: true,
	default: {
		currentState: 'active',
		addEventListener: (type: string, listener: (status: AppStateStatus) => void) =>
			DeviceEventEmitter.addListener(`appState.${type}`, listener),
	},
};
