import { useContext } from 'react';

import { useStore } from 'zustand';

import { useAppStore } from '@/context/AppContext';
import { ScreenStateContext } from '@/context/ScreenStateContext';
import type { QueryContext } from '@/domain/context';
import type { Queue } from '@/domain/followUp/queue';
import { type AppState, selectQueue } from '@/store/appState';
import type { RecordCollections, Settings } from '@/types/records';
import type { Formatter } from '@/utils/formatter';

export function useAppState<Value>(selectValue: (state: AppState) => Value): Value {
	const { state } = useAppStore();
	return useStore(useContext(ScreenStateContext) ?? state, selectValue);
}

export function useRecords(): RecordCollections {
	return useAppState((state) => state.records);
}

export function useSettings(): Settings {
	return useAppState((state) => state.records.settings);
}

export function useQueue(): Queue {
	return useAppState(selectQueue);
}

export function useQueryContext(): QueryContext {
	return useAppState((state) => state.context);
}

export function useFormatter(): Formatter {
	return useQueryContext().formatter;
}
