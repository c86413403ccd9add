import { useEffect, useState } from 'react';

import { toCityTime } from '@/domain/cityTime';

/** Barcelona's day and time, kept current while a screen stays open. */
export function useCityNow() {
  const [now, setNow] = useState(() => toCityTime(Date.now()));
  useEffect(() => {
    const timer = setInterval(() => setNow(toCityTime(Date.now())), 60_000);
    return () => clearInterval(timer);
  }, []);
  return now;
}
