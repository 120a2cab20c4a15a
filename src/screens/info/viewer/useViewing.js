import { useReducer, useRef } from 'react';
import { zoomLimitsFor } from './zoom.js';

const UNOPENED = { loaded: false, problem: null, zoom: 1 };

const merge = (state, change) => ({ ...state, ...change });

/**
 * The state of an open file, the commands for it, and `viewProps` for the view that draws it.
 * A view takes its settings once, so a new fit or password is a new `attempt` at the same page.
 */
export function useViewing({ initialPage = 1, document }, initialFit) {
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
  const { page, fit, password, minZoom, maxZoom } = state;
  const reopen = (settings) => change({ ...UNOPENED, ...settings, attempt: state.attempt + 1 });

  return {
    ...state,
    reopen,
    goToPage(wanted) {
      if (!state.loaded) return;
      view.current.goToPage(wanted);
      change({ page: wanted });
    },
    zoomTo(zoom) {
      view.current.zoomTo(zoom);
      change({ zoom });
    },
    viewProps: {
      ref: view,
      initialPage: page,
      fit,
      password,
      minZoom,
      maxZoom,
      onLoad: (facts) => change({ ...facts, loaded: true, page: Math.min(page, facts.pageCount) }),
      onPage: (shown) => change({ page: shown }),
      onZoom: (zoom) => change({ zoom }),
      onError: (problem) => change({ problem, loaded: false }),
    },
  };
}
