// These files tie the domain to the phone apps, for passkeys and for shared links.

export function buildAppleAssociation({ appleTeamId, iosBundleId }) {
  const appIds = appleTeamId ? [`${appleTeamId}.${iosBundleId}`] : [];
  return {
    applinks: { details: [{ appIDs: appIds, components: [{ '/': '/s/*' }] }] },
    webcredentials: { apps: appIds },
  };
}

export function buildAndroidAssetLinks({ androidPackage, androidCertFingerprints }) {
  if (androidCertFingerprints.length === 0) {
    return [];
  }
  return [
    {
      relation: [
        'delegate_permission/common.handle_all_urls',
        'delegate_permission/common.get_login_creds',
      ],
      target: {
        namespace: 'android_app',
        package_name: androidPackage,
        sha256_cert_fingerprints: androidCertFingerprints,
      },
    },
  ];
}
