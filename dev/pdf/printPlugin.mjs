import { json } from 'node:stream/consumers';
import { printHtml } from './printHtml.js';

async function handlePrintRequest(request, response) {
  // A page on another origin cannot send this content type without a preflight request.
  if (request.method !== 'POST' || request.headers['content-type'] !== 'application/json') {
    response.writeHead(415).end();
    return;
  }
  const { bytes, pageCount } = await printHtml(await json(request));
  response.writeHead(200, { 'Content-Type': 'application/pdf', 'Page-Count': pageCount });
  response.end(bytes);
}

/** Serves `POST /print-pdf`, which prints `{html, width, height}` for the `pdf` stand-in. */
export function createPrintPlugin() {
  return {
    name: 'print-pdf',
    configureServer(server) {
      server.middlewares.use('/print-pdf', (request, response, next) =>
        handlePrintRequest(request, response).catch(next),
      );
    },
  };
}
