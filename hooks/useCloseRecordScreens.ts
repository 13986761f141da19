import { router, useNavigation } from 'expo-router';

import type { StackRoute } from '@/hooks/navigation';

/** After a deep link, Expo Router also gives the link's `id` to the Queue's route. */
function isRecordScreen({ name, params }: StackRoute, recordId: string): boolean {
	return name.includes('[id]') && params?.id === recordId;
}

function isSameScreen(route: StackRoute, otherRoute: StackRoute | undefined): boolean {
	return route.name === otherRoute?.name && route.params?.id === otherRoute.params?.id;
}

/** Returns a function that closes every screen of a deleted record, wherever it is in the stack. */
export function useCloseRecordScreens(): (recordId: string) => void {
	const navigation = useNavigation();
	return (recordId) => {
		const state = navigation.getState();
		const routes = (state?.routes ?? [])
			.filter((route) => !isRecordScreen(route, recordId))
			.filter((route, index, keptRoutes) => !isSameScreen(route, keptRoutes[index - 1]));
		if (routes.length === 0) {
			router.replace('/');
			return;
		}
		navigation.dispatch({ type: 'RESET', payload: { ...state, routes, index: routes.length - 1 } });
	};
}
