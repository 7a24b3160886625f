import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { makeStyles } from '../../theme';
import { Tap } from '../controls/Tap';
import { Row } from '../layout/Stack';
import { Pulse } from '../motion';
import { Star } from './shapes';

const MARKS = [1, 2, 3, 4, 5];

interface StarsProps {
  value: number;
  size?: number;
}

export function Stars({ value, size }: StarsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="none" accessible role="img" aria-label={t('common.stars', { count: value })}>
      {MARKS.map((mark) => (
        <Star key={mark} size={size} filled={mark <= value} />
      ))}
    </Row>
  );
}

interface StarPickerProps extends StarsProps {
  onChange: (stars: number) => void;
}

export function StarPicker({ value, size = 28, onChange }: StarPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="none" role="radiogroup" aria-label={t('common.rating')}>
      {MARKS.map((mark) => (
        <Tap
          key={mark}
          role="radio"
          aria-checked={mark === value}
          aria-label={t('common.stars', { count: mark })}
          haptic
          onPress={() => onChange(mark)}
          style={styles.mark}
        >
          <Pulse on={mark <= value}>
            <Star
              size={size}
              filled={mark <= value}
              tone={mark <= value ? 'accentFill' : 'accent'}
            />
          </Pulse>
        </Tap>
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  mark: {
    minWidth: size.touch,
    minHeight: size.touch,
    padding: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
