import { CLIENT_SCENES } from '@/e2e/scenes/clientScenes';
import { DATA_SCENES } from '@/e2e/scenes/dataScenes';
import { INVOICE_SCENES } from '@/e2e/scenes/invoiceScenes';
import { MESSAGE_SCENES } from '@/e2e/scenes/messageScenes';
import { PAYWALL_SCENES } from '@/e2e/scenes/paywallScenes';
import { QUEUE_SCENES } from '@/e2e/scenes/queueScenes';
import { REPORT_SCENES } from '@/e2e/scenes/reportScenes';
import type { Scene } from '@/e2e/scenes/scene';
import { SETTINGS_SCENES } from '@/e2e/scenes/settingsScenes';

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
