import type { Contents } from './contents';

/** What a sender may leave out of a cruise file. */
export const privateTopics = ['journal', 'notes', 'expenses', 'photos', 'cabin'] as const;
export type PrivateTopic = (typeof privateTopics)[number];

const removals: Record<PrivateTopic, (contents: Contents) => Partial<Contents>> = {
  journal: ({ photo }) => ({ entry: [], photo: photo.filter(({ ownerType }) => ownerType !== 'journal') }),
  notes: ({ cruise, excursion, expense }) => ({
    cruise: cruise.map((record) => ({ ...record, notes: '' })),
    excursion: excursion.map((record) => ({ ...record, notes: '' })),
    expense: expense.map((record) => ({ ...record, note: '' })),
  }),
  expenses: ({ cruise, excursion }) => ({
    cruise: cruise.map((record) => ({ ...record, budgetAmount: null })),
    excursion: excursion.map((record) => ({ ...record, cost: null, currency: null })),
    expense: [],
  }),
  photos: () => ({ photo: [] }),
  cabin: ({ cruise }) => ({ cruise: cruise.map((record) => ({ ...record, cabin: null })) }),
};

export function leaveOut(contents: Contents, topics: readonly PrivateTopic[]): Contents {
  return topics.reduce((rest, topic) => ({ ...rest, ...removals[topic](rest) }), contents);
}

export function holdsTopic(contents: Contents, topic: PrivateTopic): boolean {
  const { cruise, excursion, entry, photo, expense } = contents;
  switch (topic) {
    case 'journal':
      return entry.length > 0;
    case 'notes':
      return [...cruise, ...excursion].some(({ notes }) => notes) || expense.some(({ note }) => note);
    case 'expenses':
      return (
        expense.length > 0 ||
        cruise.some(({ budgetAmount }) => budgetAmount) ||
        excursion.some(({ cost }) => cost)
      );
    case 'photos':
      return photo.length > 0;
    case 'cabin':
      return cruise.some(({ cabin }) => cabin);
  }
}
