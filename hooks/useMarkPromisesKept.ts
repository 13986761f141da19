import { useActions } from '@/context/AppContext';
import { useSavedToast } from '@/hooks/useSavedToast';
import { useTask } from '@/hooks/useTask';

export function useMarkPromisesKept(): (invoiceIds: string[]) => void {
	const { markPromiseKept } = useActions();
	const showSavedToast = useSavedToast();
	const { runTask } = useTask();

	async function markPromisesKept(invoiceIds: string[]): Promise<void> {
		const changes = await Promise.all(invoiceIds.map(markPromiseKept));
		if (changes.length === 1) showSavedToast('Promise marked as kept', changes[0]);
		else showSavedToast('Promises marked as kept');
	}

	return (invoiceIds) => runTask(() => markPromisesKept(invoiceIds));
}
