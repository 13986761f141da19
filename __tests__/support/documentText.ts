/** Returns the visible text of `html`, with one space in place of each run of tags. */
export function getDocumentText(html: string) {
	return html.replace(/<head>.*<\/head>/s, '').replace(/(\s*<[^>]*>\s*)+/g, ' ');
}
