import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useWording } from '../../store/device';
import { gap } from '../../theme/metrics';
import { AppText } from '../../ui/AppText';
import { Panel } from '../../ui/Panel';
import { Column } from '../../ui/layout';
import { LinkRow } from './LinkRow';
import { linkedLicences, quotedLicences } from './licences';
import type { Source } from './sources';

const licences = { ...linkedLicences, ...quotedLicences };

export function SourceCard({ source }: { source: Source }): ReactElement {
  const { t } = useWording();
  const lines = source.terms.map(({ licence, notice }) => {
    const name = licence === 'publicDomain' ? t('ports.credits.publicDomain') : licences[licence].name;
    return notice ? `${notice} · ${name}` : name;
  });
  return (
    <Panel flush>
      <LinkRow title={source.name} detail={t(`ports.credits.uses.${source.id}`)} url={source.url} />
      <Column space="none" style={styles.terms}>
        {lines.map((line) => (
          <AppText key={line} kind="caption">
            {line}
          </AppText>
        ))}
      </Column>
    </Panel>
  );
}

const styles = StyleSheet.create({
  terms: { paddingHorizontal: gap.m, paddingBottom: gap.m },
});
