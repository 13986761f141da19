// Serves dist/preview on loopback. Usage: node scripts/servePreview.mjs <port>
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';

const HOST = '127.0.0.1';
const PREVIEW_DIRECTORY = path.join(import.meta.dirname, '../dist/preview');
const CONTENT_TYPES = {
	'.css': 'text/css',
	'.html': 'text/html; charset=utf-8',
	'.js': 'text/javascript; charset=utf-8',
	'.ico': 'image/x-icon',
	'.png': 'image/png',
	'.ttf': 'font/ttf',
};

/** Any path without an asset extension is a route, which the app resolves from index.html. */
function resolveFilePath(requestUrl) {
	const { pathname } = new URL(requestUrl, `http://${HOST}`);
	// Normalizing an absolute path removes every `..` segment.
	const assetPath = path.normalize(decodeURIComponent(pathname));
	const isAsset = path.extname(assetPath) in CONTENT_TYPES;
	return path.join(PREVIEW_DIRECTORY, isAsset ? assetPath : 'index.html');
}

async function handleRequest(request, response) {
	try {
		const filePath = resolveFilePath(request.url);
		const content = await readFile(filePath);
		response.writeHead(200, { 'Content-Type': CONTENT_TYPES[path.extname(filePath)] }).end(content);
	} catch {
		response.writeHead(404).end();
	}
}

const port = Number(process.argv[2]);
createServer(handleRequest).listen(port, HOST, () => {
	console.log(`Serving ${PREVIEW_DIRECTORY} at http://${HOST}:${port}`);
});
