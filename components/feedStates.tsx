import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAction } from '@/hooks/useAction';
import type { Feed } from '@/hooks/useFeed';
import { useLocale } from '@/hooks/useLocale';

import { Banner } from './Banner';
import { TextButton } from './buttons';
import { PullToRefresh } from './PullToRefresh';
import { RailScroll, type RailScrollProps } from './RailScroll';
import { Remedy } from './Remedy';
import { Text } from './Text';
import { useTheme } from './theme';

interface Props {
  feed: Feed<unknown>;
}

function StaleBanner({ feed: { staleness } }: Props): ReactNode {
  const { t } = useLocale();
  return staleness && <Banner message={t(`states.${staleness}`)} />;
}

/** The stale banner under a title. In large text it would fill the screen, so there it scrolls. */
export function PinnedBanner({ feed }: Props): ReactNode {
  return !useTheme().stacked && <StaleBanner feed={feed} />;
}

/** The scrolling part of a screen that shows a feed. */
export function FeedScroll({ feed, children, ...scroll }: Props & RailScrollProps): ReactNode {
  const { stacked, gutter } = useTheme();
  return (
    <RailScroll refreshControl={<PullToRefresh refresh={feed.refresh} />} {...scroll}>
      {stacked && (
        <View style={{ marginHorizontal: -gutter, marginBottom: 8 }}>
          <StaleBanner feed={feed} />
        </View>
      )}
      {children}
    </RailScroll>
  );
}

/** All that stands under a title: the banner, and the scrolling part clear of it. */
export function FeedPage({ feed, children }: Props & { children: ReactNode }): ReactNode {
  return (
    <>
      <PinnedBanner feed={feed} />
      <FeedScroll feed={feed}>
        {feed.staleness && <View style={styles.underBanner} />}
        {children}
      </FeedScroll>
    </>
  );
}

/** In place of a feed that has nothing to show. */
export function FeedFailure({ feed, message }: Props & { message: string }): ReactNode {
  const { t } = useLocale();
  const [busy, start] = useAction(feed.refresh);
  return (
    <Remedy
      message={message}
      action={t(busy ? 'common.loading' : 'common.tryAgain')}
      icon="refresh"
      onPress={start}
    />
  );
}

/** Names the source, and refreshes without a gesture. */
export function FeedFooter({ feed, credit }: Props & { credit: string }): ReactNode {
  const { t } = useLocale();
  const [busy, start] = useAction(feed.refresh);
  return (
    <View style={styles.footer}>
      <Text size="label" tone="muted">
        {credit}
      </Text>
      <TextButton
        label={t(busy ? 'common.loading' : 'common.refresh')}
        before="refresh"
        size="label"
        onPress={start}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  underBanner: { height: 8 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    marginTop: 20,
  },
});
