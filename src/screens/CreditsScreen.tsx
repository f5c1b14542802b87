import type { ReactElement } from 'react';

import { LinkRow } from '../features/credits/LinkRow';
import { SourceCard } from '../features/credits/SourceCard';
import { linkedLicences, quotedLicences } from '../features/credits/licences';
import { sources } from '../features/credits/sources';
import { useWording } from '../store/device';
import { AppText } from '../ui/AppText';
import { Page } from '../ui/Page';
import { Panel } from '../ui/Panel';
import { SectionTitle } from '../ui/SectionTitle';
import { Scroller } from '../ui/scrolling';

export function CreditsScreen(): ReactElement {
  const { t } = useWording();
  return (
    <Page title={t('settings.credits')}>
      <Scroller>
        <AppText>{t('ports.credits.intro')}</AppText>
        <AppText kind="caption" tone="muted">
          {t('ports.credits.caution')}
        </AppText>
        <SectionTitle title={t('ports.credits.sources')} />
        {sources.map((source) => (
          <SourceCard key={source.id} source={source} />
        ))}
        <SectionTitle title={t('ports.credits.licences')} />
        <Panel flush>
          {Object.values(linkedLicences).map(({ name, url }) => (
            <LinkRow key={name} title={name} url={url} />
          ))}
        </Panel>
        {Object.values(quotedLicences).map(({ name, paragraphs }) => (
          <Panel key={name}>
            <AppText kind="strong">{name}</AppText>
            {paragraphs.map((paragraph) => (
              <AppText key={paragraph} kind="caption" tone="muted">
                {paragraph}
              </AppText>
            ))}
          </Panel>
        ))}
      </Scroller>
    </Page>
  );
}
