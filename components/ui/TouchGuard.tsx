import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

/** Exceeds the 300 ms that Android allows between the taps of a double tap. */
export const TOUCH_GUARD_DURATION_MS = 350;

interface TouchGuardProps extends ViewProps {
	/** Identifies the content. When it changes, touches are blocked again. */
	contentKey?: string;
	/** True below a sheet. Closing it uncovers whatever is at the position of its Save button. */
	isCovered?: boolean;
	isBlockingOnMount?: boolean;
}

/**
 * A view that absorbs touches while its content appears, so that the second tap of a double tap
 * cannot press what the first one opened. It uses a timer, because Reduce Motion skips animations.
 */
export function TouchGuard({
	contentKey = '',
	isCovered = false,
	isBlockingOnMount = true,
	style,
	...viewProps
}: TouchGuardProps): ReactNode {
	const [enabledKey, setEnabledKey] = useState(isBlockingOnMount ? undefined : contentKey);

	useEffect(() => {
		const nextKey = isCovered ? undefined : contentKey;
		const timer = setTimeout(() => setEnabledKey(nextKey), TOUCH_GUARD_DURATION_MS);
		return () => clearTimeout(timer);
	}, [contentKey, isCovered]);

	const isBlocking = !isCovered && enabledKey !== contentKey;
	return (
		<View
			{...viewProps}
			collapsable={false}
			testID={isBlocking ? 'blocking-touch-guard' : undefined}
			style={[style, isBlocking && styles.blocking]}
		/>
	);
}

// `none` would pass the touch to the view underneath.
const styles = StyleSheet.create({ blocking: { pointerEvents: 'box-only' } });
