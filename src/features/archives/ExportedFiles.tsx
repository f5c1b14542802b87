import type { ReactNode } from 'react';

import { inMegabytes } from '../../lib/archive/limits';
import { useWording } from '../../store/device';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Panel } from '../../ui/Panel';
import type { OutgoingFiles } from './useOutgoingFiles';

/** A finished export stays at hand, since the share sheet does not say whether it was saved. */
export function ExportedFiles({ outgoing: { state, send } }: { outgoing: OutgoingFiles }): ReactNode {
  const { t } = useWording();
  if (state.phase !== 'written') return null;
  const { files, sent } = state;
  return (
    <>
      {files.length > 1 && <Notice tone="now" message={t('files.export.inParts', { count: files.length })} />}
      <Panel flush>
        {files.map((file) => (
          <ListRow
            key={file.name}
            icon="folder-zip"
            title={file.name}
            detail={t(sent.includes(file) ? 'files.export.sendAgain' : 'files.export.send', {
              count: Math.max(1, inMegabytes(file.size)),
            })}
            trailing={<Icon name="ios-share" tone="primary" />}
            onPress={() => send(file)}
          />
        ))}
      </Panel>
    </>
  );
}
