const { withAndroidFiles, withApplication } = require('./androidFiles');

const FILE = 'res/xml/network_security_config.xml';

// 10.0.2.2 is an emulator's name for its host's loopback.
const PLAIN_LOOPBACK = `
  <domain-config cleartextTrafficPermitted="true">
    <domain includeSubdomains="false">localhost</domain>
    <domain includeSubdomains="false">127.0.0.1</domain>
    <domain includeSubdomains="false">10.0.2.2</domain>
  </domain-config>`;

const policy = (exceptions = '') => `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="false">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="user" />
    </trust-anchors>
  </base-config>${exceptions}
</network-security-config>
`;

/**
 * Android apps ignore a CA that the organisation installed on the phone unless
 * they opt in. iOS trusts one without being asked.
 */
module.exports = config =>
  withAndroidFiles(
    withApplication(config, ({ $ }) => {
      $['android:networkSecurityConfig'] = '@xml/network_security_config';
    }),
    {
      [`main/${FILE}`]: policy(),
      [`debug/${FILE}`]: policy(PLAIN_LOOPBACK),
      [`debugOptimized/${FILE}`]: policy(PLAIN_LOOPBACK)
    }
  );
