import { useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useWording } from '../../store/device';
import { draftKey, useDrafts } from '../../store/drafts';
import { AppText } from '../../ui/AppText';
import { Notice } from '../../ui/Notice';
import { AbsentPage, Page } from '../../ui/Page';
import { Scroller } from '../../ui/scrolling';

/** Stands in for an editor. If an import or sync deleted what a draft belongs to, its writing can still be copied. */
export function AbsentEditor({ record }: { record: null | undefined }): ReactElement {
  const { t } = useWording();
  const key = draftKey(useRoute());
  const draft = useDrafts(
    ({ drafts }) => drafts.get(key)?.value as { text?: string; notes?: string } | undefined,
  );
  const writing = draft?.text ?? draft?.notes;
  if (record === undefined || !writing) return <AbsentPage record={record} leading="close" />;
  return (
    <Page title={t('drafts.unsaved')} leading="close">
      <Scroller>
        <Notice message={t('drafts.orphaned')} />
        <AppText selectable>{writing}</AppText>
      </Scroller>
    </Page>
  );
}
