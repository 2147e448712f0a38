import { execFileSync } from 'node:child_process';

import { scratchFolder } from '../../support/tones.js';

/** Gives a folder with a private CA's ca.pem, and certificate.pem and key.pem. */
export const issueCertificates = () => {
  const folder = scratchFolder();
  const issue = args =>
    execFileSync(
      'openssl',
      `req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 2 ${args}`.split(
        ' '
      ),
      { cwd: folder, stdio: 'pipe' }
    );
  issue('-subj /CN=Test-CA -keyout ca-key.pem -out ca.pem');
  issue(
    '-subj /CN=127.0.0.1 -CA ca.pem -CAkey ca-key.pem -addext subjectAltName=IP:127.0.0.1 -addext basicConstraints=CA:FALSE -keyout key.pem -out certificate.pem'
  );
  return folder;
};
