import { useRef } from 'react';

import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { type ConfirmDiscard, useConfirmDiscard } from '@/hooks/useConfirmDiscard';

interface DiscardGuard {
	confirmDiscard: ConfirmDiscard;
	/** Call it after a save, before leaving the screen. */
	allowNavigation: () => void;
}

/** Asks before the screen closes with unsaved edits, by a button, a gesture or Android's Back. */
export function useDiscardGuard(hasEdits: boolean): DiscardGuard {
	const navigation = useNavigation();
	const confirmDiscard = useConfirmDiscard(hasEdits);
	const isNavigationAllowedRef = useRef(false);

	function allowNavigation(): void {
		isNavigationAllowedRef.current = true;
	}

	usePreventRemove(hasEdits, ({ data }) => {
		if (isNavigationAllowedRef.current) navigation.dispatch(data.action);
		else confirmDiscard(() => navigation.dispatch(data.action));
	});

	return { confirmDiscard, allowNavigation };
}
