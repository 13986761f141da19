import type { ReactNode } from 'react';
import { View } from 'react-native';

import { describePlanBenefit, PLAN_NAMES } from '@/components/Paywall/planTexts';
import { RadioCard } from '@/components/ui/RadioCard';
import { useFormatter } from '@/hooks/useAppState';
import type { Product } from '@/services/billing';

interface PlanPickerProps {
	products: Product[];
	selectedId: string;
	onSelect: (productId: string) => void;
}

export function PlanPicker({ products, selectedId, onSelect }: PlanPickerProps): ReactNode {
	const formatter = useFormatter();
	return (
		<View role='radiogroup' aria-label='Plan' className='gap-2.5'>
			{products.map((product) => (
				<RadioCard
					key={product.id}
					title={PLAN_NAMES[product.period]}
					subtitle={describePlanBenefit(product, products, formatter)}
					subtitleColor='success'
					valueText={`${product.displayPrice} / ${product.period}`}
					isSelected={product.id === selectedId}
					onPress={() => onSelect(product.id)}
				/>
			))}
		</View>
	);
}
