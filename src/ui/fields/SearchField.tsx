import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useWording } from '../../store/device';
import { gap } from '../../theme/metrics';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Panel } from '../Panel';
import { BareInput, type BareInputProps } from './BareInput';

const MAX_QUERY_LENGTH = 200;

export function SearchField({ label, value, onChangeText, ...rest }: BareInputProps): ReactElement {
  const { t } = useWording();
  return (
    <Panel flush style={styles.box}>
      <Icon name="search" />
      <BareInput
        label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        style={styles.input}
        {...rest}
      />
      {value ? (
        <IconButton icon="cancel" tone="muted" label={t('common.clear')} onPress={() => onChangeText?.('')} />
      ) : null}
    </Panel>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', paddingLeft: gap.m },
  input: { flex: 1, paddingHorizontal: gap.s },
});
