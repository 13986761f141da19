import type { RunAction } from '@/__tests__/store/actionRunners/runAction';
import type { SettingsActions } from '@/store/settingsActions';

export const SETTINGS_RUNNERS: Record<keyof SettingsActions, RunAction> = {
	saveTemplate: (actions) =>
		actions.saveTemplate({ stage: 'firm', language: 'en', body: 'Pay {amount}' }),
	saveSenderDetails: (actions) => actions.saveSenderDetails({ senderName: 'Elm Design' }),
	updateSettings: (actions) => actions.updateSettings({ appearance: 'dark' }),
};
