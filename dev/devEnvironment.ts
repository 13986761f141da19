import type { ComponentType } from 'react';

import type { MenuTriggerProps } from '@/dev/menu/DevMenu';
import type { MenuSection } from '@/dev/menu/menuSections';
import type { Services } from '@/services/services';
import type { AppStore } from '@/store/appStore';

/** What the dev entry needs from the platform that it runs on. */
export interface DevEnvironment {
	services: Services;
	store: AppStore;
	getMenuSections: () => MenuSection[];
	MenuTrigger: ComponentType<MenuTriggerProps>;
}
