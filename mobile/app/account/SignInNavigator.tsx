import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import type { ProofParams } from './params';
import { CodeScreen } from './proof/CodeScreen';
import { LinkSentScreen } from './proof/LinkSentScreen';
import { SignInScreen } from './sign-in/SignInScreen';

const Steps = createNativeStackNavigator<ProofParams & { SignIn: undefined }>();

export function SignInNavigator(): ReactElement {
  return (
    <Steps.Navigator screenOptions={{ headerShown: false }}>
      <Steps.Screen name="SignIn" component={SignInScreen} />
      <Steps.Screen name="Code" component={CodeScreen} />
      <Steps.Screen name="LinkSent" component={LinkSentScreen} />
    </Steps.Navigator>
  );
}
