import { contactKinds, type ContactKind } from '@samobranka/core/contract/contacts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MainAction, PillSwitch, Scroll, Stack, Text } from '../../../src/components';
import { makeStyles } from '../../../src/theme';
import { ContactField } from '../proof/ContactField';
import { useContactForm } from '../proof/useContactForm';
import { Consent } from './Consent';
import { Welcome } from './Welcome';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [kind, setKind] = useState<ContactKind>('phone');
  const [consented, setConsented] = useState(false);
  const { control, tried, sending, submit } = useContactForm(kind, consented);

  return (
    <View style={styles.screen}>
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
  screen: { flex: 1, backgroundColor: colors.deep },
  panel: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.page,
  },
}));
