import { formatPart, lineTitle, type LineStatus } from '@samobranka/core/rules/line-status';
import { formatRoubles } from '@samobranka/core/rules/money';
import { replaceEqualDeep } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Appear, Avatar, Icon, Money, Pulse, Row, Stack, Tap, Text } from '../../../src/components';
import { makeStyles, scaled } from '../../../src/theme';

const ICONS = { mine: 'check-circle', free: 'circle', taken: 'lock' } as const;
const NAMED_PARTS = { '1/2': 'half', '1/3': 'third', '1/4': 'quarter' } as const;
const MOST_AVATARS = 3;

interface Holder {
  id: string;
  name: string;
  place: number;
}

interface DishRowProps {
  line: LineStatus;
  holders: Holder[];
  locked: boolean;
  onToggle: (line: LineStatus) => void;
  onDivide: (lineId: string) => void;
}

function captionOf(t: TFunction, { note, qty }: LineStatus, holders: Holder[]): string {
  if (note.kind === 'claimed') {
    const names = holders.filter(({ id }) => note.userIds.includes(id)).map(({ name }) => name);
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

function Holders({ holders }: { holders: Holder[] }): ReactElement {
  const shown = holders.length > MOST_AVATARS ? holders.slice(0, MOST_AVATARS - 1) : holders;
  return (
    <Row gap="xxs" aria-hidden>
      {shown.map(({ id, name, place }) => (
        <Appear key={id} by="pop">
          <Avatar name={name} seat={place} />
        </Appear>
      ))}
      {shown !== holders && <Text variant="caption">+{holders.length - shown.length}</Text>}
    </Row>
  );
}

function Dish({ line, holders, locked, onToggle, onDivide }: DishRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = lineTitle(line);
  const amount = line.price * line.qty;
  const caption = captionOf(t, line, holders);

  return (
    <Row align="stretch">
      <Tap
        role="checkbox"
        aria-checked={line.mark === 'mine'}
        aria-label={[title, formatRoubles(amount), caption].join(', ')}
        disabled={locked}
        haptic
        onPress={() => onToggle(line)}
        style={styles.dish}
      >
        <Pulse on={line.mark}>
          <Icon
            name={ICONS[line.mark]}
            size={22}
            tone={line.mark === 'mine' ? 'primary' : 'quiet'}
          />
        </Pulse>
        <Row gap="xs" grow wrap>
          <Stack gap="none" style={styles.words}>
            <Text variant="label">{title}</Text>
            <Text variant="caption" lines={2}>
              {caption}
            </Text>
          </Stack>
          {holders.length > 0 && <Holders holders={holders} />}
        </Row>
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

/** The statuses are worked out afresh at every claim; only a row that reads differently is drawn. */
export const DishRow = memo(Dish, (was, now) => replaceEqualDeep(was, now) === was);

const useStyles = makeStyles(({ size, space }) => ({
  // A dish that cannot be taken must still be easy to read.
  dish: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingVertical: space.s,
    opacity: 1,
  },
  // With less room than this, the avatars go under the name.
  words: { flexBasis: scaled(116), flexGrow: 1, flexShrink: 1 },
  price: { minWidth: size.touch + space.side, alignItems: 'flex-end', justifyContent: 'center' },
}));
