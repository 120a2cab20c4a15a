import { useCallback, useEffect, useEffectEvent, useReducer, useRef } from 'react';
import { useLoaded } from '../../../components/index.js';
import { useDocumentSearchActions } from '../../../context/stores.js';
import { wholePageZoom, zoomLimitsFor } from './zoom.js';

const UNOPENED = { loaded: false, problem: null, zoom: 1 };
const CLOSE_ENOUGH = 0.1;

const merge = (state, change) => ({ ...state, ...change });

function usePageSizes(textPath) {
  const { pageSizesIn } = useDocumentSearchActions();
  return useLoaded(useCallback(() => textPath && pageSizesIn(textPath), [pageSizesIn, textPath]))
    .value;
}

/**
 * The state of an open file, the commands for it, and `viewProps` for the view that draws it.
 * A view takes its settings once, so a new fit or password is a new `attempt` at the same page.
 */
export function useViewing({ initialPage = 1, document, textPath }, initialFit) {
  const view = useRef(null);
  const [state, change] = useReducer(merge, {
    ...UNOPENED,
    attempt: 0,
    fit: initialFit,
    page: initialPage,
    pageCount: 0,
    outline: [],
    ...zoomLimitsFor(document?.paper),
  });
  const { loaded, page, zoom, frame, fit, password, minZoom, maxZoom } = state;
  const reopen = (settings) => change({ ...UNOPENED, ...settings, attempt: state.attempt + 1 });
  // Zoom 1 fits the first page, so sizes matter only where another is wider.
  const sizes = usePageSizes(minZoom < 1 ? textPath : null);

  function zoomTo(wanted) {
    view.current.zoomTo(wanted);
    change({ zoom: wanted });
  }

  function show(wanted, whole) {
    if (!loaded) return;
    view.current.goToPage(wanted);
    change({ page: wanted });
    if (whole) zoomToWhole(wanted);
  }

  function zoomToWhole(shown) {
    const whole = Math.max(wholePageZoom(sizes, shown, frame), minZoom);
    if (loaded && Math.abs(zoom / whole - 1) > CLOSE_ENOUGH) zoomTo(whole);
  }

  const fitting = Boolean(sizes) && fit === 'page' && zoom <= 1;
  const fitOpened = useEffectEvent(() => fitting && zoomToWhole(page));
  useEffect(() => {
    fitOpened();
  }, [loaded, sizes]);

  return {
    ...state,
    reopen,
    zoomTo,
    goToPage: (wanted) => show(wanted, fitting),
    showWhole: (wanted) => (wanted === page ? zoomToWhole(page) : show(wanted, true)),
    measure: ({ nativeEvent }) => change({ frame: nativeEvent.layout }),
    viewProps: {
      ref: view,
      initialPage: page,
      fit,
      password,
      minZoom,
      maxZoom,
      onLoad: (facts) => change({ ...facts, loaded: true, page: Math.min(page, facts.pageCount) }),
      onPage: (shown) => change({ page: shown }),
      onZoom: (reached) => change({ zoom: reached }),
      onError: (problem) => change({ problem, loaded: false }),
    },
  };
}
