import { useEffect, useState } from 'react';

const MILLISECONDS_PER_SECOND = 1000;

/** Counts against the clock, so time spent in the mail app, where timers pause, counts too. */
export function useCountdown(durationSeconds: number) {
  const [startTime, setStartTime] = useState(Date.now);
  const [currentTime, setCurrentTime] = useState(startTime);
  const elapsedSeconds = Math.floor(
    (currentTime - startTime) / MILLISECONDS_PER_SECOND,
  );
  const remainingSeconds = Math.max(durationSeconds - elapsedSeconds, 0);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (isRunning) {
      const timer = setInterval(
        () => setCurrentTime(Date.now()),
        MILLISECONDS_PER_SECOND,
      );
      return () => clearInterval(timer);
    }
  }, [isRunning]);

  function restartCountdown() {
    const now = Date.now();
    setStartTime(now);
    setCurrentTime(now);
  }

  return { remainingSeconds, restartCountdown };
}
