import { useEffect, useState } from 'react';
import { useDevice } from '../context/stores.js';

/** The device's time, read again every `everyMs`, for ages and running times. */
export function useNow(everyMs = 5000) {
  const { clock } = useDevice();
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), everyMs);
    return () => clearInterval(timer);
  }, [clock, everyMs]);
  return now;
}
