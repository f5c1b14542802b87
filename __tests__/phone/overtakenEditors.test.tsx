import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { appLogbook } from '../../src/services/logbook/appLogbook';
import { keepDraft } from '../../src/store/drafts';
import { aCall, aCruise, anExcursion } from '../support/records';
import { renderApp, storedRecords } from '../support/renderApp';

const cruise = aCruise({ notes: 'Pack layers.' });
const stop = aCall(cruise, '2027-05-17', 'ITNAP', '08:00-17:00');
const excursion = anExcursion(stop, { notes: 'Pack layers.' });
const logbook = { cruise: [cruise], stop: [stop], excursion: [excursion] };
const editors = [
  ['cruise', 'CruiseEditor', { cruiseId: cruise.id }],
  ['excursion', 'ExcursionEditor', { stopId: stop.id, excursionId: excursion.id }],
] as const;

it.each(editors)("keeps the %s's notes that arrive while its editor is open", async (type, name, params) => {
  await renderApp({ logbook, at: [name, params] });
  fireEvent.changeText(await screen.findByLabelText('Notes'), 'Pack layers.\nMine');
  const arrived = { ...logbook[type][0], notes: 'Pack layers.\nTheirs' };
  await act(() => appLogbook().write({ put: { [type]: [arrived] } }, 'import'));
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await waitFor(async () => expect((await storedRecords())[type][0].notes).toContain('Mine'));
  expect((await storedRecords())[type][0].notes).toBe('Pack layers.\nMine\n\nTheirs');
});

it.each([...editors, ['entry', 'EntryEditor', { cruiseId: cruise.id }] as const])(
  'shows the writing in a draft of the %s after its cruise has gone',
  async (type, name, params) => {
    await renderApp();
    const value = { [type === 'entry' ? 'text' : 'notes']: 'Dolphins to port.' };
    await act(() => keepDraft({ route: { name, params }, title: 'cruises.edit', value, photoFiles: [] }));
    fireEvent.press(await screen.findByRole('button', { name: 'Continue' }));
    expect(await screen.findByText('Dolphins to port.')).toHaveProp('selectable', true);
  },
);
