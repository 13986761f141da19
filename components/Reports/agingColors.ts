import type { AgingBucketId } from '@/domain/reports/aging';
import type { ColorToken } from '@/utils/theme';

export const AGING_COLORS: Record<AgingBucketId, ColorToken> = {
	'not-due': 'aging0',
	'1-7': 'aging1',
	'8-30': 'aging2',
	'31-60': 'aging3',
	'61-plus': 'aging4',
};
