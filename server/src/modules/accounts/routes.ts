import { authRoutes, meRoutes } from '@samobranka/core/contract/accounts';
import type { Caller } from '../../http/caller';
import { endpoint, type Endpoint } from '../../http/endpoint';
import { attachContact } from './attach-contact';
import { sendLink, spendLink } from './email-links';
import { sendCode, spendCode } from './phone-codes';
import { readProfile, updateProfile } from './profile';
import { askerOf, type Purpose } from './proof';
import { endSession } from './sessions';
import { signIn } from './sign-in';

const toSignIn: Purpose = { to: 'signIn' };
const toAttach = (caller: Caller): Purpose => ({ to: 'attach', userId: caller.id });

export const accountEndpoints: Endpoint[] = [
  endpoint(authRoutes.startPhone, (context, { body, request }) =>
    sendCode(context, body.phone, toSignIn, askerOf(request)),
  ),
  endpoint(authRoutes.verifyPhone, async (context, { body, language }) => {
    await spendCode(context, body, toSignIn);
    return signIn(context, { phone: body.phone }, language);
  }),
  endpoint(authRoutes.sendLink, (context, { body, request }) =>
    sendLink(context, body.email, toSignIn, askerOf(request)),
  ),
  endpoint(authRoutes.verifyLink, async (context, { body, language }) => {
    const email = await spendLink(context, body.token, toSignIn);
    return signIn(context, { email }, language);
  }),
  endpoint(authRoutes.signOut, ({ db }, { caller }) => endSession(db, caller)),

  endpoint(meRoutes.read, (context, { caller }) => readProfile(context, caller.id)),
  endpoint(meRoutes.update, (context, { caller, body }) => updateProfile(context, caller.id, body)),
  endpoint(meRoutes.startPhone, (context, { caller, body, request }) =>
    sendCode(context, body.phone, toAttach(caller), askerOf(request)),
  ),
  endpoint(meRoutes.verifyPhone, async (context, { caller, body }) => {
    await spendCode(context, body, toAttach(caller));
    return attachContact(context, caller.id, { phone: body.phone });
  }),
  endpoint(meRoutes.sendLink, (context, { caller, body, request }) =>
    sendLink(context, body.email, toAttach(caller), askerOf(request)),
  ),
  endpoint(meRoutes.verifyLink, async (context, { caller, body }) => {
    const email = await spendLink(context, body.token, toAttach(caller));
    return attachContact(context, caller.id, { email });
  }),
];
