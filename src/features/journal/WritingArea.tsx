import { type ReactElement, useRef, useState } from 'react';
import { Pressable, StyleSheet, type TextInput } from 'react-native';

import { useWording } from '../../store/device';
import { gap } from '../../theme/metrics';
import { AppText } from '../../ui/AppText';
import { Panel } from '../../ui/Panel';
import { BareInput } from '../../ui/fields/BareInput';
import { proseInputStyle } from '../../ui/platform/proseInput';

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
  const input = useRef<TextInput>(null);
  return (
    <Panel flush highlight={focused ? 'primary' : undefined} style={styles.panel}>
      <Pressable
        accessible={false}
        aria-hidden
        tabIndex={-1}
        onPress={() => input.current?.focus()}
        style={StyleSheet.absoluteFill}
      />
      <BareInput
        ref={input}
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
        style={[styles.input, proseInputStyle]}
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
  panel: { flexGrow: 1, justifyContent: 'space-between' },
  // Positioned, so that a browser draws it above the frame's own target.
  input: {
    position: 'relative',
    minHeight: 140,
    paddingHorizontal: gap.l,
    paddingTop: gap.l,
    paddingBottom: gap.xs,
  },
  status: { alignSelf: 'flex-end', paddingHorizontal: gap.m, paddingBottom: gap.s },
});
