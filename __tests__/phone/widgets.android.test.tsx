import AsyncStorage from '@react-native-async-storage/async-storage';
import { Resvg } from '@resvg/resvg-js';
import { act, waitFor } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';
import { AppRegistry } from 'react-native';

import { FEED_KEY } from '../../src/lib/widgets/feed';
import { appLogbook } from '../../src/services/logbook/appLogbook';
import { host } from '../../src/services/widgets/host';
import { palettes } from '../../src/theme/palettes';
import { renderApp } from '../support/renderApp';
import { IN_NAPLES, westernMed } from '../support/westernMed';

// Only the native ends are stand-ins. The trees come from the library's own builder.
const mockDraw = jest.fn();
const mockRedrawAt = jest.fn();
const mockPlaced = [
  { widgetName: 'VoyageSmall', widgetId: 1, width: 160, height: 190 },
  { widgetName: 'VoyageMedium', widgetId: 2, width: 340, height: 190 },
  { widgetName: 'VoyageLarge', widgetId: 3, width: 340, height: 400 },
  { widgetName: 'VoyageRound', widgetId: 4, width: 70, height: 95 },
];
jest.mock('react-native-android-widget', () => {
  jest.requireActual('react-native').NativeModules.AndroidWidget = {
    getWidgetInfo: async (name) => mockPlaced.filter(({ widgetName }) => widgetName === name),
    drawWidgetById: (...args) => mockDraw(...args),
  };
  return jest.requireActual('react-native-android-widget');
});
jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const requireOptionalNativeModule = (name) =>
    name === 'WidgetAlarm' ? { redrawAt: mockRedrawAt } : expo.requireOptionalNativeModule(name);
  return { ...expo, requireOptionalNativeModule };
});

const [small, medium, large, round] = mockPlaced;
const nodesOf = (tree) => [tree, ...(tree.children ?? []).flatMap(nodesOf)];
const drawn = ({ widgetId }) => mockDraw.mock.calls.findLast(([, , id]) => id === widgetId)?.[0];
const wordsOn = (widget) =>
  nodesOf(drawn(widget).light)
    .flatMap(({ props }) => props.text ?? [])
    .join(' ');

async function openApp(now: string) {
  mockDraw.mockClear();
  await renderApp({ now, logbook: westernMed() });
  await waitFor(() => expect(drawn(round)).toBeDefined());
}

/** As the system does it: by the headless task, with the app closed. */
async function systemRedraws(widget, now: string) {
  const register = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => {});
  host.register();
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(now));
  await register.mock.lastCall![1]()({ ...widget, widgetAction: 'WIDGET_UPDATE' });
}

it('check 3: the small widget shows "10 days", and follows a save and a delete', async () => {
  await openApp('2027-05-05T10:00+02:00');
  expect(wordsOn(small)).toMatch(/^10 days Western Med/);
  expect(wordsOn(round)).toBe('10 days');

  const cruise = westernMed().cruise.map((one) => ({ ...one, name: 'Birthday' }));
  await act(() => appLogbook().write({ put: { cruise } }, 'sync'));
  await waitFor(() => expect(wordsOn(small)).toContain('Birthday'));
  await act(() => appLogbook().write({ remove: { cruise: ['med'] } }));
  await waitFor(() => expect(wordsOn(small)).toBe('No upcoming cruise'));
});

it('check 4: the widgets show the port, "9 h in port" and the next stop', async () => {
  await openApp(IN_NAPLES);
  for (const widget of [small, medium, large])
    expect(wordsOn(widget)).toMatch(/^9 h in port .*Naples .*Palermo/);
  expect(wordsOn(round)).toBe('9 h port');

  for (const widget of mockPlaced) {
    for (const scheme of ['light', 'dark']) {
      const tree = drawn(widget)[scheme];
      expect(tree.props).toMatchObject({
        accessibilityLabel: expect.stringMatching(/^9 hours in port.*Naples/),
        clickAction: 'OPEN_URI',
        clickActionData: { uri: 'cruisejournal://stops/naples' },
      });
      const { svgString } = nodesOf(tree).find(({ type }) => type === 'SvgWidget').props;
      expect(svgString).toContain(palettes[scheme].surface);
      expect(new Resvg(svgString, { font: { loadSystemFonts: false } }).width).toBe(widget.width);
    }
  }
});

it('redraws for the present with the app closed, however late, and sets the next alarm', async () => {
  await openApp('2027-05-16T20:00+02:00');
  const reads = jest.spyOn(appLogbook(), 'read');

  await systemRedraws(medium, '2027-05-17T07:59+02:00');
  expect(wordsOn(medium)).toContain('At sea');
  expect(mockRedrawAt).toHaveBeenLastCalledWith(Date.parse('2027-05-17T08:00+02:00'));
  await systemRedraws(medium, '2027-05-17T12:04+02:00');
  expect(wordsOn(medium)).toMatch(/Mon 17 May .*Naples .*DEPARTS 17:00/);
  await systemRedraws(medium, '2027-05-17T19:40+02:00');
  expect(wordsOn(medium)).toMatch(/At sea .*NEXT Palermo/);
  await systemRedraws(medium, '2027-07-01T00:00Z');
  expect(mockRedrawAt).toHaveBeenLastCalledWith(null);
  expect(reads).not.toHaveBeenCalled();
});

it('counts down by the new date after a flight, and lays a resized widget out anew', async () => {
  await openApp('2027-05-05T10:00+02:00');
  jest.mocked(getCalendars).mockReturnValueOnce([{ timeZone: 'Pacific/Auckland', uses24hourClock: true }]);
  await systemRedraws({ ...small, width: 340 }, '2027-05-05T15:00+02:00');
  expect(wordsOn(small)).toMatch(/^9 days NEXT CRUISE/);
});

it.each([null, '{"version":1,"frames":[{"at'])('draws the empty state from the feed %p', async (stored) => {
  await (stored ? AsyncStorage.setItem(FEED_KEY, stored) : AsyncStorage.removeItem(FEED_KEY));
  await systemRedraws({ ...medium, width: 0, height: 0 }, IN_NAPLES);
  expect(wordsOn(medium)).toBe('LOGBOOK No upcoming cruise Open the app to refresh.');
});
