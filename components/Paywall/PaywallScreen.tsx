import { type ReactNode, useCallback, useState } from 'react';
import { View } from 'react-native';

import { router, useFocusEffect } from 'expo-router';

import { PaywallHero } from '@/components/Paywall/PaywallHero';
import { PlanPicker } from '@/components/Paywall/PlanPicker';
import { ProFeatureList } from '@/components/Paywall/ProFeatureList';
import { PurchaseButton } from '@/components/Paywall/PurchaseButton';
import { useProducts } from '@/components/Paywall/useProducts';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { TextButton } from '@/components/ui/TextButton';
import { STORE_UNAVAILABLE_MESSAGE } from '@/hooks/errorMessages';
import { closeScreen } from '@/hooks/navigation';
import { useAppState, useQueryContext } from '@/hooks/useAppState';
import { useRestorePurchases } from '@/hooks/useRestorePurchases';

interface PaywallScreenProps {
	reason?: string;
}

export function PaywallScreen({ reason }: PaywallScreenProps): ReactNode {
	const { isPro } = useQueryContext();
	const { status, products, reloadProducts } = useProducts();
	const { isRestoring, restorePurchases } = useRestorePurchases();
	const [selectedId, setSelectedId] = useState<string>();
	const selectedProduct = products.find(({ id }) => id === selectedId) ?? products[0];

	// The App Store does not report a declined request, so the user can return to the plans.
	const pendingAt = useAppState((state) => state.entitlement?.pendingAt);
	const [declinedPendingAt, setDeclinedPendingAt] = useState<string>();
	const isPending = pendingAt !== undefined && pendingAt !== declinedPendingAt;

	// Closes after a purchase, a restore, or the approval of a pending purchase.
	const [isInitiallyPro] = useState(isPro);
	useFocusEffect(
		useCallback(() => {
			if (isPro && !isInitiallyPro) closeScreen();
		}, [isPro, isInitiallyPro]),
	);

	function renderMainAction(): ReactNode {
		if (isPro) return <Button label='Done' onPress={closeScreen} />;
		if (isPending) {
			return (
				<Banner
					icon='timer-sand'
					message='Your purchase is pending. Pro unlocks as soon as the store approves it.'>
					<TextButton label='Declined? Try again' onPress={() => setDeclinedPendingAt(pendingAt)} />
				</Banner>
			);
		}
		if (selectedProduct) return <PurchaseButton product={selectedProduct} />;
		if (status === 'loading') {
			return <Button label='Loading prices…' variant='secondary' isBusy onPress={reloadProducts} />;
		}
		return (
			<>
				<Banner icon='cloud-off-outline' tone='warning' message={STORE_UNAVAILABLE_MESSAGE} />
				<Button label='Retry' onPress={reloadProducts} />
			</>
		);
	}

	return (
		<Screen
			header={
				<View className='min-h-14 flex-row items-center justify-between pl-1.5 pr-4'>
					<IconButton icon='close' label='Close' onPress={closeScreen} />
					<TextButton
						label={isRestoring ? 'Restoring…' : 'Restore Purchases'}
						className='shrink'
						onPress={restorePurchases}
					/>
				</View>
			}
			isFooterGuardedOnMount
			isToastAtTop
			footer={
				<>
					{renderMainAction()}
					<View className='-mb-3 -mt-2 flex-row justify-center gap-4'>
						<TextButton label='Terms' onPress={() => router.navigate('/legal/terms')} />
						<TextButton label='Privacy Policy' onPress={() => router.navigate('/legal/privacy')} />
					</View>
				</>
			}>
			<ScrollContent>
				<PaywallHero reason={reason} />
				{/* The plans come first, so that both prices show without scrolling. */}
				{selectedProduct && !isPro && !isPending && (
					<PlanPicker
						products={products}
						selectedId={selectedProduct.id}
						onSelect={setSelectedId}
					/>
				)}
				<ProFeatureList />
			</ScrollContent>
		</Screen>
	);
}
