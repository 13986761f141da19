import { useShowDialog } from '@/context/DialogContext';

/** Calls `onDiscard` at once when there are no edits, and otherwise after the user agrees. */
export type ConfirmDiscard = (onDiscard: () => void) => void;

export function useConfirmDiscard(
	hasEdits: boolean,
	message = "What you entered hasn't been saved.",
): ConfirmDiscard {
	const showDialog = useShowDialog();
	return (onDiscard) => {
		if (!hasEdits) {
			onDiscard();
			return;
		}
		showDialog({
			title: 'Discard changes?',
			message,
			choices: [{ label: 'Discard', variant: 'danger', onPress: onDiscard }],
			cancelLabel: 'Keep editing',
		});
	};
}
