import { type ReactElement, useMemo, useState } from 'react';

import { foldText } from '../../lib/text/fold';
import { useWording } from '../../store/device';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { SearchField } from '../fields/SearchField';
import { LongList, PageFoot } from '../scrolling';
import type { Choice } from './questions';
import { showSheet } from './sheetStack';

interface Props<T> {
  choices: readonly Choice<T>[];
  onChoose: (value: T) => void;
}

function SearchableList<T>({ choices, onChoose }: Props<T>): ReactElement {
  const { t } = useWording();
  const [query, setQuery] = useState('');
  const folded = useMemo(
    () => choices.map(({ label, detail = '' }) => foldText(`${label} ${detail}`)),
    [choices],
  );
  const wanted = foldText(query);
  return (
    <>
      <PageFoot>
        <SearchField label={t('common.search')} value={query} onChangeText={setQuery} />
      </PageFoot>
      <LongList
        data={choices.filter((_, index) => folded[index]?.includes(wanted))}
        ItemSeparatorComponent={null}
        ListEmptyComponent={<AppText tone="muted">{t('common.noMatches')}</AppText>}
        renderItem={({ item }) => (
          <ListRow
            title={item.label}
            detail={item.detail}
            icon={item.icon}
            trailing={item.selected ? <Icon name="check" tone="primary" /> : null}
            onPress={() => onChoose(item.value)}
          />
        )}
      />
    </>
  );
}

/** For a list too long to read through: currencies, countries, a lifetime's cruises. */
export function askToFind<T>(title: string, choices: readonly Choice<T>[]): Promise<T | undefined> {
  return showSheet<T>({ title, tall: true }, (close) => (
    <SearchableList choices={choices} onChoose={close} />
  ));
}
