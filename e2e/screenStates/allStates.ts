import { BACKUP_STATES } from '@/e2e/screenStates/backupStates';
import { CLIENT_STATES } from '@/e2e/screenStates/clientStates';
import { EXPORT_STATES } from '@/e2e/screenStates/exportStates';
import { IMPORT_STATES } from '@/e2e/screenStates/importStates';
import { INVOICE_STATES } from '@/e2e/screenStates/invoiceStates';
import { MESSAGE_STATES } from '@/e2e/screenStates/messageStates';
import { PAYWALL_STATES } from '@/e2e/screenStates/paywallStates';
import { QUEUE_STATES } from '@/e2e/screenStates/queueStates';
import { REPORT_STATES } from '@/e2e/screenStates/reportStates';
import type { ScreenState } from '@/e2e/screenStates/screenState';
import { SETTINGS_STATES } from '@/e2e/screenStates/settingsStates';

export const ALL_STATES: ScreenState[] = [
	...QUEUE_STATES,
	...INVOICE_STATES,
	...MESSAGE_STATES,
	...CLIENT_STATES,
	...REPORT_STATES,
	...PAYWALL_STATES,
	...SETTINGS_STATES,
	...IMPORT_STATES,
	...EXPORT_STATES,
	...BACKUP_STATES,
];
