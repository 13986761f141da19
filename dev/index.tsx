import '@/dev/browser/preview.css';

import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/AppRoot';
import { createBrowserEnvironment } from '@/dev/browser/browserEnvironment';
import type { DevEnvironment } from '@/dev/devEnvironment';
import { DevMenu } from '@/dev/menu/DevMenu';
import type * as PhoneEnvironment from '@/dev/phoneEnvironment';

function createEnvironment(): DevEnvironment {
	if (Platform.OS === 'web') return createBrowserEnvironment();

	// eslint-disable-next-line @typescript-eslint/no-require-imports -- importing expo-notifications warns in a browser
	return require<typeof PhoneEnvironment>('@/dev/phoneEnvironment').createPhoneEnvironment();
}

const { services, store, getMenuSections, MenuTrigger } = createEnvironment();

function DevApp(): ReactElement {
	return (
		<>
			<AppRoot services={services} store={store} />
			<DevMenu getSections={getMenuSections} Trigger={MenuTrigger} />
		</>
	);
}

registerRootComponent(DevApp);
