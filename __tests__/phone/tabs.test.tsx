import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';

it('starts with four tabs, and opens Settings', async () => {
  await renderApp();
  for (const name of ['Logbook', 'Atlas', 'Insights'])
    expect(screen.getByRole('tab', { name })).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  expect(await screen.findByText('Private by design')).toBeOnTheScreen();
});
