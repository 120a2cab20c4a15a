import { use, useEffect } from 'react';
import { SheetCover, widths } from '../../components/index.js';
import { useAppearance } from '../../context/appearance.js';
import { useMapMargins } from './useMapMargins.js';

/** Tells the map that a tool takes its whole height, so that the controls behind it go away. */
export function useWholePanel() {
  const { report } = use(SheetCover);
  const { wide } = useAppearance();
  const { left } = useMapMargins();
  useEffect(() => {
    report?.({ whole: true, bottom: 0, left: wide ? left + widths.panel : 0 });
    return () => report?.(null);
  }, [report, wide, left]);
}
