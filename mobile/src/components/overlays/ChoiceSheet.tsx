import { Fragment, type PropsWithChildren, type ReactElement } from 'react';
import { makeStyles } from '../../theme';
import type { ChoiceProps } from '../controls/choice';
import { Tap } from '../controls/Tap';
import { Icon, type IconName } from '../display/Icon';
import { Card } from '../layout/Card';
import { Divider } from '../layout/Divider';
import { ListRow } from '../layout/ListRow';
import { Sheet, type SheetProps } from './Sheet';

type ChoiceListProps<Value> = ChoiceProps<
  Value,
  { hint?: string | null; icon?: IconName; leading?: ReactElement }
>;

/** Options one under another, with a tick at the chosen one. */
export function ChoiceList<Value>(props: ChoiceListProps<Value>): ReactElement | null {
  const { label, options, value, onChange } = props;
  const styles = useStyles();
  if (options.length === 0) return null;
  return (
    <Card role="radiogroup" aria-label={label} gap="none" padding="none">
      {options.map((option, index) => (
        <Fragment key={String(option.value)}>
          {index > 0 && <Divider />}
          <Tap
            role="radio"
            aria-checked={option.value === value}
            disabled={option.disabled}
            haptic
            onPress={() => onChange(option.value)}
            style={styles.option}
          >
            <ListRow
              title={option.label}
              subtitle={option.hint}
              icon={option.icon}
              leading={option.leading}
              trailing={option.value === value && <Icon name="check" tone="primary" />}
            />
          </Tap>
        </Fragment>
      ))}
    </Card>
  );
}

/** Closes as soon as one is chosen. Children, such as a search field, stand above the options. */
export function ChoiceSheet<Value>(
  props: PropsWithChildren<SheetProps & ChoiceListProps<Value>>,
): ReactElement {
  const { options, value, onChange, children, ...sheet } = props;
  return (
    <Sheet {...sheet}>
      {children}
      <ChoiceList<Value>
        options={options}
        value={value}
        onChange={(chosen) => {
          sheet.onClose();
          onChange(chosen);
        }}
      />
    </Sheet>
  );
}

const useStyles = makeStyles(({ space }) => ({
  option: { paddingVertical: space.xs, paddingHorizontal: space.card },
}));
