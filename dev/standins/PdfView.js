import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { Problem } from '../../domain/Problem.js';
import { showPdf } from './pdf/showPdf.js';

// The part of pdf.js's own style sheet that places pages and their canvases.
const STYLES = `
  .pdfFrame { position: absolute; inset: 0; display: flex; overflow: auto; overflow-anchor: none;
    scrollbar-width: none; touch-action: pan-x pan-y; user-select: none; cursor: grab; }
  .pdfViewer { margin: auto; }
  .pdfViewer .page { --user-unit: 1; --scale-round-x: 1px; --scale-round-y: 1px;
    --total-scale-factor: calc(var(--scale-factor) * var(--user-unit));
    position: relative; margin: 0 auto; background: white; contain: strict; }
  .pdfViewer .page + .page { margin-top: 10px; }
  .pdfViewer .page * { pointer-events: none; }
  .pdfViewer canvas { position: absolute; top: 0; left: 0; width: 100%; height: 100%; }
  .pdfViewer .annotationLayer { display: none; }
`;

const problemOf = ({ name, message }) =>
  new Problem(name === 'PasswordException' ? 'document_locked' : 'document_damaged', message);

/** The phone's PDF view, played by pdf.js. */
export function PdfView({ ref, ...props }) {
  const container = useRef(null);
  const shown = useRef(null);
  const emit = useEffectEvent((event, value) => props[event](value));
  const settings = useEffectEvent(() => props);

  useEffect(() => {
    const life = new AbortController();
    const report = (event) => (value) => life.signal.aborted || emit(event, value);
    const options = { ...settings(), onPage: report('onPage'), onZoom: report('onZoom') };
    showPdf(container.current, options, life.signal).then(
      (view) => {
        shown.current = view;
        report('onLoad')(view.facts);
      },
      (error) => report('onError')(problemOf(error)),
    );
    return () => life.abort();
  }, []);

  useImperativeHandle(ref, () => ({
    goToPage: (page) => shown.current.goToPage(page),
    zoomTo: (zoom) => shown.current.zoomTo(zoom),
  }));

  return (
    <>
      <style>{STYLES}</style>
      <div ref={container} className="pdfFrame" data-testid="pdf-view" tabIndex={0}>
        <div className="pdfViewer" />
      </div>
    </>
  );
}
