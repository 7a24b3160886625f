import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../hooks/services';
import { useOnline } from '../../hooks/useOnline';
import { makeStyles } from '../../theme';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Row } from '../layout/Stack';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { token } = useSession();
  if (useOnline()) return null;
  return (
    <Row role="alert" justify="center" style={styles.banner}>
      <Icon name="wifi-off" size={14} tone="waiting" />
      <Text variant="control" tone="waiting">
        {t(token ? 'common.offline.banner' : 'common.offline.bannerSignedOut')}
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
