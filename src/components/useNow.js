import { useEffect, useState } from 'react';
import { useServices } from '../context/services.js';

/** The device's time, read again every `everyMs`, for ages and running times. */
export function useNow(everyMs = 5000) {
  const { clock } = useServices().device;
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), everyMs);
    return () => clearInterval(timer);
  }, [clock, everyMs]);
  return now;
}
