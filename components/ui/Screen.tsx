import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FrozenContent } from '@/components/ui/FrozenContent';
import { ToastView } from '@/components/ui/ToastView';
import { TouchGuard } from '@/components/ui/TouchGuard';
import { FooterContext } from '@/context/FooterContext';

interface ScreenProps {
	header?: ReactNode;
	/** A `ScrollContent` or a `VirtualList`. */
	children: ReactNode;
	/** Buttons that stay above the safe area and the keyboard. */
	footer?: ReactNode;
	/** Identifies the footer's buttons on a screen that replaces them. See `TouchGuard`. */
	footerKey?: string;
	/** Set it when a double tap that opens the screen could save, buy or dismiss through the footer. */
	isFooterGuardedOnMount?: boolean;
	floatingButton?: ReactNode;
	/** Shows the toast below the header, when the bottom of the content must stay uncovered. */
	isToastAtTop?: boolean;
	/** An open `Sheet`. The screen below it stops rendering and is hidden from screen readers. */
	sheet?: ReactNode;
}

export function Screen({
	header,
	children,
	footer,
	footerKey,
	isFooterGuardedOnMount = false,
	floatingButton,
	isToastAtTop = false,
	sheet,
}: ScreenProps): ReactNode {
	const insets = useSafeAreaInsets();
	const [footerHeight, setFooterHeight] = useState(0);
	const isCovered = !!sheet;
	const keyboardOffset = { opened: insets.bottom };

	return (
		<View className='flex-1 overflow-hidden bg-background'>
			<View
				className='flex-1'
				style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
				collapsable={false}
				aria-hidden={isCovered}>
				<View className='w-full max-w-wide self-center'>
					<FrozenContent isFrozen={isCovered}>{header}</FrozenContent>
				</View>
				<TouchGuard
					isCovered={isCovered}
					isBlockingOnMount={false}
					className='w-full max-w-wide flex-1 self-center'>
					<FooterContext value={footer ? footerHeight : 0}>
						<FrozenContent isFrozen={isCovered}>{children}</FrozenContent>
					</FooterContext>
					{!isCovered && isToastAtTop && (
						<View style={[styles.floatingLayer, { top: -8 }]}>
							<ToastView />
						</View>
					)}
					<KeyboardStickyView
						offset={keyboardOffset}
						style={[styles.floatingLayer, { bottom: footer ? 0 : insets.bottom }]}>
						{!isCovered && !isToastAtTop && <ToastView />}
						{floatingButton}
					</KeyboardStickyView>
				</TouchGuard>
				{!!footer && (
					<KeyboardStickyView offset={keyboardOffset}>
						<View
							className='border-t border-border bg-background'
							style={{ paddingBottom: insets.bottom }}>
							<TouchGuard
								contentKey={footerKey}
								isCovered={isCovered}
								isBlockingOnMount={isFooterGuardedOnMount}
								className='w-full max-w-column gap-2 self-center px-4 py-3'
								onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
								<FrozenContent isFrozen={isCovered}>{footer}</FrozenContent>
							</TouchGuard>
						</View>
					</KeyboardStickyView>
				)}
			</View>
			{sheet}
			{isCovered && (
				<View style={[styles.floatingLayer, { top: insets.top }]}>
					<ToastView />
				</View>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	floatingLayer: { position: 'absolute', left: 16, right: 16, pointerEvents: 'box-none' },
});
