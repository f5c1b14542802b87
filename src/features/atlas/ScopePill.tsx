import { countBy } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { yearOf } from '../../lib/summary/nights';
import { type Scope, voyagesIn } from '../../lib/summary/scope';
import type { Voyage } from '../../lib/voyage/voyage';
import { useWording } from '../../store/device';
import { gap } from '../../theme/metrics';
import { Pill } from '../../ui/Pill';
import { type Choice, askToChoose } from '../../ui/sheets/questions';
import { askToFind } from '../../ui/sheets/searchableList';

interface Props {
  /** The earliest start first. */
  voyages: readonly Voyage[];
  scope: Scope;
  onChange: (scope: Scope) => void;
}

/** More choices than this get a search field. */
const SHORT_LIST = 9;

export function ScopePill({ voyages, scope, onChange }: Props): ReactElement {
  const { t, dayRange } = useWording();

  /** Each year, the latest first, followed by its cruises. */
  function scopeChoices(): Choice<Scope>[] {
    const cruises = voyages.map(({ cruise }) => cruise).reverse();
    const inYear = countBy(cruises, ({ startDate }) => yearOf(startDate));
    const choices: Choice<Scope>[] = [
      {
        value: { kind: 'all' },
        icon: 'public',
        label: t('atlas.scope.all'),
        detail: t('common.cruises', { count: cruises.length }),
      },
    ];
    cruises.forEach(({ id, name, ship, startDate, endDate }, index) => {
      const year = yearOf(startDate);
      if (!index || yearOf(cruises[index - 1]!.startDate) !== year) {
        const detail = t('common.cruises', { count: inYear[year]! });
        choices.push({ value: { kind: 'year', year }, icon: 'calendar-today', label: String(year), detail });
      }
      const detail = `${ship} · ${dayRange(startDate, endDate)}`;
      choices.push({ value: { kind: 'cruise', cruiseId: id }, icon: 'directions-boat', label: name, detail });
    });
    return choices.map((choice) => ({ ...choice, selected: isEqual(choice.value, scope) }));
  }

  async function choose(): Promise<void> {
    const [title, choices] = [t('atlas.scope.title'), scopeChoices()];
    const chosen = await (choices.length > SHORT_LIST
      ? askToFind(title, choices)
      : askToChoose({ title, choices }));
    if (chosen) onChange(chosen);
  }

  const label =
    scope.kind === 'all'
      ? t('atlas.scope.all')
      : scope.kind === 'year'
        ? String(scope.year)
        : voyagesIn(scope, voyages)[0]!.cruise.name;
  return (
    <Pill
      opensList
      label={label}
      aria-label={t('atlas.scope.label', { name: label })}
      onPress={choose}
      style={styles.pill}
    />
  );
}

const styles = StyleSheet.create({ pill: { marginRight: gap.m } });
