import { useActions } from '@/context/AppContext';
import { useToast } from '@/context/ToastContext';
import { useTask } from '@/hooks/useTask';

/** `restorePurchases` reports every outcome in a toast. */
export function useRestorePurchases(): { isRestoring: boolean; restorePurchases: () => void } {
	const actions = useActions();
	const { showToast } = useToast();
	const { isBusy, runTask } = useTask();

	async function requestRestore(): Promise<void> {
		const result = await actions.restorePurchases();
		if (result === 'cancelled') showToast({ kind: 'info', message: 'Restore canceled' });
		else if (result.isPro) showToast({ kind: 'success', message: 'Pro restored' });
		else showToast({ kind: 'info', message: 'Nothing to restore on this store account' });
	}

	return {
		isRestoring: isBusy,
		restorePurchases: () => runTask(requestRestore),
	};
}
