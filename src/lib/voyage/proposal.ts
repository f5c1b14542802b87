import type { RecordFields } from '../records/types';

/** A stop that is not stored yet. An unmatched port has no `portId`, and keeps its name in `label`. */
export interface ProposedStop extends Pick<
  RecordFields<'stop'>,
  'kind' | 'portId' | 'label' | 'dayDate' | 'arrival' | 'departure'
> {
  /** The port's name as the booking spells it, where the match is not certain. */
  doubtful?: string;
}

/** A cruise for the user to review in the editor, with its stops in route order. */
export interface CruiseProposal extends Pick<
  RecordFields<'cruise'>,
  'name' | 'cruiseLine' | 'ship' | 'cabin' | 'startDate' | 'endDate'
> {
  stops: ProposedStop[];
}
