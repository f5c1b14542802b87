import { type ReactElement, useState } from 'react';

import { SearchResultRow } from '../features/search/SearchResultRow';
import { useSearchResults } from '../features/search/useSearchResults';
import { useWording } from '../store/device';
import { BlankSlate } from '../ui/BlankSlate';
import { Page } from '../ui/Page';
import { SearchField } from '../ui/fields/SearchField';
import { LongList, PageFoot } from '../ui/scrolling';

const ENTRIES_AT_A_TIME = 30;

export function SearchScreen(): ReactElement {
  const { t } = useWording();
  const [{ query, entryLimit }, setSearch] = useState({ query: '', entryLimit: ENTRIES_AT_A_TIME });
  const results = useSearchResults(query, entryLimit);

  function readOn(): void {
    const mayHaveMore = results?.filter(({ kind }) => kind === 'entry').length === entryLimit;
    if (mayHaveMore) setSearch({ query, entryLimit: entryLimit * 2 });
  }

  return (
    <Page title={t('common.search')}>
      <PageFoot>
        <SearchField
          autoFocus
          label={t('logbook.search.label')}
          value={query}
          onChangeText={(typed) => setSearch({ query: typed, entryLimit: ENTRIES_AT_A_TIME })}
        />
      </PageFoot>
      <LongList
        data={results ?? []}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        renderItem={({ item }) => <SearchResultRow result={item} />}
        onEndReached={readOn}
        ListEmptyComponent={
          <BlankSlate
            icon="search"
            title={t(results ? 'logbook.search.nothing' : 'logbook.search.prompt')}
            message={t('logbook.search.hint')}
          />
        }
      />
    </Page>
  );
}
