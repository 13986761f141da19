import '@/utils/textDecoderPolyfill';

import { ensureString } from 'ensure-string';

/** Decodes UTF-8, UTF-16 with a byte order mark, or Windows-1252. Never throws. */
export function decodeText(bytes: Uint8Array): string {
	return ensureString(bytes);
}
