import { type ReactNode, useId } from 'react';
import { type GestureResponderEvent, Pressable, type PressableProps } from 'react-native';

interface TouchableProps extends PressableProps {
	onPress: () => void;
}

interface Tap {
	controlId: string;
	timeMs: number;
	pageX: number;
	pageY: number;
}

const DOUBLE_TAP_INTERVAL_MS = 450;
const DOUBLE_TAP_RADIUS = 24;

/** Shared by every control, because the two taps of a double tap can reach different ones. */
let previousTap: Tap | undefined;

function isSecondTapOnOtherControl(tap: Tap): boolean {
	// A press from a keyboard has no position.
	if (!previousTap || previousTap.controlId === tap.controlId || !tap.pageX) return false;

	const distance = Math.hypot(tap.pageX - previousTap.pageX, tap.pageY - previousTap.pageY);
	const intervalMs = Math.abs(tap.timeMs - previousTap.timeMs);
	return distance < DOUBLE_TAP_RADIUS && intervalMs < DOUBLE_TAP_INTERVAL_MS;
}

/**
 * The base of everything tappable. When a tap puts a new control under the finger, such as a sheet's
 * Save or a dialog's Delete, that control ignores the second half of a double tap.
 */
export function Touchable({ onPress, ...pressableProps }: TouchableProps): ReactNode {
	const controlId = useId();

	function handlePress({ nativeEvent, timeStamp }: GestureResponderEvent): void {
		const { pageX, pageY, timestamp } = nativeEvent;
		// A touch has its own time, which a slow render between the two taps does not delay.
		const tap = { controlId, pageX, pageY, timeMs: timestamp || timeStamp };
		if (isSecondTapOnOtherControl(tap)) return;

		previousTap = tap;
		onPress();
	}

	return <Pressable {...pressableProps} onPress={handlePress} />;
}
