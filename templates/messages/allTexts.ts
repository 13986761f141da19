import { DUTCH_TEXTS } from '@/templates/messages/dutch';
import { ENGLISH_TEXTS } from '@/templates/messages/english';
import { FRENCH_TEXTS } from '@/templates/messages/french';
import { GERMAN_TEXTS } from '@/templates/messages/german';
import { ITALIAN_TEXTS } from '@/templates/messages/italian';
import type { LanguageTexts } from '@/templates/messages/languageTexts';
import { PORTUGUESE_TEXTS } from '@/templates/messages/portuguese';
import { SPANISH_TEXTS } from '@/templates/messages/spanish';
import type { MessageLanguage } from '@/types/records';

export const TEXTS_BY_LANGUAGE: Record<MessageLanguage, LanguageTexts> = {
	en: ENGLISH_TEXTS,
	de: GERMAN_TEXTS,
	fr: FRENCH_TEXTS,
	es: SPANISH_TEXTS,
	it: ITALIAN_TEXTS,
	nl: DUTCH_TEXTS,
	pt: PORTUGUESE_TEXTS,
};
