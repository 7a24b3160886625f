import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Illustration, Mark, Row, Stack, Tap, Text } from '../../../src/components';
import { useLanguage } from '../../../src/hooks/useLanguage';
import { makeStyles, scaled } from '../../../src/theme';
import { languageNames, useChooseLanguage } from '../useChooseLanguage';

/** The laid tablecloth above the sign-in form. */
export function Welcome(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const chooseLanguage = useChooseLanguage();
  const otherLanguage = useLanguage() === 'ru' ? 'en' : 'ru';

  return (
    <View style={[styles.cloth, { paddingTop: top }]}>
      <Tap style={styles.language} onPress={() => chooseLanguage(otherLanguage)}>
        <Text variant="control" tone="onDeepQuiet">
          {languageNames[otherLanguage]}
        </Text>
      </Tap>
      <Stack gap="none" justify="space-around" style={styles.dishes}>
        <Row justify="space-between" align="flex-start">
          <Illustration name="dumpling" size={scaled(68)} style={styles.tiltedLeft} />
          <Illustration name="pancakes" size={scaled(74)} style={styles.tiltedRight} />
        </Row>
        <Stack gap="s" align="center">
          <Mark size={scaled(84)} />
          <Text variant="display" tone="onDeep" role="heading">
            {t('common.appName')}
          </Text>
          <Text tone="onDeepQuiet" align="center">
            {t('account.signIn.motto')}
          </Text>
        </Stack>
        <Row justify="space-between">
          <Illustration name="coffee" size={scaled(58)} />
          <Illustration name="soup" size={scaled(62)} />
        </Row>
      </Stack>
    </View>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  cloth: { flexGrow: 1 },
  language: {
    alignSelf: 'flex-end',
    justifyContent: 'center',
    minHeight: size.touch,
    paddingHorizontal: space.side,
  },
  dishes: { flexGrow: 1, paddingHorizontal: space.xxl, paddingBottom: space.s },
  tiltedLeft: { transform: [{ rotate: '-10deg' }] },
  tiltedRight: { transform: [{ translateY: space.side }, { rotate: '10deg' }] },
}));
