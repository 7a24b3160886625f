import { contactKinds, type ContactKind } from '@samobranka/core/contract/contacts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MainAction, PillSwitch, Scroll, Stack, Text } from '../../../src/components';
import { makeStyles } from '../../../src/theme';
import { brand } from '../../../src/theme/colors';
import { ContactField } from '../proof/ContactField';
import { useContactForm } from '../proof/useContactForm';
import { Consent } from './Consent';
import { Welcome } from './Welcome';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const [kind, setKind] = useState<ContactKind>('phone');
  const [consented, setConsented] = useState(false);
  const { control, tried, sending, submit } = useContactForm(kind, consented);

  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <Scroll bare>
        <Welcome />
        <View style={[styles.panel, { paddingBottom: bottom }]}>
          <Stack padding="side">
            <Text variant="heading" role="heading">
              {t('account.signIn.title')}
            </Text>
            <PillSwitch
              label={t('account.signIn.way')}
              options={contactKinds.map((value) => ({ value, label: t(`account.${value}.way`) }))}
              value={kind}
              onChange={setKind}
            />
            <ContactField key={kind} kind={kind} control={control} onSubmit={submit} />
            <Consent given={consented} missed={tried && !consented} onChange={setConsented} />
            <MainAction label={t(`account.${kind}.send`)} loading={sending} onPress={submit} />
          </Stack>
        </View>
      </Scroll>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  // The splash screen's green in both themes: the dark theme's `deep` is too close to `page`.
  screen: { flex: 1, backgroundColor: brand.green },
  panel: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.page,
  },
}));
