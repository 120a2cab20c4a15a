const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const NAME = 'network_security';

// These rules override the manifest's, so a development build needs its own to reach Metro.
const ALLOWS_HTTP = { main: false, debug: true, debugOptimized: true };

const rules = (host, allowsHttp) => `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="${allowsHttp}" />
  <domain-config>
    <domain includeSubdomains="false">${host}</domain>
    <trust-anchors>
      <certificates src="system" />
      <certificates src="user" />
    </trust-anchors>
  </domain-config>
</network-security-config>
`;

/** An Android app trusts no certificate authority that an admin installed, unless it says so. */
module.exports = (config, { host }) => {
  const named = withAndroidManifest(config, (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    application.$['android:networkSecurityConfig'] = `@xml/${NAME}`;
    return manifest;
  });
  async function writeRules(project) {
    for (const [variant, allowsHttp] of Object.entries(ALLOWS_HTTP)) {
      const folder = path.join(
        project.modRequest.platformProjectRoot,
        `app/src/${variant}/res/xml`,
      );
      await mkdir(folder, { recursive: true });
      await writeFile(path.join(folder, `${NAME}.xml`), rules(host, allowsHttp));
    }
    return project;
  }
  return withDangerousMod(named, ['android', writeRules]);
};
