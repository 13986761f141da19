import type { IsoDate } from '@/types/records';

/** The date of the fake services and of the test builders, unless a test sets another. */
export const DEFAULT_TODAY: IsoDate = '2027-03-02';

/** The tier of the fake services and of the test builders, unless a test sets another. */
export const DEFAULT_IS_PRO: boolean = true;
