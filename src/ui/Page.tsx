import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWording } from '../store/device';
import { READING_WIDTH, gap } from '../theme/metrics';
import { themedStyles } from '../theme/usePalette';
import { AppText } from './AppText';
import { BlankSlate } from './BlankSlate';
import { IconButton } from './IconButton';
import { Row } from './layout';
import { KeyboardClearance } from './platform/KeyboardClearance';
import { useWindowShape } from './useWindowShape';

interface Props {
  title: string;
  /** `tab` is a tab's first page, with a large title; `pane` stands beside a list. Neither goes back. */
  leading?: 'back' | 'close' | 'tab' | 'pane';
  actions?: ReactNode;
  /** Uses a tablet's whole width. */
  fullWidth?: boolean;
  children?: ReactNode;
}

/** A screen's frame: safe areas, title bar and keyboard. Its content scrolls in `Scroller` or `LongList`. */
export function Page({ title, leading = 'back', actions, fullWidth, children }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useWording();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { wide, cramped } = useWindowShape();
  const inTabs = leading === 'tab' || leading === 'pane';
  const clear = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingLeft: inTabs && wide ? 0 : insets.left,
    paddingBottom: inTabs && !wide ? 0 : insets.bottom,
  };

  return (
    <KeyboardClearance style={styles.page}>
      <View style={[styles.page, clear]}>
        <View style={[styles.column, !fullWidth && styles.readable]}>
          <Row space="xs" style={[styles.bar, inTabs && styles.tabBar]}>
            {!inTabs && (
              <View style={[styles.side, styles.leading]}>
                <IconButton
                  icon={leading === 'close' ? 'close' : 'arrow-back'}
                  label={t(leading === 'close' ? 'common.close' : 'common.back')}
                  onPress={() => navigation.goBack()}
                />
              </View>
            )}
            <AppText
              kind={leading === 'tab' ? 'display' : inTabs ? 'title' : 'heading'}
              role="heading"
              aria-level={1}
              centred={!inTabs}
              numberOfLines={2}
              maxScale={cramped && !inTabs ? 1.1 : 1.3}
              style={leading === 'tab' ? styles.tabTitle : styles.title}
            >
              {title}
            </AppText>
            <Row
              space="none"
              style={[
                styles.side,
                styles.actions,
                !actions && styles.spacer,
                leading === 'tab' && styles.title,
              ]}
            >
              {actions}
            </Row>
          </Row>
          {children}
        </View>
      </View>
    </KeyboardClearance>
  );
}

/** Stands in while a page's record loads (`undefined`), or after it was deleted (`null`). */
export function AbsentPage({
  record,
  leading,
}: {
  record: null | undefined;
  leading?: Props['leading'];
}): ReactElement {
  const { t } = useWording();
  return (
    <Page title="" leading={leading}>
      {record === null && <BlankSlate icon="sailing" title={t('common.gone')} />}
    </Page>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.background },
  column: { flex: 1, width: '100%', alignSelf: 'center' },
  readable: { maxWidth: READING_WIDTH },
  bar: { minHeight: 56, paddingHorizontal: gap.xs },
  tabBar: { minHeight: 60, paddingLeft: gap.l, paddingTop: gap.s, paddingBottom: gap.xs },
  title: { flexShrink: 1, minWidth: 0 },
  tabTitle: { flexShrink: 0, paddingRight: gap.s },
  side: { flexGrow: 1, minWidth: 48 },
  leading: { alignItems: 'flex-start' },
  spacer: { flexBasis: 48 },
  actions: { justifyContent: 'flex-end', alignItems: 'center' },
}));
