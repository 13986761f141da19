import { type ReactElement, useEffect } from 'react';
import { DevSettings } from 'react-native';

import { isRunningInExpoGo } from 'expo';

import type { MenuTriggerProps } from '@/dev/menu/DevMenu';
import { EdgeHandle } from '@/dev/menu/EdgeHandle';

/** Adds an item to the developer menu that opens when the phone is shaken. */
export function ExpoMenuItem({ onOpen }: MenuTriggerProps): ReactElement | null {
	useEffect(() => DevSettings.addMenuItem('Dueward dev menu', onOpen), [onOpen]);

	// Expo Go replaces that menu with its own, for which Expo documents no custom items.
	return isRunningInExpoGo() ? <EdgeHandle onOpen={onOpen} /> : null;
}
