import type { ReactElement } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { makeStyles, useTheme, type Status } from '../../theme';
import type { Action } from '../controls/Button';
import { Tap } from '../controls/Tap';
import { Row, Stack } from '../layout/Stack';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const ICONS: Record<Status, IconName> = {
  good: 'check-circle',
  waiting: 'info',
  bad: 'alert-circle',
  neutral: 'info',
};

interface NoticeProps {
  text: string;
  title?: string;
  tone?: Status;
  icon?: IconName;
  action?: Action;
}

/** A tinted remark within a page. A bad one is read out as it appears. */
export function Notice({ text, title, tone = 'waiting', icon, action }: NoticeProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  useAnnouncement(tone === 'bad' ? text : null);
  return (
    <Row
      align="flex-start"
      role={tone === 'bad' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon name={icon ?? ICONS[tone]} size={18} tone={tone} />
      <Stack gap="xxs" grow>
        {title ? (
          <Text variant="strong" tone={tone}>
            {title}
          </Text>
        ) : null}
        <Text variant="caption" tone={tone}>
          {text}
        </Text>
        {action && (
          <Tap onPress={action.onPress} style={styles.action}>
            <Text variant="control" tone={tone} decoration="underline">
              {action.label}
            </Text>
          </Tap>
        )}
      </Stack>
    </Row>
  );
}

const useStyles = makeStyles(({ radius, size, space }) => ({
  notice: { padding: space.m, borderRadius: radius.control },
  action: {
    minHeight: size.touch,
    justifyContent: 'center',
    paddingVertical: space.m,
    marginTop: -space.m,
    marginBottom: -space.m,
  },
}));
