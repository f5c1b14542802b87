import type { ReactElement } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useWording } from '../store/device';
import { themedStyles } from '../theme/usePalette';
import { ActionButton } from '../ui/ActionButton';
import { BlankSlate } from '../ui/BlankSlate';
import { Scroller } from '../ui/scrolling';

export function FailurePage({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactElement {
  const styles = useStyles();
  const { t, explain } = useWording();
  return (
    <SafeAreaView style={styles.page}>
      <Scroller contentContainerStyle={styles.centred}>
        <BlankSlate icon="anchor" title={t('common.cannotContinue')} message={explain(error)}>
          <ActionButton label={t('common.tryAgain')} onPress={onRetry} />
        </BlankSlate>
      </Scroller>
    </SafeAreaView>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.background },
  centred: { flexGrow: 1, justifyContent: 'center' },
}));
