import { truncateText } from '@/utils/text';

const HOST_ID = 'preview-banner';
const VISIBLE_DURATION_MS = 5000;
const MAX_DETAIL_LENGTH = 140;

const BANNER_STYLE = `
	position: fixed; top: 8px; right: 8px; left: 8px; z-index: 10000; max-width: 420px; margin: auto;
	padding: 10px 14px; border-radius: 12px; background: #202124; color: #fff;
	font: 13px/18px system-ui, sans-serif; white-space: pre-line; overflow-wrap: anywhere;
	pointer-events: none;
`;

/** Reports what a phone would pass to another app. The banner takes no clicks and no focus. */
export function showPreviewBanner(title: string, detail = ''): void {
	const detailLine = detail.replace(/\s+/g, ' ');
	const banner = document.createElement('div');
	banner.style.cssText = BANNER_STYLE;
	banner.textContent = `${title}\n${truncateText(detailLine, MAX_DETAIL_LENGTH)}`;

	// A closed shadow root keeps the text from matching the locators of browser tests.
	const host = document.createElement('div');
	host.id = HOST_ID;
	host.attachShadow({ mode: 'closed' }).append(banner);

	document.getElementById(HOST_ID)?.remove();
	document.body.append(host);
	setTimeout(() => host.remove(), VISIBLE_DURATION_MS);
}
