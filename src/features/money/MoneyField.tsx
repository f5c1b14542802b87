import { uniq } from 'es-toolkit/array';
import type { ReactElement } from 'react';

import { currencyCodes } from '../../lib/money/amounts';
import { useDevice, useWording } from '../../store/device';
import { PickField } from '../../ui/fields/PickField';
import { TextField, type TextFieldProps } from '../../ui/fields/TextField';
import { Row } from '../../ui/layout';
import { askToFind } from '../../ui/sheets/searchableList';

interface Props extends TextFieldProps {
  currency: string;
  onChangeCurrency: (currency: string) => void;
}

const COMMON_ABOARD = ['EUR', 'USD', 'GBP', 'CHF', 'NOK', 'CAD', 'AUD'];

/** An amount as typed, which `readTypedAmount` reads, beside its currency. */
export function MoneyField({ currency, onChangeCurrency, ...amount }: Props): ReactElement {
  const { t } = useWording();
  const homeCurrency = useDevice((device) => device.homeCurrency);

  async function pickCurrency(): Promise<void> {
    const codes = uniq([currency, homeCurrency, ...COMMON_ABOARD, ...currencyCodes]);
    const choices = codes.map((code) => ({ value: code, label: code, selected: code === currency }));
    onChangeCurrency((await askToFind(t('common.currency'), choices)) ?? currency);
  }

  return (
    <Row wrap space="m">
      <TextField basis={150} inputMode="decimal" {...amount} />
      <PickField basis={110} label={t('common.currency')} value={currency} onPress={pickCurrency} />
    </Row>
  );
}
