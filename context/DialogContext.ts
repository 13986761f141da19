import { createContext } from 'react';

import { useRequiredContext } from '@/context/useRequiredContext';

interface DialogChoice {
	label: string;
	variant?: 'primary' | 'secondary' | 'danger';
	onPress: () => void;
}

export interface Dialog {
	title: string;
	message: string;
	/** Every choice closes the dialog. A cancel button follows them. */
	choices: DialogChoice[];
	cancelLabel?: string;
}

export const DialogContext = createContext<((dialog: Dialog | undefined) => void) | undefined>(
	undefined,
);

export function useShowDialog(): (dialog: Dialog) => void {
	return useRequiredContext(DialogContext, 'DialogContext');
}

/** The returned function closes the open dialog without making a choice. */
export function useCloseDialog(): () => void {
	const setDialog = useRequiredContext(DialogContext, 'DialogContext');
	return () => setDialog(undefined);
}
