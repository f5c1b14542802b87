import type { ReactElement } from 'react';

import { BookingForm } from '../features/booking/BookingForm';
import { extractAddress } from '../services/booking/extractAddress';
import { useWording } from '../store/device';
import { Notice } from '../ui/Notice';
import { Page } from '../ui/Page';
import { Scroller } from '../ui/scrolling';

export function BookingImportScreen(): ReactElement {
  const { t } = useWording();
  const address = extractAddress();
  return (
    <Page title={t('booking.title')}>
      {address ? (
        <BookingForm address={address} />
      ) : (
        <Scroller>
          <Notice message={t('booking.noServer')} />
        </Scroller>
      )}
    </Page>
  );
}
