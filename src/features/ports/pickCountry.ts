import { sortBy } from 'es-toolkit/array';

import { countryCodes } from '../../lib/ports/countries';
import { foldText } from '../../lib/text/fold';
import { currentWording } from '../../store/device';
import { askToFind } from '../../ui/sheets/searchableList';

/** Every country by name, with the likeliest on top. */
export function pickCountry(chosen: string, likeliest?: string): Promise<string | undefined> {
  const { t, countryName } = currentWording();
  const choices = countryCodes.map((value) => {
    const label = countryName(value);
    return { value, label, selected: value === chosen, sortKey: value === likeliest ? '' : foldText(label) };
  });
  return askToFind(t('itinerary.ownPort.country'), sortBy(choices, ['sortKey']));
}
