import { aCall, aCruise, aPhoto, aSeaDay, anEntry, anExcursion, inOrder } from './records';

/** Noon in Naples, on the cruise's third day. */
export const IN_NAPLES = '2027-05-17T12:00:00+02:00';

/** A Mediterranean week, 15–22 May 2027, written up as far as Naples. */
export function westernMed() {
  const cruise = aCruise({ id: 'med', cruiseLine: 'Costa', cabin: '9214', budgetAmount: '1000.00' });
  const stop = inOrder([
    aCall(cruise, '2027-05-15', 'ESBCN', '-18:00', { id: 'barcelona' }),
    aSeaDay(cruise, '2027-05-16', { id: 'sea' }),
    aCall(cruise, '2027-05-17', 'ITNAP', '08:00-17:00', { id: 'naples' }),
    aCall(cruise, '2027-05-18', 'ITPMO', '08:00-16:00', { id: 'palermo' }),
    aSeaDay(cruise, '2027-05-19'),
    aCall(cruise, '2027-05-20', 'ESIBZ', '09:00-01:00+1', { id: 'ibiza' }),
    aCall(cruise, '2027-05-21', 'ESVLC', '09:00-18:00'),
    aCall(cruise, '2027-05-22', 'ESBCN', '08:00-'),
  ]);
  const [barcelona, sea, naples] = stop;
  const entry = [
    anEntry(sea, {
      time: '2027-05-16T09:30',
      mood: 4,
      text: 'Slow breakfast aft. Flat sea, and dolphins off the port side for ten minutes.',
    }),
    anEntry(sea, {
      time: '2027-05-16T21:45',
      mood: 5,
      text: 'Through the Strait of Bonifacio at sunset, Corsica on one side, Sardinia on the other.',
    }),
    anEntry(naples, {
      time: '2027-05-17T11:05',
      mood: 5,
      text: 'Up on deck at six to watch Vesuvius come out of the haze. Coffee at the Caffè Gambrinus.',
    }),
  ];
  const photosOf = (owner, count: number) =>
    Array.from({ length: count }, (_, order) => aPhoto(owner, { order }));
  return {
    cruise: [cruise],
    stop,
    entry,
    excursion: [
      anExcursion(barcelona, { title: 'Sagrada Família' }),
      anExcursion(naples, {
        title: 'Pompeii',
        startTime: '2027-05-17T09:00',
        cost: '89.00',
        currency: 'EUR',
      }),
    ],
    photo: [...photosOf(barcelona, 5), ...photosOf(naples, 3), ...photosOf(entry[1], 2)],
  };
}
