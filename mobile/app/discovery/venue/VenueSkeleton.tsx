import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Bone, CardBones, Row, Skeleton, Stack, Surface } from '../../../src/components';
import { makeStyles } from '../../../src/theme';
import { ReviewSkeleton } from '../../reviews/ReviewText';
import { VENUE_TABS } from '../params';
import { TopBar } from './TopBar';
import { useVenueLayout } from './useVenueLayout';

/** For a venue that is opened by a link or a post, with no cached card to show. */
export function VenueSkeleton(): ReactElement {
  const styles = useStyles();
  const { photoHeight } = useVenueLayout();
  return (
    <View style={styles.screen}>
      <TopBar stage="photo" />
      <View style={[styles.photo, { height: photoHeight }]} />
      <Stack padding="side" style={styles.heading}>
        <Surface kind="deep">
          <Bone width="55%" height={26} />
          <Bone width="75%" />
          <Bone width="65%" />
          <Bone width="40%" />
        </Surface>
      </Stack>
      <Row gap="xl" style={styles.tabs}>
        {VENUE_TABS.map((tab) => (
          <Bone key={tab} width={50} />
        ))}
      </Row>
      <Stack padding="side">
        <Skeleton>
          <CardBones count={1} />
          <ReviewSkeleton count={2} />
        </Skeleton>
      </Stack>
    </View>
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.page },
  photo: { backgroundColor: colors.skeleton },
  heading: { backgroundColor: colors.deep },
  tabs: { height: size.button, paddingHorizontal: space.side, backgroundColor: colors.card },
}));
