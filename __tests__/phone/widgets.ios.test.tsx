import { act, screen, waitFor } from '@testing-library/react-native';
import { getCalendars, getLocales } from 'expo-localization';
import { Linking } from 'react-native';

import { FEED_KEY, showingFrom } from '../../src/lib/widgets/feed';
import { navigationRef } from '../../src/navigation/navigationRef';
import { appLogbook } from '../../src/services/logbook/appLogbook';
import { refreshDevice } from '../../src/store/device';
import { renderApp, storedRecords } from '../support/renderApp';
import { IN_NAPLES, westernMed } from '../support/westernMed';

const mockStorage = { setString: jest.fn(), reloadWidget: jest.fn() };
jest.mock('@bacons/apple-targets', () => {
  globalThis.expo.modules.ExtensionStorage = {
    setString: (...args) => mockStorage.setString(...args),
    reloadWidget: () => mockStorage.reloadWidget(),
  };
  return jest.requireActual('@bacons/apple-targets');
});
jest.mock('expo-constants', () => ({ expoConfig: { extra: { widgetAppGroup: 'group.test' } } }));

const shown = () =>
  showingFrom(mockStorage.setString.mock.lastCall?.[1], { now: Date.now(), phoneZone: 'Europe/Berlin' })
    ?.face;

beforeEach(() => Object.values(mockStorage).forEach((call) => call.mockReset()));

it('check 4: the App Group gets the feed that Settings shows', async () => {
  await renderApp({ now: IN_NAPLES, logbook: westernMed(), at: ['Widgets'] });
  expect(await screen.findAllByRole('img', { name: /9 hours in port.*Naples.*Next: Palermo/ })).toHaveLength(
    4,
  );
  expect(mockStorage.setString.mock.calls).toEqual([[FEED_KEY, expect.any(String), 'group.test']]);
  expect(mockStorage.reloadWidget).toHaveBeenCalledTimes(1);
  expect(shown().panel).toMatchObject({ port: 'Naples', next: 'Palermo' });
});

it.each([
  [IN_NAPLES, { name: 'Stop', params: { stopId: 'naples' } }],
  ['2027-05-05T10:00+02:00', { name: 'Cruise', params: { cruiseId: 'med' } }],
])('a tap at %s opens %j', async (now, route) => {
  const listen = jest.spyOn(Linking, 'addEventListener').mockClear();
  await renderApp({ now, logbook: westernMed() });
  await waitFor(() => expect(shown()).toBeDefined());
  await act(async () => listen.mock.calls.forEach(([, hear]) => hear({ url: shown().panel.link })));
  expect(navigationRef.getCurrentRoute()).toMatchObject(route);
});

it('keeps a save and says so when the widgets cannot be refreshed', async () => {
  mockStorage.setString.mockImplementation(() => {
    throw new Error('No container');
  });
  await renderApp({ at: ['Widgets'] });
  await act(() => appLogbook().write({ put: westernMed() }));
  expect(await screen.findByText(/couldn't be refreshed/)).toBeOnTheScreen();
  expect((await storedRecords()).cruise).toHaveLength(1);
});

it('refreshes when the zone or the language has changed', async () => {
  await renderApp({ logbook: westernMed() });
  await waitFor(() => expect(shown()?.dial.spoken).toBe('10 days'));

  jest.mocked(getCalendars).mockReturnValue([{ timeZone: 'America/New_York', uses24hourClock: true }]);
  act(refreshDevice);
  await waitFor(() => expect(mockStorage.reloadWidget).toHaveBeenCalledTimes(2));

  jest.mocked(getLocales).mockReturnValue([{ ...getLocales()[0], languageTag: 'de-DE', languageCode: 'de' }]);
  act(refreshDevice);
  await waitFor(() => expect(shown()?.dial.spoken).toBe('10 Tage'));
});
