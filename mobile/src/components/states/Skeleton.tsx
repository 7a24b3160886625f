import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { makeStyles, scaled } from '../../theme';
import { Card } from '../layout/Card';
import { RowGroup } from '../layout/RowGroup';
import { Row, Stack } from '../layout/Stack';

/** Holds the bones of a screen that is loading, and makes them breathe. */
export function Skeleton({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);
  const breath = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, breath]}
    >
      {children}
    </Animated.View>
  );
}

interface BoneProps {
  width?: DimensionValue;
  height?: number;
  /** For an avatar or a badge. */
  round?: boolean;
}

/** Stands where a line of text, a picture or a button will be. */
export function Bone({ width = '100%', height = 14, round }: BoneProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.bone, round && styles.round, { width, height }]} />;
}

interface CardBonesProps {
  count?: number;
  lines?: number;
  /** The size of a picture at the left. */
  picture?: number;
  button?: boolean;
}

const LINE_WIDTHS = ['55%', '85%', '70%', '40%'] as const;

export function CardBones({ count = 4, lines = 2, picture, button }: CardBonesProps): ReactElement {
  return (
    <>
      {Array.from({ length: count }, (_, card) => (
        <Card key={card} gap="m">
          <Row gap="m">
            {picture ? <Bone width={scaled(picture)} height={scaled(picture)} /> : null}
            <Stack grow>
              {Array.from({ length: lines }, (_, line) => (
                <Bone key={line} width={LINE_WIDTHS[line % LINE_WIDTHS.length]} />
              ))}
            </Stack>
          </Row>
          {button && <Bone height={44} />}
        </Card>
      ))}
    </>
  );
}

interface RowGroupBonesProps {
  count?: number;
  /** The size of an icon or an avatar at the left. */
  leading?: number;
}

/** The skeleton of a `RowGroup` of `ListRow`s. */
export function RowGroupSkeleton({ count = 4, leading }: RowGroupBonesProps): ReactElement {
  const styles = useStyles();
  return (
    <RowGroup>
      {Array.from({ length: count }, (_, index) => (
        <Row key={index} gap="m" style={styles.row}>
          {leading ? <Bone round width={leading} height={leading} /> : null}
          <Stack grow>
            <Bone width={LINE_WIDTHS[index % LINE_WIDTHS.length]} />
          </Stack>
        </Row>
      ))}
    </RowGroup>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  row: { minHeight: size.touch },
  skeleton: { gap: space.m },
  bone: { borderRadius: radius.control, backgroundColor: colors.skeleton },
  round: { borderRadius: radius.pill },
}));
