import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/AppRoot';
import { createBrowserEnvironment } from '@/dev/browser/browserEnvironment';
import { DevMenu } from '@/dev/menu/DevMenu';
import { createPhoneEnvironment } from '@/dev/phoneEnvironment';

const { services, store, getMenuSections, MenuTrigger } =
	Platform.OS === 'web' ? createBrowserEnvironment() : createPhoneEnvironment();

function DevApp(): ReactElement {
	return (
		<>
			<AppRoot services={services} store={store} />
			<DevMenu getSections={getMenuSections} Trigger={MenuTrigger} />
		</>
	);
}

registerRootComponent(DevApp);
