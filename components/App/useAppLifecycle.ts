import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useActions, useServices } from '@/context/AppContext';
import { useAppState } from '@/hooks/useAppState';
import { addCalendarDays, toLocalInstant } from '@/utils/calendar';

/** A timer can fire slightly early, which would read the old date. */
const MIDNIGHT_MARGIN_MS = 500;

/** Loads the app, then refreshes it on foreground, at local midnight and on a store event. */
export function useAppLifecycle(): void {
	const { loadApp, refreshApp, refreshEntitlement } = useActions();
	const { billing, sharing, getNow } = useServices();
	const today = useAppState((state) => state.context.today);

	useEffect(() => {
		sharing.removeSharedFiles();
		void loadApp().then(refreshApp);
	}, [sharing, loadApp, refreshApp]);

	useEffect(() => {
		const subscription = AppState.addEventListener('change', (status) => {
			if (status === 'active') void refreshApp();
		});
		return () => subscription.remove();
	}, [refreshApp]);

	useEffect(() => {
		const midnight = toLocalInstant(addCalendarDays(today, 1), '00:00');
		const delayMs = midnight.getTime() - getNow().getTime() + MIDNIGHT_MARGIN_MS;
		const timer = setTimeout(() => void refreshApp(), delayMs);
		return () => clearTimeout(timer);
	}, [today, getNow, refreshApp]);

	useEffect(() => billing.onChange(() => void refreshEntitlement()), [billing, refreshEntitlement]);
}
