import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Editor } from '../../hooks/useEditor';
import { useWording } from '../../store/device';
import { gap } from '../../theme/metrics';
import { ActionButton } from '../../ui/ActionButton';
import { Notice } from '../../ui/Notice';
import { Page } from '../../ui/Page';

interface Props {
  editor: Pick<Editor<object>, 'title' | 'faults' | 'draft' | 'submit'>;
  children: ReactNode;
}

/** An editor's frame. A fault may lie scrolled out of sight, so the page says that there is one. */
export function EditorPage({ editor, children }: Props): ReactElement {
  const { t } = useWording();
  const hasFaults = Object.keys(editor.faults).length > 0;
  const warning = hasFaults ? t('drafts.checkFields') : editor.draft === 'failed' && t('drafts.failed');
  return (
    <Page
      title={t(editor.title)}
      leading="close"
      actions={<ActionButton look="text" label={t('common.save')} onPress={editor.submit} />}
    >
      {warning && (
        <View style={styles.warning}>
          <Notice tone="danger" message={warning} />
        </View>
      )}
      {children}
    </Page>
  );
}

const styles = StyleSheet.create({ warning: { paddingHorizontal: gap.l, paddingBottom: gap.s } });
