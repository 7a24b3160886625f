import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Checkbox, FieldError, Stack, Tap, Text } from '../../../src/components';
import { makeStyles } from '../../../src/theme';
import { useOpenConsent } from '../useOpenConsent';

interface ConsentProps {
  given: boolean;
  missed: boolean;
  onChange: (given: boolean) => void;
}

export function Consent({ given, missed, onChange }: ConsentProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [lead, link] = [t('account.consent.lead'), t('account.consent.link')];
  return (
    <Stack gap="none">
      <Checkbox label={`${lead} ${link}`} value={given} onChange={onChange}>
        <Tap role="link" onPress={useOpenConsent()} style={styles.link}>
          <Text variant="caption">
            {lead}{' '}
            <Text variant="caption" decoration="underline">
              {link}
            </Text>
          </Text>
        </Tap>
      </Checkbox>
      <FieldError message={missed ? t('account.consent.needed') : null} />
    </Stack>
  );
}

const useStyles = makeStyles(({ size }) => ({
  link: { flex: 1, minHeight: size.touch, justifyContent: 'center' },
}));
