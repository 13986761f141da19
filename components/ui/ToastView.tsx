import { type ReactNode, useContext, useRef } from 'react';

import { useIsFocused } from 'expo-router';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { TextButton } from '@/components/ui/TextButton';
import { Touchable } from '@/components/ui/Touchable';
import { TouchGuard } from '@/components/ui/TouchGuard';
import { usePalette } from '@/context/ThemeContext';
import { type Toast, useToast, VisibleToastContext } from '@/context/ToastContext';
import { SHADOWS } from '@/utils/theme';

const KIND_ICONS: Record<Toast['kind'], IconName> = {
	success: 'check-circle',
	info: 'information',
	error: 'alert-circle',
};

/** Every screen mounts one, and the focused screen's shows the toast. */
export function ToastView(): ReactNode {
	const palette = usePalette();
	const toast = useContext(VisibleToastContext);
	const { hideToast } = useToast();
	const isFocused = useIsFocused();
	const undoneToastRef = useRef<Toast>(undefined);
	if (!toast || !isFocused) return null;

	function handleUndo(): void {
		if (undoneToastRef.current === toast) return;
		undoneToastRef.current = toast;
		hideToast();
		toast?.onUndo?.();
	}

	return (
		<TouchGuard
			contentKey={toast.message}
			role='alert'
			className='my-3 min-h-12 w-full max-w-[528px] flex-row items-center gap-2.5 self-center rounded-button px-4'
			style={{
				backgroundColor: toast.kind === 'error' ? palette.danger : palette.text,
				boxShadow: SHADOWS.floating,
			}}>
			<Icon name={KIND_ICONS[toast.kind]} color='background' />
			<Touchable
				accessibilityHint='Dismisses this message'
				onPress={hideToast}
				className='flex-1 flex-row flex-wrap items-baseline gap-x-1 py-3.5'>
				<AppText variant='caption' color='background'>
					{toast.message}
				</AppText>
				{!!toast.invoiceNumber && (
					<AppText variant='footnote' color='background' numberOfLines={1}>
						({toast.invoiceNumber})
					</AppText>
				)}
			</Touchable>
			{toast.onUndo && (
				<TextButton label='Undo' icon='undo-variant' color='background' onPress={handleUndo} />
			)}
		</TouchGuard>
	);
}
