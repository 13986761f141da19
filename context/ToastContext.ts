import { createContext } from 'react';

import { useRequiredContext } from '@/context/useRequiredContext';

export interface Toast {
	message: string;
	/** Identifies what Undo applies to, because the toast can outlast that invoice's screen. */
	invoiceNumber?: string;
	kind: 'success' | 'info' | 'error';
	onUndo?: () => void;
}

interface ToastControls {
	/** Replaces the visible toast, announces it, and plays the haptic for its kind. */
	showToast: (toast: Toast) => void;
	hideToast: () => void;
	/** Leaves a toast of any other kind, which can offer Undo. */
	hideErrorToast: () => void;
}

export const ToastContext = createContext<ToastControls | undefined>(undefined);

/** Separate from the controls, so that showing a toast re-renders only the toast. */
export const VisibleToastContext = createContext<Toast | undefined>(undefined);

export function useToast(): ToastControls {
	return useRequiredContext(ToastContext, 'ToastContext');
}
