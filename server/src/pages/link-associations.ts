import { linkPrefixes } from '@samobranka/core/contract/links';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';

/** The files by which iOS and Android learn that our https links may open the app. */
export function serveLinkAssociations(app: FastifyInstance, { settings }: Context): void {
  const { IOS_APP_IDS, ANDROID_PACKAGE, ANDROID_CERT_FINGERPRINTS } = settings;

  if (IOS_APP_IDS.length > 0) {
    const components = Object.values(linkPrefixes).map((prefix) => ({ '/': `${prefix}*` }));
    app.get('/.well-known/apple-app-site-association', () => ({
      applinks: { details: [{ appIDs: IOS_APP_IDS, components }] },
    }));
  }

  if (ANDROID_CERT_FINGERPRINTS.length > 0) {
    app.get('/.well-known/assetlinks.json', () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: ANDROID_PACKAGE,
          sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS,
        },
      },
    ]);
  }
}
