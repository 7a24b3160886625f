import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../hooks/useOnline';
import { makeStyles } from '../../theme';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Row } from '../layout/Stack';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  if (useOnline()) return null;
  return (
    <Row role="alert" justify="center" style={styles.banner}>
      <Icon name="wifi-off" size={14} tone="waiting" />
      <Text variant="control" tone="waiting">
        {t('common.offline.banner')}
      </Text>
    </Row>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  banner: {
    paddingVertical: space.s,
    paddingHorizontal: space.side,
    backgroundColor: colors.waitingTint,
  },
}));
