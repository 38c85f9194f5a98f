import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { createConnectMiddleware, loadConfig } from 'metro';

const PREVIEW_DIRECTORY = path.join(__dirname, '../preview');
const BUNDLE_PATH = '/dev/preview/index.bundle?platform=web&dev=true';
const ICON_FONT_PATH =
  require.resolve('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');

function sendContent(
  response: ServerResponse,
  contentType: string,
  content: string | Buffer,
): void {
  response.writeHead(200, { 'Content-Type': contentType }).end(content);
}

function renderPage(backend: 'real' | 'fake'): string {
  return readFileSync(path.join(PREVIEW_DIRECTORY, 'index.html'), 'utf8')
    .replace('%BACKEND%', backend)
    .replace('%BUNDLE_PATH%', BUNDLE_PATH);
}

/** Serves the preview on loopback and forwards `/api` to `backendUrl`. Resolves with its URL after the first build. */
export async function startPreviewServer(
  port: number,
  backendUrl: string | null,
): Promise<string> {
  const config = await loadConfig({
    config: path.join(PREVIEW_DIRECTORY, 'metro.config.js'),
  });
  const { metroServer } = await createConnectMiddleware(config, {
    watch: true,
  });
  const forwardToBackend =
    backendUrl === null ? null : createProxyMiddleware({ target: backendUrl });

  const server = createServer((request, response) => {
    const [pathname] = (request.url ?? '/').split('?');
    if (pathname === '/') {
      sendContent(
        response,
        'text/html',
        renderPage(backendUrl === null ? 'fake' : 'real'),
      );
    } else if (pathname === '/preview.css') {
      sendContent(
        response,
        'text/css',
        readFileSync(path.join(PREVIEW_DIRECTORY, 'preview.css')),
      );
    } else if (pathname === '/icons.ttf') {
      sendContent(response, 'font/ttf', readFileSync(ICON_FONT_PATH));
    } else if (pathname.startsWith('/api/') && forwardToBackend !== null) {
      forwardToBackend(request, response);
    } else {
      metroServer.processRequest(request, response, error =>
        response.writeHead(error ? 500 : 404).end(error?.message),
      );
    }
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  const url = `http://localhost:${(server.address() as AddressInfo).port}`;
  await fetch(url + BUNDLE_PATH, { method: 'HEAD' });
  return url;
}
