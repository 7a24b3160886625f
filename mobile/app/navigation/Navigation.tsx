import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardBones, ConfirmProvider, Loaded, Page, SheetProvider } from '../../src/components';
import { useSession } from '../../src/hooks/services';
import { useMe } from '../../src/hooks/useMe';
import { useTheme } from '../../src/theme';
import { Notifications } from '../account/inbox/Notifications';
import { NameScreen } from '../account/name/NameScreen';
import { SignInLinks } from '../account/sign-in/SignInLinks';
import { SignInNavigator } from '../account/SignInNavigator';
import { ResumePayment } from '../checkout/ResumePayment';
import { OpenPendingLink } from './links';
import { screens } from './screens';

const Root = createNativeStackNavigator();

function SignedIn(): ReactElement {
  const { t } = useTranslation();
  const me = useMe();

  if (!me.data) {
    return (
      <Page title={t('common.appName')}>
        <Loaded query={me} skeleton={<CardBones picture={92} lines={3} />}>
          {() => null}
        </Loaded>
      </Page>
    );
  }
  if (me.data.displayName === '') return <NameScreen />;

  return (
    <>
      <Root.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(screens).map(([name, screen]) => (
          <Root.Screen key={name} name={name} component={screen as ComponentType} />
        ))}
      </Root.Navigator>
      {/* These navigate as they mount, which the navigator would undo if it mounted after them. */}
      <Notifications />
      <ResumePayment />
      <OpenPendingLink />
    </>
  );
}

function useNavigationTheme(): Theme {
  const { colors, scheme } = useTheme();
  return useMemo(() => {
    const { primary, page: background, card, text, border, accentFill: notification } = colors;
    return {
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { primary, background, card, text, border, notification },
    };
  }, [colors, scheme]);
}

export function Navigation(): ReactElement {
  const { token } = useSession();
  return (
    <NavigationContainer theme={useNavigationTheme()} documentTitle={{ enabled: false }}>
      <ConfirmProvider>
        <SheetProvider>
          {token ? <SignedIn /> : <SignInNavigator />}
          <SignInLinks />
        </SheetProvider>
      </ConfirmProvider>
    </NavigationContainer>
  );
}
