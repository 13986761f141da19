import type { screen } from '@testing-library/react-native';

import { advanceTime } from '@/__tests__/support/deviceEvents';
import { TOUCH_GUARD_DURATION_MS } from '@/components/ui/TouchGuard';

type ScreenElement = ReturnType<typeof screen.getByText>;

function isTouchBlocked({ parent }: ScreenElement): boolean {
	return (
		parent !== null && (parent.props.testID === 'blocking-touch-guard' || isTouchBlocked(parent))
	);
}

/** Advances the fake timers only if a `TouchGuard` is blocking `element`. */
export async function waitUntilTouchable(element: ScreenElement) {
	if (isTouchBlocked(element)) await advanceTime(TOUCH_GUARD_DURATION_MS);
}
