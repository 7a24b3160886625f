import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { makeStyles } from '../../theme';
import { IconButton } from '../controls/IconButton';
import { Text } from '../display/Text';
import { Row, Stack } from '../layout/Stack';
import { useTabBarHeight } from './useTabBarHeight';

export interface TitleBarProps {
  title: string;
  subtitle?: ReactNode;
  /** Icon buttons at the right. */
  actions?: ReactNode;
  /** Replaces going back one screen. */
  onBack?: () => void;
}

export function TitleBar({ title, subtitle, actions, onBack }: TitleBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isTab = useTabBarHeight() !== undefined;
  const goBack = onBack ?? (!isTab && navigation.canGoBack() ? navigation.goBack : undefined);

  return (
    <Row gap="xs" style={styles.bar}>
      {goBack && (
        <IconButton
          icon="arrow-left"
          label={t('common.back')}
          onPress={goBack}
          style={styles.back}
        />
      )}
      <Stack gap="none" grow>
        <Text
          variant={isTab && !subtitle ? 'title' : 'heading'}
          role="heading"
          lines={subtitle ? 1 : 2}
        >
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text variant="caption" lines={1}>
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </Stack>
      {actions ? (
        <Row gap="none" style={styles.actions}>
          {actions}
        </Row>
      ) : null}
    </Row>
  );
}

// The icons, not their larger touch areas, line up with the page's margins.
const useStyles = makeStyles(({ size, space }) => ({
  bar: { minHeight: size.touch },
  back: { marginLeft: -space.m },
  actions: { marginRight: -space.m },
}));
