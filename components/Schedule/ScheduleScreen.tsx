import { type ReactNode, useState } from 'react';

import { Redirect } from 'expo-router';

import { ScheduleForm } from '@/components/Schedule/ScheduleForm';
import { getPaywallHref } from '@/hooks/navigation';
import { useQueryContext } from '@/hooks/useAppState';

export function ScheduleScreen(): ReactNode {
	// A lapse while the form is open keeps its edits. Saving then opens the Paywall.
	const [isInitiallyPro] = useState(useQueryContext().isPro);
	return isInitiallyPro ? <ScheduleForm /> : <Redirect href={getPaywallHref('sequence')} />;
}
