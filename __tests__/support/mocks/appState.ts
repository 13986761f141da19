import { type AppStateStatus, DeviceEventEmitter } from 'react-native';

export const APP_STATE_EVENT = 'appState.change';

export default {
	currentState: 'active',
	addEventListener: (type: string, listener: (status: AppStateStatus) => void) =>
		DeviceEventEmitter.addListener(`appState.${type}`, listener),
};
