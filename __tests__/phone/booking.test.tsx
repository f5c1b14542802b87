import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';

import { renderApp } from '../support/renderApp';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: {} } }));

test('a build with no server says so', async () => {
  await renderApp({ at: ['BookingImport'] });
  expect(await screen.findByText(/has no server for reading bookings/)).toBeOnTheScreen();
});

test('check 8: in airplane mode Extract is disabled; a development build asks the computer that serves it', async () => {
  Constants.expoConfig.hostUri = '127.0.0.1:8081';
  const request = jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue({ ok: true, json: async () => ({ ship: 'Iona' }) });
  await renderApp({ at: ['BookingImport'] });
  fireEvent.changeText(await screen.findByLabelText('Booking confirmation'), 'Ship: Iona');
  const connect = (isConnected) =>
    act(() => NetInfo.addEventListener.mock.calls.forEach(([listener]) => listener({ isConnected })));

  connect(false);
  expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Extract' })).toBeDisabled();
  connect(true);
  fireEvent.press(screen.getByRole('button', { name: 'Extract' }));
  expect(await screen.findByText("Couldn't read this confirmation")).toBeOnTheScreen();
  expect(request.mock.calls).toMatchObject([
    ['http://127.0.0.1:8787/extract', { body: '{"text":"Ship: Iona"}' }],
  ]);
});
