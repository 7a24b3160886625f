import type { Member } from '@samobranka/core/contract/bills';
import type { ReactElement } from 'react';
import Animated, { LayoutAnimationConfig, ZoomIn } from 'react-native-reanimated';
import { Avatar, Row, Stack, Text } from '../../src/components';
import { makeStyles } from '../../src/theme';

const AVATAR_SIZE = 20;
const MAX_AVATARS = 3;
const AVATAR_ENTERING = ZoomIn.duration(220);

export interface Claimant {
  userId: string;
  name: string;
  /** Index in `bill.members`, which selects the avatar's colour. */
  memberIndex: number;
}

export function selectClaimants(members: Member[], userIds: string[]): Claimant[] {
  return members.flatMap(({ userId, displayName: name }, memberIndex) =>
    userIds.includes(userId) ? [{ userId, name, memberIndex }] : [],
  );
}

interface LineSummaryProps {
  title: string;
  caption: string;
  claimants: Claimant[];
}

/** The avatars share the caption's row, so a new claim does not reflow the title. */
export function LineSummary({ title, caption, claimants }: LineSummaryProps): ReactElement {
  const styles = useStyles();
  const visible = claimants.length > MAX_AVATARS ? claimants.slice(0, MAX_AVATARS - 1) : claimants;
  const hiddenCount = claimants.length - visible.length;
  return (
    <Stack gap="xxs" grow>
      <Text variant="label">{title}</Text>
      <LayoutAnimationConfig skipEntering>
        <Row gap="xxs" style={styles.captionRow}>
          {visible.map(({ userId, name, memberIndex }) => (
            <Animated.View key={userId} entering={AVATAR_ENTERING} aria-hidden>
              <Avatar name={name} seat={memberIndex} size={AVATAR_SIZE} />
            </Animated.View>
          ))}
          {hiddenCount > 0 && (
            <Text variant="badge" style={styles.hiddenCount}>
              +{hiddenCount}
            </Text>
          )}
          <Text variant="caption" lines={2} grow style={visible.length > 0 && styles.afterAvatars}>
            {caption}
          </Text>
        </Row>
      </LayoutAnimationConfig>
    </Stack>
  );
}

const useStyles = makeStyles(({ space }) => ({
  captionRow: { minHeight: AVATAR_SIZE },
  hiddenCount: { flexShrink: 0 },
  afterAvatars: { marginLeft: space.xs },
}));
