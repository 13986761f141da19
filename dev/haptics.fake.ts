import type { Haptics } from '@/services/services';

type HapticFeedback = 'success' | 'error';

export interface FakeHaptics extends Haptics {
	/** Oldest first. */
	getPlayedFeedback: () => HapticFeedback[];
}

export function createFakeHaptics(): FakeHaptics {
	const playedFeedback: HapticFeedback[] = [];

	return {
		notifySuccess: () => void playedFeedback.push('success'),
		notifyError: () => void playedFeedback.push('error'),
		getPlayedFeedback: () => [...playedFeedback],
	};
}
