import { formatPart, lineTitle, type LineStatus } from '@samobranka/core/rules/line-status';
import { formatRoubles, totalOf } from '@samobranka/core/rules/money';
import type { TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Money, Pulse, Row, Stack, Tap, Text } from '../../../src/components';
import { makeStyles } from '../../../src/theme';
import { isDeepEqual } from '../is-deep-equal';
import { LineSummary, type Claimant } from '../LineSummary';

const NAMED_PARTS = { '1/2': 'half', '1/3': 'third', '1/4': 'quarter' } as const;
const MARK_SIZE = 24;

interface DishRowProps {
  line: LineStatus;
  claimants: Claimant[];
  isFirst: boolean;
  locked: boolean;
  onToggle: (line: LineStatus) => void;
  onDivide: (lineId: string) => void;
}

function formatCaption(t: TFunction, { note, qty }: LineStatus, claimants: Claimant[]): string {
  if (note.kind === 'claimed') {
    const names = claimants
      .filter(({ userId }) => note.userIds.includes(userId))
      .map(({ name }) => name);
    const key = names.length > 1 ? 'claimedBySeveral' : 'claimedByOne';
    return t(`bills.note.${key}`, { names: names.join(', ') });
  }
  if (!('helping' in note)) return t(`bills.note.${note.kind}`);

  const { kind, helping } = note;
  if ('units' in helping) return t(`bills.note.${kind}.units`, { units: helping.units, qty });
  if (kind === 'partly_mine' && helping.part in NAMED_PARTS) {
    return t(`bills.note.${NAMED_PARTS[helping.part as keyof typeof NAMED_PARTS]}`);
  }
  return t(`bills.note.${kind}.part`, { part: formatPart(helping.part) });
}

function ClaimMark({ mark }: Pick<LineStatus, 'mark'>): ReactElement {
  const styles = useStyles();
  return (
    <Pulse on={mark}>
      <View style={[styles.mark, mark !== 'taken' && styles[mark]]}>
        {mark === 'mine' && <Icon name="check" size={16} tone="onPrimary" />}
        {mark === 'taken' && <Icon name="lock" size={18} tone="quiet" />}
      </View>
    </Pulse>
  );
}

function Dish(props: DishRowProps): ReactElement {
  const { line, claimants, isFirst, locked, onToggle, onDivide } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const title = lineTitle(line);
  const amount = totalOf([line]);
  const caption = formatCaption(t, line, claimants);

  return (
    <Row align="stretch" style={!isFirst && styles.separated}>
      <Tap
        role="checkbox"
        aria-checked={line.mark === 'mine'}
        aria-label={[title, formatRoubles(amount), caption].join(', ')}
        disabled={locked}
        haptic
        onPress={() => onToggle(line)}
        style={styles.dish}
      >
        <ClaimMark mark={line.mark} />
        <LineSummary title={title} caption={caption} claimants={claimants} />
      </Tap>
      {locked ? (
        <Stack style={styles.price} aria-hidden>
          <Money amount={amount} />
        </Stack>
      ) : (
        <Tap
          aria-label={t('bills.divide.dish', { title })}
          onPress={() => onDivide(line.id)}
          style={styles.price}
        >
          <Money amount={amount} />
          <Text variant="badge" tone="accent">
            {t('bills.divide.link')}
          </Text>
        </Tap>
      )}
    </Row>
  );
}

export const DishRow = memo(Dish, isDeepEqual);

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  separated: { borderTopWidth: 1, borderTopColor: colors.border },
  dish: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingVertical: space.s,
    // Overrides Tap's disabled opacity: a locked line must stay readable.
    opacity: 1,
  },
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  mine: { backgroundColor: colors.primary },
  free: { borderWidth: 1.5, borderColor: colors.quiet },
  price: {
    minWidth: size.touch + space.side,
    alignItems: 'flex-end',
    gap: space.xs,
    paddingVertical: space.s,
  },
}));
