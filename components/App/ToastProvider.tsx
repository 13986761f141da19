import { type PropsWithChildren, type ReactNode, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useServices } from '@/context/AppContext';
import { type Toast, ToastContext, VisibleToastContext } from '@/context/ToastContext';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 8000;

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
	const { haptics } = useServices();
	const [visibleToast, setVisibleToast] = useState<Toast>();

	const controls = useMemo(() => {
		function showToast(toast: Toast): void {
			setVisibleToast(toast);
			AccessibilityInfo.announceForAccessibility(toast.message);
			if (toast.kind === 'success') haptics.notifySuccess();
			if (toast.kind === 'error') haptics.notifyError();
		}
		function hideErrorToast(): void {
			setVisibleToast((toast) => (toast?.kind === 'error' ? undefined : toast));
		}
		return { showToast, hideErrorToast, hideToast: (): void => setVisibleToast(undefined) };
	}, [haptics]);

	useEffect(() => {
		if (!visibleToast) return undefined;
		const isBrief = visibleToast.kind === 'success' && !visibleToast.onUndo;
		const timer = setTimeout(controls.hideToast, isBrief ? SHORT_DURATION_MS : LONG_DURATION_MS);
		return () => clearTimeout(timer);
	}, [visibleToast, controls]);

	return (
		<ToastContext value={controls}>
			<VisibleToastContext value={visibleToast}>{children}</VisibleToastContext>
		</ToastContext>
	);
}
