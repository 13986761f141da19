import type { RunStep } from '@/__tests__/store/model/stepContext';
import type { SettingsActions } from '@/store/settingsActions';

export const SETTINGS_STEPS: Record<keyof SettingsActions, RunStep> = {
	saveTemplate: ({ actions, index }) =>
		actions.saveTemplate({ stage: 'firm', language: 'en', body: `Pay {amount} ${index}` }),
	saveSenderDetails: ({ actions, pickItem }) =>
		actions.saveSenderDetails({ senderName: pickItem(['', 'Elm Design']) }),
	updateSettings: ({ actions, pickItem, isAlternative }) =>
		actions.updateSettings({
			reminderTime: pickItem(['00:00', '09:00', '23:59']),
			promiseRemindersOn: isAlternative,
		}),
};
