/** Makes the stand-in PBX's `reportCall`, which posts as the gateway does. */
export const reportCallsTo = (getServerUrl, secret) => report =>
  fetch(`${getServerUrl()}/push/calls`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      Authorization: `Bearer ${secret}`
    },
    body: JSON.stringify(report)
    // A call goes on without our server.
  }).catch(() => {});
