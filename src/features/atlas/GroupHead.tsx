import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { gap } from '../../theme/metrics';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Tappable } from '../../ui/Tappable';
import { Column, Row } from '../../ui/layout';
import { CardPart } from './CardPart';

interface Props {
  leading: ReactNode;
  title: string;
  /** A quiet count beside the title. */
  aside?: string;
  detail: string;
  open: boolean;
  now?: boolean;
  onToggle: () => void;
}

/** The top of a card that opens to show its ports. */
export function GroupHead({ leading, title, aside, detail, open, now, onToggle }: Props): ReactElement {
  return (
    <CardPart first last={!open} now={now}>
      <Tappable aria-expanded={open} onPress={onToggle} style={styles.head}>
        {leading}
        <Column fill space="none">
          <Row wrap style={styles.line}>
            <AppText kind="heading" style={styles.title}>
              {title}
            </AppText>
            {aside ? (
              <AppText kind="captionStrong" tone="primary">
                {aside}
              </AppText>
            ) : null}
          </Row>
          <AppText kind="caption" tone="muted">
            {detail}
          </AppText>
        </Column>
        <Icon name={open ? 'expand-less' : 'expand-more'} />
      </Tappable>
    </CardPart>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.m,
    paddingHorizontal: gap.m,
    paddingVertical: 10,
  },
  line: { justifyContent: 'space-between', rowGap: 0 },
  title: { flexShrink: 1 },
});
