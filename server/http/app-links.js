/**
 * The files by which Android and iOS learn that the installed app may open this server's links.
 * Each is served only if its setting names the app's signer.
 */
export function serveAppLinks(app, { appId, androidCertificates, appleTeamId }) {
  if (androidCertificates) {
    app.get("/.well-known/assetlinks.json", { schema: { hide: true } }, async () => [
      {
        relation: ["delegate_permission/common.handle_all_urls"],
        target: {
          namespace: "android_app",
          package_name: appId,
          sha256_cert_fingerprints: androidCertificates,
        },
      },
    ]);
  }
  if (appleTeamId) {
    app.get("/.well-known/apple-app-site-association", { schema: { hide: true } }, async () => ({
      applinks: {
        details: [{ appIDs: [`${appleTeamId}.${appId}`], components: [{ "/": "/app/*" }] }],
      },
    }));
  }
}
