import type { DeviceLocale } from '@/types/locale';
import { type Client, type MessageLanguage, messageLanguageSchema } from '@/types/records';

export const MESSAGE_LANGUAGES = messageLanguageSchema.options;

export const LANGUAGE_LABELS: Record<MessageLanguage, string> = {
	en: 'English',
	de: 'German',
	fr: 'French',
	es: 'Spanish',
	it: 'Italian',
	nl: 'Dutch',
	pt: 'Portuguese',
};

export const LANGUAGE_OPTIONS = MESSAGE_LANGUAGES.map((value) => ({
	value,
	label: LANGUAGE_LABELS[value],
}));

/** The language, script and region subtags of BCP 47. Hermes has no built-in parser for them. */
const LANGUAGE_TAG_PATTERN = /^([a-z]{2,3})(?:-[A-Z][a-z]{3})?(?:-([A-Z]{2}|\d{3}))?(?:-|$)/;

function parseLanguageTag(languageTag: string): { language?: string; region?: string } {
	const [, language, region] = LANGUAGE_TAG_PATTERN.exec(languageTag) ?? [];
	return { language, region };
}

/** Returns the device's language if there are texts in it, else English. */
export function getDefaultLanguage({ languageTag }: DeviceLocale): MessageLanguage {
	const { language } = parseLanguageTag(languageTag);
	return MESSAGE_LANGUAGES.find((candidate) => candidate === language) ?? 'en';
}

export function getClientLanguage(
	client: Pick<Client, 'language'>,
	locale: DeviceLocale,
): MessageLanguage {
	return client.language ?? getDefaultLanguage(locale);
}

/** Returns the device's region if the device's language is `language`. */
export function findRegion(language: MessageLanguage, locale: DeviceLocale): string | undefined {
	const deviceTag = parseLanguageTag(locale.languageTag);
	return deviceTag.language === language ? deviceTag.region : undefined;
}
