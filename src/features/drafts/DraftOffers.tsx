import { CommonActions, useIsFocused, useNavigation } from '@react-navigation/native';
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

/** Offers back what an editor held when the app was killed. */
export function DraftOffers(): ReactElement {
  const { t } = useWording();
  const navigation = useNavigation();
  // An open editor changes its draft with each key, and that is no business of a screen behind it.
  const inFront = useIsFocused();
  const drafts = useDrafts((state) => (inFront ? state.drafts : undefined));

  return (
    <>
      {[...(drafts ?? [])].map(([key, { title, route }]) => (
        <Panel key={key} flush highlight="now" style={styles.offer}>
          <ListRow icon="edit-note" title={t('drafts.unsaved')} detail={t(title)} />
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
