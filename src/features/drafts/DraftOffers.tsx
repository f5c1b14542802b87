import { CommonActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { isString } from 'es-toolkit/predicate';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { askToDiscard } from '../../hooks/useEditor';
import { useWording } from '../../store/device';
import { dropDraft, useDrafts } from '../../store/drafts';
import { gap } from '../../theme/metrics';
import { ActionButton } from '../../ui/ActionButton';
import { ListRow } from '../../ui/ListRow';
import { Panel } from '../../ui/Panel';
import { Row } from '../../ui/layout';
import { attempt } from '../../ui/toasts';

/** The fields that say, in one editor or another, what a draft is about. */
const TELLING_FIELDS = ['name', 'title', 'text', 'note'];
const GLIMPSE_LENGTH = 48;

function glimpseOf(value: unknown): string {
  const texts = TELLING_FIELDS.map((field) => (value as Record<string, unknown>)[field]);
  const letters = [...(texts.find(isString) ?? '').trim().replace(/\s+/g, ' ')];
  return letters.slice(0, GLIMPSE_LENGTH).join('') + (letters.length > GLIMPSE_LENGTH ? '…' : '');
}

/** Offers back what an editor held when the app was killed. */
export function DraftOffers(): ReactElement {
  const { t } = useWording();
  const navigation = useNavigation();
  // An open editor changes its draft with each key, and that is no business of a screen behind it.
  const inFront = useIsFocused();
  const drafts = useDrafts((state) => (inFront ? state.drafts : undefined));

  return (
    <>
      {[...(drafts ?? [])].map(([key, { title, route, value }]) => (
        <Panel key={key} flush highlight="now" style={styles.offer}>
          <ListRow
            icon="edit-note"
            title={t('drafts.unsaved')}
            detail={[t(title), glimpseOf(value)].filter(Boolean).join(' · ')}
          />
          <Row wrap style={styles.actions}>
            <ActionButton
              grow
              label={t('drafts.continue')}
              onPress={() => navigation.dispatch(CommonActions.navigate(route.name, route.params))}
            />
            <ActionButton
              grow
              look="outlined"
              label={t('drafts.discard')}
              onPress={async () => (await askToDiscard()) && attempt(() => dropDraft(key))}
            />
          </Row>
        </Panel>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  offer: { marginBottom: gap.s },
  actions: { padding: gap.m, paddingTop: 0 },
});
