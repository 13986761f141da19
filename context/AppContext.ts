import { createContext } from 'react';

import { useRequiredContext } from '@/context/useRequiredContext';
import type { Services } from '@/services/services';
import type { AppActions, AppStore } from '@/store/appStore';

export interface AppDependencies {
	services: Services;
	store: AppStore;
}

export const AppContext = createContext<AppDependencies | undefined>(undefined);

export function useServices(): Services {
	return useRequiredContext(AppContext, 'AppContext').services;
}

export function useAppStore(): AppStore {
	return useRequiredContext(AppContext, 'AppContext').store;
}

export function useActions(): AppActions {
	return useAppStore().actions;
}
