import * as z from 'zod';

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

export const idSchema = z.string().min(1).max(64);
export const dateSchema = z.iso.date();
export const dateTimeSchema = z.iso.datetime();
export const amountMinorSchema = z.int().positive();
export const currencySchema = z.string().regex(/^[A-Z]{3}$/);
export const shortNoteSchema = z.string().max(MAX_LENGTH.shortNote);
export const longNoteSchema = z.string().max(MAX_LENGTH.longNote);
export const invoiceNumberSchema = z.string().min(1).max(MAX_LENGTH.invoiceNumber);
export const referenceSchema = z.string().min(1).max(MAX_LENGTH.reference);
