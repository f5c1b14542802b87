import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useOnline } from '../../hooks/useOnline';
import { MAX_BOOKING_LENGTH, bookingLength } from '../../lib/booking/booking';
import { useWording } from '../../store/device';
import { ActionButton } from '../../ui/ActionButton';
import { AppText } from '../../ui/AppText';
import { Notice } from '../../ui/Notice';
import { TextField } from '../../ui/fields/TextField';
import { Scroller } from '../../ui/scrolling';
import { useBookingImport } from './useBookingImport';

export function BookingForm({ address }: { address: string }): ReactElement {
  const { t, number } = useWording();
  const online = useOnline();
  const { editor, status } = useBookingImport(address);
  const { text } = editor.value;
  const length = bookingLength(text);
  // Not `maxLength`, which would cut the end off a paste without a word.
  const isTooLong = length > MAX_BOOKING_LENGTH;

  // The button scrolls with the box, since the iOS keyboard would cover the page's foot.
  return (
    <Scroller>
      <Notice message={t('booking.privacy', { host: address.split('/')[2] ?? address })} />
      <TextField
        multiline
        label={t('booking.text')}
        placeholder={t('booking.placeholder')}
        autoCorrect={false}
        spellCheck={false}
        readOnly={status === 'reading'}
        value={text}
        fault={isTooLong ? 'booking.tooLong' : undefined}
        onChangeText={(typed) => editor.change({ text: typed })}
        style={styles.box}
      />
      <AppText kind="caption" tone="muted">
        {t('booking.count', { count: length, limit: number(MAX_BOOKING_LENGTH) })}
      </AppText>
      {!online && <Notice tone="now" message={t('booking.needsConnection')} />}
      {status !== 'idle' && status !== 'reading' && (
        <Notice tone="danger" message={t('booking.failed')}>
          <AppText kind="caption" tone="muted">
            {t(`booking.failures.${status}`)}
          </AppText>
        </Notice>
      )}
      <ActionButton
        label={t('booking.extract')}
        busy={status === 'reading'}
        disabled={!online || isTooLong || !text.trim()}
        onPress={editor.submit}
      />
    </Scroller>
  );
}

const styles = StyleSheet.create({ box: { height: 220 } });
