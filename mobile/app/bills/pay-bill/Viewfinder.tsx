import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { Button, Card, Illustration, Stack, Text } from '../../../src/components';
import type { CameraObstacle } from '../../../src/device/ports/scanner';
import { useDevice } from '../../../src/hooks/services';
import { makeStyles, scaled } from '../../../src/theme';

function NoCamera({ obstacle, ask }: { obstacle: CameraObstacle; ask: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack align="center" padding="s">
      <Illustration name="camera" size={64} />
      <Text align="center">{t(`bills.camera.${obstacle}`)}</Text>
      {obstacle === 'blocked' ? (
        <Button label={t('common.openSettings')} onPress={() => Linking.openSettings()} />
      ) : (
        <Button icon="camera" label={t('bills.camera.turnOn')} onPress={ask} />
      )}
    </Stack>
  );
}

export function Viewfinder({ onScan }: { onScan: (text: string) => void }): ReactElement {
  const { t } = useTranslation();
  const { Scanner } = useDevice();
  const styles = useStyles();
  // Only one screen may hold the camera.
  const isFocused = useIsFocused();
  return (
    <Card variant="deep" style={styles.viewfinder}>
      {isFocused && (
        <Scanner
          onScan={onScan}
          fallback={(obstacle, ask) => <NoCamera obstacle={obstacle} ask={ask} />}
        >
          <View accessible role="img" aria-label={t('bills.camera.aim')} style={styles.frame} />
        </Scanner>
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  viewfinder: { minHeight: scaled(260), alignItems: 'center', justifyContent: 'center' },
  frame: {
    width: scaled(190),
    aspectRatio: 1,
    borderWidth: space.xs,
    borderRadius: radius.sheet,
    borderColor: colors.accentFill,
  },
}));
