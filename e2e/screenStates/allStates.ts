import { CLIENT_SCENES } from '@/e2e/screenStates/clientStates';
import { DATA_SCENES } from '@/e2e/screenStates/importStates';
import { INVOICE_SCENES } from '@/e2e/screenStates/invoiceStates';
import { MESSAGE_SCENES } from '@/e2e/screenStates/messageStates';
import { PAYWALL_SCENES } from '@/e2e/screenStates/paywallStates';
import { QUEUE_SCENES } from '@/e2e/screenStates/queueStates';
import { REPORT_SCENES } from '@/e2e/screenStates/reportStates';
import type { Scene } from '@/e2e/screenStates/screenState';
import { SETTINGS_SCENES } from '@/e2e/screenStates/settingsStates';

export const ALL_SCENES: Scene[] = [
	...QUEUE_SCENES,
	...INVOICE_SCENES,
	...MESSAGE_SCENES,
	...CLIENT_SCENES,
	...REPORT_SCENES,
	...PAYWALL_SCENES,
	...SETTINGS_SCENES,
	...DATA_SCENES,
];
