import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { TextButton } from '@/components/ui/TextButton';
import type { ImportSelection } from '@/domain/import/plan/selection';
import { FREE_ACTIVE_INVOICE_LIMIT } from '@/domain/invoices/limits';
import { openPaywall } from '@/hooks/navigation';
import { useFormatter } from '@/hooks/useAppState';

interface FreeLimitBannerProps {
	selection: ImportSelection;
}

export function FreeLimitBanner({
	selection: { capacity, excessCount },
}: FreeLimitBannerProps): ReactNode {
	const { formatCount } = useFormatter();
	const limitText = `${formatCount(excessCount, 'invoice')} won't fit, because Free allows up to ${FREE_ACTIVE_INVOICE_LIMIT} active invoices.`;
	const message =
		capacity > 0
			? `${limitText} The most overdue come first. Select another to swap it in.`
			: limitText;
	return (
		<Banner icon='lock-outline' tone='warning' message={message}>
			<TextButton label='Import all with Pro' onPress={() => openPaywall('limit')} />
		</Banner>
	);
}
