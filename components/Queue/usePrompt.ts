import { useShallow } from 'zustand/shallow';

import { findPrompt } from '@/domain/followUp/prompts';
import { useAppState } from '@/hooks/useAppState';

export function usePrompt(): ReturnType<typeof findPrompt> {
	return useAppState(
		useShallow(({ records, context, isNotificationPermissionDenied }) =>
			findPrompt(records, context.today, isNotificationPermissionDenied),
		),
	);
}
