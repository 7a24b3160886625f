import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Illustration, Mark, Row, Stack, Tap, Text } from '../../../src/components';
import { useLanguage } from '../../../src/hooks/useLanguage';
import { makeStyles, scaled } from '../../../src/theme';
import { languageNames, useChooseLanguage } from '../useChooseLanguage';

/** In a lower window, at normal text size, the dishes would push the form's button off screen. */
const MIN_HEIGHT_FOR_DISHES = 720;

/** The logo, motto and language switch above the sign-in form. */
export function Welcome(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const chooseLanguage = useChooseLanguage();
  const otherLanguage = useLanguage() === 'ru' ? 'en' : 'ru';
  const isCompact = (height - top) / fontScale < MIN_HEIGHT_FOR_DISHES;

  const dumpling = <Illustration name="dumpling" size={scaled(68)} style={styles.tiltedLeft} />;
  const pancakes = <Illustration name="pancakes" size={scaled(68)} style={styles.tiltedRight} />;

  return (
    <View style={styles.container}>
      <Tap style={styles.language} onPress={() => chooseLanguage(otherLanguage)}>
        <Text variant="control" tone="onDeepQuiet">
          {languageNames[otherLanguage]}
        </Text>
      </Tap>
      <Stack gap="none" justify="space-around" style={styles.content}>
        {!isCompact && (
          <Row justify="space-between" align="flex-start" style={styles.dishes}>
            {dumpling}
            <View style={styles.lowered}>{pancakes}</View>
          </Row>
        )}
        <Stack gap="s" align="center">
          <Row gap="xl">
            {isCompact && dumpling}
            <Mark size={scaled(84)} />
            {isCompact && pancakes}
          </Row>
          <Text variant="display" tone="onDeep" role="heading" allowFontScaling={false}>
            {t('common.appName')}
          </Text>
          <Text tone="onDeepQuiet" align="center">
            {t('account.signIn.motto')}
          </Text>
        </Stack>
        {!isCompact && (
          <Row justify="space-between" style={styles.dishes}>
            <Illustration name="coffee" size={scaled(58)} />
            <Illustration name="soup" size={scaled(62)} />
          </Row>
        )}
      </Stack>
    </View>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  container: { flexGrow: 1 },
  language: {
    alignSelf: 'flex-end',
    justifyContent: 'center',
    minHeight: size.touch,
    paddingHorizontal: space.side,
  },
  content: { flexGrow: 1, paddingHorizontal: space.side, paddingBottom: space.l },
  dishes: { paddingHorizontal: space.m },
  lowered: { marginTop: space.side },
  tiltedLeft: { transform: [{ rotate: '-10deg' }] },
  tiltedRight: { transform: [{ rotate: '10deg' }] },
}));
