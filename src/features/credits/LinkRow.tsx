import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { attempt } from '../../ui/toasts';

interface Props {
  title: string;
  detail?: string;
  url: string;
}

/** Opens a web page in the browser. */
export function LinkRow({ title, detail, url }: Props): ReactElement {
  return (
    <ListRow
      title={title}
      detail={detail}
      trailing={<Icon name="open-in-new" />}
      onPress={() => attempt(() => Linking.openURL(url))}
    />
  );
}
