import { saveTemplate, type TemplateInput } from '@/domain/messages/templates';
import { saveSenderDetails, type SenderDetails, updateSettings } from '@/domain/settings/settings';
import { bindCommand, type RecordAction } from '@/store/bindCommand';
import type { RecordWriter } from '@/store/recordWriter';
import type { Settings } from '@/types/records';

export interface SettingsActions {
	saveTemplate: RecordAction<TemplateInput>;
	saveSenderDetails: RecordAction<SenderDetails>;
	updateSettings: RecordAction<Partial<Settings>>;
}

export function createSettingsActions(writer: RecordWriter): SettingsActions {
	return {
		saveTemplate: bindCommand(writer, saveTemplate),
		saveSenderDetails: bindCommand(writer, saveSenderDetails),
		updateSettings: bindCommand(writer, updateSettings),
	};
}
