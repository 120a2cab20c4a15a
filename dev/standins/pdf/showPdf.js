import clamp from 'lodash/clamp.js';
import times from 'lodash/times.js';
import { listenForGestures } from './gestures.js';
import { outlineOf } from './outline.js';
import { startPdfjs } from './pdfjs.js';

// Above this, pdf.js draws a page coarsely as a whole and sharply where it is visible.
const PAGE_CANVAS_PIXELS = 2 ** 22;

function createViewer({ PDFViewer, EventBus, AnnotationMode, AnnotationEditorType }, options) {
  return new PDFViewer({
    ...options,
    eventBus: new EventBus(),
    textLayerMode: 0,
    annotationMode: AnnotationMode.ENABLE,
    annotationEditorMode: AnnotationEditorType.DISABLE,
    enableAutoLinking: false,
    removePageBorders: true,
    maxCanvasPixels: PAGE_CANVAS_PIXELS,
  });
}

/** Runs `change`, then scrolls so that the spot of the page that was at `point` is there again. */
function keepInPlace(viewer, point, change) {
  const { container } = viewer;
  const frame = container.getBoundingClientRect();
  const { clientX = frame.x + frame.width / 2, clientY = frame.y + frame.height / 2 } = point;
  const { div } = viewer.getPageView(viewer.currentPageNumber - 1);
  const before = div.getBoundingClientRect();
  change();
  const after = div.getBoundingClientRect();
  const grown = after.width / before.width;
  container.scrollBy(
    after.x + (clientX - before.x) * grown - clientX,
    after.y + (clientY - before.y) * grown - clientY,
  );
  viewer.update();
}

/** The middle of what can be seen of the current page. */
function middleOfPage(viewer) {
  const frame = viewer.container.getBoundingClientRect();
  const page = viewer.getPageView(viewer.currentPageNumber - 1).div.getBoundingClientRect();
  return { clientY: (Math.max(frame.top, page.top) + Math.min(frame.bottom, page.bottom)) / 2 };
}

/** pdf.js gives every page the first one's size until it is drawn, which would move the open one. */
const sizePages = (viewer, pdf) =>
  Promise.all(
    times(pdf.numPages, async (at) => {
      const [view, page] = [viewer.getPageView(at), await pdf.getPage(at + 1)];
      if (!view.pdfPage) view.setPdfPage(page);
    }),
  );

/** Shows a PDF in `container` until `signal` aborts. Resolves to its facts and its commands. */
export async function showPdf(container, options, signal) {
  const { uri, password, initialPage, fit, minZoom, maxZoom, onPage, onZoom } = options;
  const [pdfjs, file] = await Promise.all([startPdfjs(), fetch(uri)]);
  const data = await file.arrayBuffer();
  signal.throwIfAborted();
  const viewer = createViewer(pdfjs, { container, abortSignal: signal });
  const loading = pdfjs.load({ data, password });
  const resizes = new ResizeObserver(() => refit(zoom));
  signal.addEventListener('abort', () => {
    resizes.disconnect();
    viewer.setDocument(null);
    loading.destroy();
  });

  const pdf = await loading.promise;
  const page = clamp(initialPage, 1, pdf.numPages);
  const first = await pdf.getPage(1);
  const size = first.getViewport({ scale: pdfjs.PixelsPerInch.PDF_TO_CSS_UNITS });
  let zoom = 1;
  const scale = () =>
    zoom *
    Math.min(
      container.clientWidth / size.width,
      fit === 'page' ? container.clientHeight / size.height : Infinity,
    );
  function zoomTo(wanted, point = middleOfPage(viewer)) {
    zoom = clamp(wanted, minZoom, maxZoom);
    keepInPlace(viewer, point, () => (viewer.currentScale = scale()));
    onZoom(zoom);
  }

  function refit(wanted) {
    const shown = viewer.currentPageNumber;
    if (!scale()) return;
    zoomTo(wanted);
    if (zoom <= 1) viewer.currentPageNumber = shown;
  }

  await new Promise((resolve) => {
    viewer.eventBus.on('pagesinit', resolve);
    viewer.setDocument(pdf);
  });
  if (minZoom < 1) await sizePages(viewer, pdf);
  signal.throwIfAborted();
  if (scale()) viewer.currentScale = scale();
  viewer.currentPageNumber = page;
  viewer.eventBus.on('pagechanging', ({ pageNumber }) => onPage(pageNumber));
  resizes.observe(container);
  listenForGestures(container, { zoomNow: () => zoom, zoomTo, maxZoom, signal });
  return {
    facts: { pageCount: pdf.numPages, outline: await outlineOf(pdf) },
    goToPage: (number) => (viewer.currentPageNumber = number),
    zoomTo: refit,
  };
}
