import { getDocument, GlobalWorkerOptions } from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.mjs?url';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

GlobalWorkerOptions.workerSrc = workerUrl;

const RENDER_SCALE = 2;
const PAGE_GAP = 10;

// An image element scales down more smoothly than a canvas does.
async function renderPageToUri(page) {
  const viewport = page.getViewport({ scale: RENDER_SCALE });
  const canvas = document.createElement('canvas');
  Object.assign(canvas, { width: viewport.width, height: viewport.height });
  const canvasContext = canvas.getContext('2d', { willReadFrequently: true });
  await page.render({ canvasContext, viewport }).promise;
  return canvas.toDataURL();
}

function PdfPage({ page }) {
  const containerRef = useRef(null);
  const [imageUri, setImageUri] = useState(null);
  const { width, height } = page.getViewport({ scale: 1 });

  // Draws the page when it first scrolls into view, as the phone's viewer does.
  useEffect(() => {
    const observer = new IntersectionObserver(async entries => {
      if (entries.some(entry => entry.isIntersecting)) {
        observer.disconnect();
        setImageUri(await renderPageToUri(page));
      }
    });
    observer.observe(containerRef.current);
    return () => observer.disconnect();
  }, [page]);

  return (
    <div
      ref={containerRef}
      role="img"
      aria-label={`PDF page ${page.pageNumber}`}
      aria-busy={imageUri === null}
      style={{ aspectRatio: width / height, marginBottom: PAGE_GAP, background: 'white' }}
    >
      {imageUri ? <img src={imageUri} alt="" style={{ display: 'block', width: '100%' }} /> : null}
    </div>
  );
}

async function loadPages(blob) {
  const pdfDocument = await getDocument({ data: await blob.arrayBuffer() }).promise;
  return Promise.all(
    Array.from({ length: pdfDocument.numPages }, (_, index) => pdfDocument.getPage(index + 1)),
  );
}

export function PdfView({ blob, zoom, style, onPageChange, onError }) {
  const [pages, setPages] = useState([]);
  useEffect(() => {
    loadPages(blob).then(setPages, onError);
  }, [blob, onError]);

  function reportVisiblePage({ currentTarget: { scrollTop, scrollHeight, clientHeight } }) {
    const centerFraction = (scrollTop + clientHeight / 2) / scrollHeight;
    onPageChange(Math.floor(centerFraction * pages.length) + 1);
  }

  return (
    <View style={style}>
      <div
        onScroll={reportVisiblePage}
        style={{ position: 'absolute', inset: 0, overflow: 'auto' }}
      >
        <div style={{ width: `${zoom * 100}%` }}>
          {pages.map(page => (
            <PdfPage key={page.pageNumber} page={page} />
          ))}
        </div>
      </div>
    </View>
  );
}
