import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SpreadRow } from '@/components/ui/SpreadRow';

interface PreviewRowProps {
	clientName?: string;
	number?: string;
	/** An amount or a badge, opposite the client's name. */
	trailing: ReactNode;
	/** Opposite the invoice number. */
	detail: string;
	message?: string;
}

export function PreviewRow({
	clientName = 'No client',
	number = 'No number',
	trailing,
	detail,
	message,
}: PreviewRowProps): ReactNode {
	return (
		<Card accessible className='mb-2.5 gap-0.5 px-4 py-3'>
			<SpreadRow>
				<AppText variant='label' numberOfLines={1} className='grow basis-20'>
					{clientName}
				</AppText>
				{trailing}
			</SpreadRow>
			<SpreadRow>
				<AppText variant='mono' color='textMuted' numberOfLines={1} className='grow basis-20'>
					{number}
				</AppText>
				<AppText variant='caption' color='textMuted'>
					{detail}
				</AppText>
			</SpreadRow>
			{!!message && <AppText variant='caption'>{message}</AppText>}
		</Card>
	);
}
