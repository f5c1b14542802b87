import NetInfo from '@react-native-community/netinfo';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { IN_NAPLES, westernMed } from '../support/westernMed';

it('asks nobody for anything while the user writes and looks around', async () => {
  const network = { fetch: jest.fn(), XMLHttpRequest: jest.fn(), WebSocket: jest.fn() };
  for (const [name, value] of Object.entries(network))
    Object.defineProperty(globalThis, name, { value, configurable: true });

  await renderApp({ now: IN_NAPLES, logbook: westernMed() });
  fireEvent.press(await screen.findByRole('button', { name: 'Write entry' }));
  fireEvent.changeText(await screen.findByLabelText('Your entry'), 'For nobody else.');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  for (const [name, shown] of [
    ['Atlas', 'Countries and ports'],
    ['Insights', 'Year by year'],
    ['Settings', 'Export ZIP'],
  ]) {
    fireEvent.press(await screen.findByRole('tab', { name }));
    await screen.findByText(shown);
  }

  for (const call of Object.values(network)) expect(call).not.toHaveBeenCalled();
  // NetInfo would poll an outside address.
  expect(jest.mocked(NetInfo.configure).mock.calls[0][0].reachabilityShouldRun!()).toBe(false);
});
