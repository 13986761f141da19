import type { ReactNode } from 'react';

import { ImportTotalsCard } from '@/components/Import/ImportTotalsCard';
import { Banner } from '@/components/ui/Banner';
import { TextButton } from '@/components/ui/TextButton';
import type { ImportPreview } from '@/domain/import/plan/preview';
import { FREE_ACTIVE_INVOICE_LIMIT } from '@/domain/invoices/limits';
import { openPaywall } from '@/hooks/navigation';
import { useFormatter } from '@/hooks/useAppState';

interface ImportSummaryProps {
	preview: ImportPreview;
}

export function ImportSummary({ preview: { totals, skippedRows } }: ImportSummaryProps): ReactNode {
	const { formatCount } = useFormatter();
	const excessCount = skippedRows.filter(({ reason }) => reason === 'free_limit').length;
	return (
		<>
			{totals.length > 0 && <ImportTotalsCard totals={totals} />}
			{totals.length === 0 && excessCount === 0 && (
				<Banner icon='information-outline' message='No new invoices to import.' />
			)}
			{excessCount > 0 && (
				<Banner
					icon='lock-outline'
					tone='warning'
					message={`${formatCount(excessCount, 'invoice')} won't fit, because Free allows up to ${FREE_ACTIVE_INVOICE_LIMIT} active invoices.`}>
					<TextButton label='Import all with Pro' onPress={() => openPaywall('limit')} />
				</Banner>
			)}
		</>
	);
}
