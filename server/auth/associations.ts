import { Hono } from 'hono';

import { notFound } from '../errors';
import type { AppEnv } from '../services';

/** What tells a phone that the app may use this site's passkeys and open its recipe links. At the site's root. */
export const associationRoutes = new Hono<AppEnv>()
  .get('/.well-known/apple-app-site-association', (c) => {
    const { appleTeamId, appId } = c.var.config;
    if (!appleTeamId) throw notFound('iOS app');
    const apps = [`${appleTeamId}.${appId}`];
    return c.json({
      webcredentials: { apps },
      applinks: { details: [{ appIDs: apps, components: [{ '/': '/r/*' }] }] },
    });
  })
  .get('/.well-known/assetlinks.json', (c) => {
    const { androidCerts, appId } = c.var.config;
    if (androidCerts.length === 0) throw notFound('Android app');
    return c.json([
      {
        relation: ['delegate_permission/common.handle_all_urls', 'delegate_permission/common.get_login_creds'],
        target: { namespace: 'android_app', package_name: appId, sha256_cert_fingerprints: androidCerts },
      },
    ]);
  });
