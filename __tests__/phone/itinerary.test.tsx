import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { appLogbook } from '../../src/services/logbook/appLogbook';
import { aCruise, aPhoto } from '../support/records';
import { renderApp, storedRecords } from '../support/renderApp';
import { westernMed } from '../support/westernMed';

// A handler that opens a sheet ends only with its answer, so it is not awaited.
const press = async (label: string | RegExp) => void fireEvent.press(await screen.findByLabelText(label));
const choose = async (words: string | RegExp) => void fireEvent.press(await screen.findByText(words));

async function enter(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  fireEvent(screen.getByLabelText(label), 'submitEditing');
}

async function savedStops() {
  await press('Save');
  await waitFor(() => expect(screen.queryAllByLabelText('Save').length).toBe(0));
  return (await storedRecords()).stop.sort((a, b) => a.order - b.order);
}

it('takes a cruise day by day without putting the keyboard away, and then its times', async () => {
  const cruise = aCruise({ endDate: '2027-05-18' });
  await renderApp({ logbook: { cruise: [cruise] }, at: ['Itinerary', { cruiseId: cruise.id }] });
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await enter('Port on Sat 15 May', 'barce');
  await press('Sea day on Sun 16 May');
  fireEvent.changeText(screen.getByLabelText('Port on Mon 17 May'), 'ibiz');
  await choose(/^Spain · 1\d\d nm from Barcelona/);
  expect(screen.getByLabelText('Port on Tue 18 May').props).toMatchObject({
    autoFocus: true,
    submitBehavior: 'submit',
  });
  expect(dismiss).not.toHaveBeenCalled();
  await choose('Back to Barcelona?');
  expect(dismiss).toHaveBeenCalled();

  await press(/^Sat 15 May: Barcelona/);
  await enter('Departure', '18');
  await enter('Arrival', '14');
  await enter('Departure', '1');
  await enter('Arrival', '9am');
  expect(await savedStops()).toMatchObject([
    { portId: 'ESBCN', arrival: null, departure: '2027-05-15T18:00' },
    { kind: 'sea', dayDate: '2027-05-16' },
    { portId: 'ESIBZ', arrival: '2027-05-17T14:00', departure: '2027-05-18T01:00' },
    { portId: 'ESBCN', arrival: '2027-05-18T09:00', departure: null },
  ]);
});

it('asks before saving where a removed stop has gained a photo meanwhile', async () => {
  const logbook = westernMed();
  await renderApp({ logbook, at: ['Itinerary', { cruiseId: 'med' }] });
  await press(/^More for Palermo/);
  await choose('Remove');
  await screen.findByLabelText('Tue 18 May: Port or sea day');
  await act(() => appLogbook().write({ put: { photo: [aPhoto(logbook.stop[3])] } }));
  await press('Save');
  await screen.findByText('1 photo will be deleted with it.');
  await press('Cancel');
  await screen.findByLabelText(/^Tue 18 May: Palermo/);
  expect(await savedStops()).toHaveLength(8);
});

it('asks about text that was typed on a day which an overnight has covered since', async () => {
  const cruise = aCruise();
  await renderApp({ logbook: { cruise: [cruise] }, at: ['Itinerary', { cruiseId: cruise.id }] });
  await enter('Port on Sat 15 May', 'barce');
  fireEvent.changeText(screen.getByLabelText('Port on Sun 16 May'), 'tarrag');
  await press(/^Sat 15 May: Barcelona/);
  fireEvent.changeText(screen.getByLabelText('Departure'), '8');
  await press('+1');
  await screen.findByLabelText('Sun 16 May: Still in Barcelona, dep 08:00');
  await press('Save');
  await choose('Pick the port now');
  await enter('Port or country', 'tarragona');
  await screen.findByLabelText('Sun 16 May: Tarragona');
  expect(await savedStops()).toHaveLength(2);
});

it('adds a stop in the stop editor, with each fault at its field', async () => {
  await renderApp({ logbook: westernMed(), at: ['StopEditor', { cruiseId: 'med', day: '2027-05-17' }] });
  await enter('Departure', '22');
  await enter('All aboard', '2230');
  await press('Save');
  await screen.findByText('Choose a port or a sea day.');
  expect(screen.getByText("All aboard can't be after the departure.")).toBeOnTheScreen();
  await enter('All aboard', '2130');
  await press(/^Port:/);
  await enter('Port or country', 'sorrento');
  await screen.findByText('Sorrento, Italy');
  expect(screen.getByText('After Naples')).toBeOnTheScreen();
  expect((await savedStops()).filter(({ dayDate }) => dayDate === '2027-05-17')).toMatchObject([
    { id: 'naples' },
    { kind: 'port', departure: '2027-05-17T22:00', allAboard: '2027-05-17T21:30' },
  ]);
});
