import { SEARCH_LINKS } from '../sites/searchSites.js';
import { buildAndroidAssetLinks, buildAppleAssociation } from './appAssociation.js';
import { registerLegalRoutes } from './legalRoutes.js';
import { registerSharePageRoutes } from './sharePageRoutes.js';

export function registerDeploymentRoutes(app, { database, clock, settings, adapters }) {
  const config = { access: 'public' };
  // Load balancers and every open app poll these two routes.
  const probeOptions = { config, logLevel: 'warn' };

  app.get('/health', probeOptions, async () => {
    await database.query('SELECT 1');
    return { status: 'ok' };
  });

  app.get('/ping', probeOptions, (_request, reply) => reply.code(204).send());

  app.get('/config', { config }, async () => ({
    marketplaces: adapters.map(({ name, label, attribution }) => ({ name, label, attribution })),
    searchLinks: SEARCH_LINKS,
    publicUrl: settings.publicUrl,
    termsUrl: settings.termsUrl ?? `${settings.publicUrl}/terms`,
    privacyUrl: settings.privacyUrl ?? `${settings.publicUrl}/privacy`,
    contactUrl: settings.contactUrl ?? null,
    vapidPublicKey: settings.vapidPublicKey ?? null,
  }));

  registerLegalRoutes(app, settings);
  registerSharePageRoutes(app, { database, clock, settings });

  app.get('/.well-known/apple-app-site-association', { config }, async () =>
    buildAppleAssociation(settings),
  );
  app.get('/.well-known/assetlinks.json', { config }, async () => buildAndroidAssetLinks(settings));
}
