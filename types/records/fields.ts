import * as z from 'zod';

import { isCurrencyCode } from '@/utils/currencies';

/** Maximum lengths of stored text fields, in UTF-16 code units. */
export const MAX_LENGTH = {
	name: 80,
	invoiceNumber: 40,
	reference: 80,
	email: 254,
	phone: 40,
	shortNote: 200,
	longNote: 1000,
	templateBody: 2000,
} as const;

/** A date in the device's local calendar, as `YYYY-MM-DD`. String order is date order. */
export type IsoDate = string;

/** An instant in UTC, as returned by `Date.prototype.toISOString`. */
export type IsoDateTime = string;

/**
 * Years 1000 to 8999: wider than any typed date or wrong device clock, and narrow enough that a date
 * computed from a stored one still has a four-digit year.
 */
const STORED_YEAR_PATTERN = /^[1-8]/;
/** Under 1,000 years, for the same reason. */
const MAX_DAY_COUNT = 365_000;
const MAX_DATE_TIME_LENGTH = 'YYYY-MM-DDTHH:mm:ss.sssZ'.length;

export const idSchema = z.string().min(1).max(64);
export const dateSchema = z.iso.date().regex(STORED_YEAR_PATTERN);
/** For a date that is computed from stored ones, and so can lie outside their range. */
export const derivedDateSchema = z.iso.date();
export const dateTimeSchema = z.iso.datetime().max(MAX_DATE_TIME_LENGTH).regex(STORED_YEAR_PATTERN);
export const dayCountSchema = z.int().min(0).max(MAX_DAY_COUNT);
export const amountMinorSchema = z.int().positive();
export const currencySchema = z.string().length(3).refine(isCurrencyCode);
export const shortNoteSchema = z.string().max(MAX_LENGTH.shortNote);
export const longNoteSchema = z.string().max(MAX_LENGTH.longNote);
export const invoiceNumberSchema = z.string().min(1).max(MAX_LENGTH.invoiceNumber);
export const referenceSchema = z.string().min(1).max(MAX_LENGTH.reference);
