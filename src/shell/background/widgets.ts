import { millisecondsInDay } from 'date-fns/constants';
import { AppState } from 'react-native';

import { appLogbook } from '../../services/logbook/appLogbook';
import { createFeedKeeper } from '../../services/widgets/feedKeeper';
import { host } from '../../services/widgets/host';
import { VOYAGE_TYPES, allVoyagesRead } from '../../store/commonReads';
import { currentMoment, currentWording, useDevice } from '../../store/device';
import { supplyRead } from '../../store/readCache';
import { useWidgetFeed } from '../../store/widgetFeed';

/** Keeps the widgets' feed current. It only listens to saves, so a failure here cannot block one. */
export function startWidgets(): () => void {
  let builtAt = currentMoment().now;
  const keeper = createFeedKeeper({
    logbook: appLogbook(),
    present() {
      const moment = currentMoment();
      builtAt = moment.now;
      return { moment, wording: currentWording() };
    },
    // The Atlas and Insights need the same voyages, and so open without reading them.
    onRead: (voyages) => supplyRead(allVoyagesRead(), voyages),
    publish(feed) {
      useWidgetFeed.setState({ feed, failure: null });
      return host.publish(feed);
    },
    onFailure: (failure) => useWidgetFeed.setState({ failure }),
  });
  keeper.refresh();

  const stopWatchingSaves = appLogbook().subscribe(({ types }) => {
    if (VOYAGE_TYPES.some((type) => types.has(type))) keeper.refresh();
  });
  const stopWatchingDevice = useDevice.subscribe(({ wording, moment }, before) => {
    const age = moment.now - builtAt;
    // A feed reaches neither back nor forever.
    const isDated = age < 0 || age > millisecondsInDay;
    if (isDated || wording !== before.wording || moment.phoneZone !== before.moment.phoneZone)
      keeper.refresh();
  });
  const visibility = AppState.addEventListener('change', (state) => {
    keeper.setHidden(state !== 'active');
    if (state === 'active' && useWidgetFeed.getState().failure) keeper.refresh();
  });

  return () => {
    stopWatchingSaves();
    stopWatchingDevice();
    visibility.remove();
    keeper.stop();
  };
}
