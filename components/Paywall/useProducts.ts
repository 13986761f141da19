import { useCallback, useEffect, useState } from 'react';

import { useServices } from '@/context/AppContext';
import { type Product, StoreUnavailable } from '@/services/billing';

interface ProductsState {
	status: 'loading' | 'ready' | 'unavailable';
	products: Product[];
}

const LOADING_STATE: ProductsState = { status: 'loading', products: [] };

export function useProducts(): ProductsState & { reloadProducts: () => void } {
	const { billing, logger } = useServices();
	const [state, setState] = useState(LOADING_STATE);

	const requestProducts = useCallback(() => {
		billing.getProducts().then(
			(products) => setState({ status: 'ready', products }),
			(error: unknown) => {
				if (!(error instanceof StoreUnavailable)) logger.logError('getProducts', error);
				setState({ status: 'unavailable', products: [] });
			},
		);
	}, [billing, logger]);
	useEffect(requestProducts, [requestProducts]);

	function reloadProducts(): void {
		setState(LOADING_STATE);
		requestProducts();
	}

	return { ...state, reloadProducts };
}
