import { TextInput } from 'react-native';

import { createBrowserControls } from '@/dev/browser/browserControls';
import { createBrowserServices } from '@/dev/browser/browserServices';
import type { DevEnvironment } from '@/dev/devEnvironment';
import { EdgeHandle } from '@/dev/menu/EdgeHandle';
import { buildMenuSections, buildNotifierSections } from '@/dev/menu/menuSections';
import { createAppStore } from '@/store/appStore';

const MENU_PARAMETER = 'devMenu';

/** Navigation drops the query string, so the tab remembers `?devMenu=off` until `?devMenu=on`. */
function isMenuHidden(): boolean {
	const parameter = new URLSearchParams(location.search).get(MENU_PARAMETER);
	if (parameter) sessionStorage.setItem(MENU_PARAMETER, parameter);
	return sessionStorage.getItem(MENU_PARAMETER) === 'off';
}

/** `BottomSheetTextInput` calls `currentlyFocusedInput` on blur, and react-native-web lacks it. */
function polyfillFocusedInput(): void {
	Object.assign(TextInput.State, {
		currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
	});
}

export function createBrowserEnvironment(): DevEnvironment {
	polyfillFocusedInput();

	const services = createBrowserServices();
	const store = createAppStore(services);
	const controls = createBrowserControls(services, store);
	globalThis.devControls = controls;

	return {
		services,
		store,
		getMenuSections: () => [...buildMenuSections(controls), ...buildNotifierSections(controls)],
		MenuTrigger: isMenuHidden() ? () => null : EdgeHandle,
	};
}
