/** For pages that open the app when a browser has kept an https link to itself. */
export const APP_SCHEME = 'samobranka';

/** The https links that open the app. Each is `PUBLIC_URL`, a prefix and one value. */
export const linkPrefixes = {
  signIn: '/link/sign-in/',
  confirmEmail: '/link/email/',
  bill: '/b/',
  venue: '/v/',
  paymentReturn: '/link/payment/',
} as const;

export type LinkKind = keyof typeof linkPrefixes;

export interface AppLink {
  kind: LinkKind;
  /** The sign-in token, bill token, venue id or payment id. */
  value: string;
}

export function linkTo(publicUrl: string, { kind, value }: AppLink): string {
  return `${publicUrl}${linkPrefixes[kind]}${value}`;
}

export function readLink(url: string): AppLink | null {
  for (const kind of Object.keys(linkPrefixes) as LinkKind[]) {
    const pattern = new RegExp(`^[a-z]+:/[^?#]*${linkPrefixes[kind]}([\\w-]{16,128})/?([?#]|$)`);
    const value = pattern.exec(url.trim())?.[1];
    if (value) return { kind, value };
  }
  return null;
}
