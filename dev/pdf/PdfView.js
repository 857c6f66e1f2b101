import { getDocument, GlobalWorkerOptions } from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.mjs?url';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

GlobalWorkerOptions.workerSrc = workerUrl;

const RENDER_SCALE = 2;
const PAGE_GAP = 10;

function PdfPage({ page }) {
  const canvasRef = useRef(null);
  const viewport = page.getViewport({ scale: RENDER_SCALE });

  // Draws the page when it first scrolls into view, as the phone's viewer does.
  useEffect(() => {
    const canvas = canvasRef.current;
    const observer = new IntersectionObserver(async entries => {
      if (entries.some(entry => entry.isIntersecting)) {
        observer.disconnect();
        const canvasContext = canvas.getContext('2d');
        await page.render({ canvasContext, viewport: page.getViewport({ scale: RENDER_SCALE }) })
          .promise;
        canvas.setAttribute('aria-busy', 'false');
      }
    });
    observer.observe(canvas);
    return () => observer.disconnect();
  }, [page]);

  return (
    <canvas
      ref={canvasRef}
      role="img"
      aria-label={`PDF page ${page.pageNumber}`}
      aria-busy="true"
      width={viewport.width}
      height={viewport.height}
      style={{ display: 'block', width: '100%', marginBottom: PAGE_GAP, background: 'white' }}
    />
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
