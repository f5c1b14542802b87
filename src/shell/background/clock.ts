import { millisecondsInMinute } from 'date-fns/constants';
import { AppState } from 'react-native';

import { refreshDevice } from '../../store/device';

// A stay includes its instant of departure, so the tick comes just after the minute.
const PAST_THE_MINUTE_MS = 50;

/** Keeps the present, the phone's zone and its language current. */
export function startClock(): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const wait = (): void => {
    const untilNextMinute = millisecondsInMinute - (Date.now() % millisecondsInMinute);
    timer = setTimeout(() => {
      refreshDevice();
      wait();
    }, untilNextMinute + PAST_THE_MINUTE_MS);
  };
  wait();
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && refreshDevice());
  return () => {
    clearTimeout(timer);
    foreground.remove();
  };
}
