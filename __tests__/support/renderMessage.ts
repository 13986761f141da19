import { buildContext } from '@/__tests__/support/builders';
import { createScenario } from '@/__tests__/support/scenario';
import type { MessageInput } from '@/domain/followUp/reminders';
import { buildMessage } from '@/domain/messages/messages';
import type { DeviceLocale } from '@/types/locale';

export type MessageOptions = Parameters<typeof createScenario>[0] & { languageTag?: string };

export function buildLocale(languageTag: string): DeviceLocale {
	return { languageTag, decimalSeparator: '.', currency: 'EUR' };
}

/** By default, the friendly reminder for `invoice-1` of `createScenario` on an en-US device. */
export function renderMessage(
	{ languageTag = 'en-US', ...options }: MessageOptions,
	input: Partial<MessageInput> = {},
) {
	const scenario = createScenario(options);
	const { today, isPro } = scenario.getContext();
	return buildMessage(
		scenario.getRecords(),
		{ invoiceId: 'invoice-1', stage: 'friendly', ...input },
		buildContext({ today, isPro, locale: buildLocale(languageTag) }),
	);
}
