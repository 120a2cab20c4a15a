import { useEffect, useState } from 'react';

const NOTICED_AFTER_MS = 600;

/** A banner ignores taps until this is true, since those were aimed at what it has just covered. */
export function useNoticed(id) {
  const [noticedId, setNoticedId] = useState();
  useEffect(() => {
    const timer = setTimeout(() => setNoticedId(id), NOTICED_AFTER_MS);
    return () => clearTimeout(timer);
  }, [id]);
  return noticedId === id;
}
