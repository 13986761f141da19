import { useRef } from 'react';

import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { useShowDialog } from '@/context/DialogContext';

interface DiscardGuard {
	/** Calls `onDiscard` at once when there are no edits, and otherwise after the user agrees. */
	confirmDiscard: (onDiscard: () => void) => void;
	/** Call it after a save, before leaving the screen. */
	allowNavigation: () => void;
}

/** Asks before the screen closes with unsaved edits, by a button, a gesture or Android's Back. */
export function useDiscardGuard(hasEdits: boolean): DiscardGuard {
	const navigation = useNavigation();
	const showDialog = useShowDialog();
	const isNavigationAllowedRef = useRef(false);

	function confirmDiscard(onDiscard: () => void): void {
		if (!hasEdits || isNavigationAllowedRef.current) {
			onDiscard();
			return;
		}
		showDialog({
			title: 'Discard changes?',
			message: "What you entered hasn't been saved.",
			choices: [{ label: 'Discard', variant: 'danger', onPress: onDiscard }],
			cancelLabel: 'Keep editing',
		});
	}

	function allowNavigation(): void {
		isNavigationAllowedRef.current = true;
	}

	usePreventRemove(hasEdits, ({ data }) => confirmDiscard(() => navigation.dispatch(data.action)));

	return { confirmDiscard, allowNavigation };
}
