import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useWording } from '../../store/device';
import { gap } from '../../theme/metrics';
import { AppText } from '../../ui/AppText';
import { Panel } from '../../ui/Panel';
import { BareInput } from '../../ui/fields/BareInput';

interface Props {
  text: string;
  onChange: (text: string) => void;
  autoFocus: boolean;
  fault: string | undefined;
  /** A quiet word in the corner, such as "Draft kept". */
  status: string;
}

export function WritingArea({ text, onChange, autoFocus, fault, status }: Props): ReactElement {
  const { t, fieldFault } = useWording();
  const [focused, setFocused] = useState(false);
  return (
    <Panel flush highlight={focused ? 'primary' : undefined} style={styles.panel}>
      <BareInput
        multiline
        // It grows with its text, so that the page, which knows of the keyboard, keeps the caret in view.
        scrollEnabled={false}
        label={t('journal.text')}
        placeholder={t('journal.prompt')}
        value={text}
        onChangeText={onChange}
        autoFocus={autoFocus}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.input}
      />
      <AppText
        kind="caption"
        tone={fault ? 'danger' : 'muted'}
        role={fault ? 'alert' : undefined}
        style={styles.status}
      >
        {/* Never empty, so that the first letter typed moves nothing. */}
        {fieldFault(fault) ?? (status || '\u00a0')}
      </AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1 },
  input: { flexGrow: 1, minHeight: 160, paddingHorizontal: gap.l, paddingTop: gap.l, paddingBottom: gap.xs },
  status: { alignSelf: 'flex-end', paddingHorizontal: gap.m, paddingBottom: gap.s },
});
