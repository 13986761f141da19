import type { FakeBilling, StoreConnection } from '@/dev/billing.fake';
import type { DevClock } from '@/dev/devClock';
import { ignoreProgress, parseRecordInput, type RecordInput } from '@/dev/recordInput';
import { buildSampleRecords } from '@/dev/sampleData/sampleRecords';
import type { FaultableStorage } from '@/dev/storageFaults';
import type { PurchaseResult } from '@/services/billing';
import type { Services } from '@/services/services';
import type { StateStore } from '@/store/appState';
import type { AppStore } from '@/store/appStore';
import type { IsoDate } from '@/types/records';
import { toIsoDate } from '@/utils/calendar';

export interface DevServices extends Services, DevClock {
	storage: FaultableStorage;
	billing: FakeBilling;
}

/** The controls that work both on a phone and in a browser. */
export interface DevControls {
	/** Replaces the stored records and reconciles them. */
	loadRecords: (input: RecordInput) => Promise<void>;
	/** Also grants Pro, because the sample exceeds the Free limit. */
	loadSampleData: () => Promise<void>;
	eraseRecords: () => Promise<void>;
	getDate: () => IsoDate;
	/** Without `date`, returns to the system date. */
	setDate: (date?: IsoDate) => Promise<void>;
	failNextWrite: () => void;
	/** Loads the records again with a read that rejects, which opens the load error screen. */
	simulateReadFailure: () => Promise<void>;
	getStoreAccount: FakeBilling['getAccount'];
	setProEntitlement: (isPro: boolean) => Promise<void>;
	/** Puts the app on Free, with a store account whose Pro only Restore reveals. */
	setRestorablePurchase: () => Promise<void>;
	setTrialEligibility: (isTrialEligible: boolean) => void;
	getStoreConnection: () => StoreConnection;
	setStoreConnection: (connection: StoreConnection) => void;
	getNextPurchaseResult: () => PurchaseResult;
	setNextPurchaseResult: (result: PurchaseResult) => void;
	approvePendingPurchase: () => void;
}

function waitForFirstLoad(state: StateStore): Promise<void> {
	if (state.getState().loadStatus !== 'loading') return Promise.resolve();

	return new Promise((resolve) => {
		const unsubscribe = state.subscribe(({ loadStatus }) => {
			if (loadStatus === 'loading') return;
			unsubscribe();
			resolve();
		});
	});
}

export function createDevControls(
	services: DevServices,
	{ state, actions }: AppStore,
): DevControls {
	const { billing, storage } = services;
	const getDate = (): IsoDate => toIsoDate(services.getNow());

	async function loadRecords(input: RecordInput): Promise<void> {
		await waitForFirstLoad(state);
		const records = await parseRecordInput(input, state.getState().records.settings);
		await actions.restoreRecords(records, ignoreProgress);
		await actions.syncNotices();
	}

	async function setProEntitlement(isPro: boolean): Promise<void> {
		await waitForFirstLoad(state);
		billing.setProEntitlement(isPro);
		await actions.refreshEntitlement();
		await actions.syncNotices();
	}

	return {
		loadRecords,
		async loadSampleData() {
			await setProEntitlement(true);
			await loadRecords(buildSampleRecords(getDate(), services.getLocale()));
		},
		async eraseRecords() {
			await waitForFirstLoad(state);
			await actions.eraseRecords();
		},
		getDate,
		async setDate(date) {
			services.setDate(date);
			await actions.refreshApp();
		},
		failNextWrite: storage.failNextWrite,
		async simulateReadFailure() {
			await waitForFirstLoad(state);
			storage.failNextRead();
			await actions.loadApp();
		},
		getStoreAccount: billing.getAccount,
		setProEntitlement,
		async setRestorablePurchase() {
			billing.setRestorablePurchase();
			await actions.refreshEntitlement();
		},
		setTrialEligibility: billing.setTrialEligibility,
		getStoreConnection: billing.getConnection,
		setStoreConnection: billing.setConnection,
		getNextPurchaseResult: billing.getNextPurchaseResult,
		setNextPurchaseResult: billing.setNextPurchaseResult,
		approvePendingPurchase: billing.approvePendingPurchase,
	};
}
