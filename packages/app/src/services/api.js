import { Refusal } from '@jarang/shared/errors.js';
import axios from 'axios';

const TIMEOUT_MS = 10_000;
// iOS words its reason in the app's language, or in English for Uzbek. Whole
// words only, because Android quotes hosts, such as ssl.example.uz.
const CERTIFICATE_FAULT =
  /(^|\s)(certificat(e|ion)|chain validation|SSL|TLS|сертификат[а-я]*)[.:,]?(\s|$)/i;

const refusalFor = ({ response, request }) => {
  const told = response?.data?.error;
  if (told?.code) {
    const { code, message, retryAfter } = told;
    return new Refusal(code, message, { status: response.status, retryAfter });
  }
  // React Native leaves the system's reason here. Browsers tell none.
  const reason = response?.status ? '' : (request?.responseText ?? '');
  return new Refusal(
    CERTIFICATE_FAULT.test(reason) ? 'untrusted_certificate' : 'unreachable'
  );
};

/**
 * The server's HTTP API. Each call gives the reply's body or throws a Refusal.
 * `onDenied(refusal)` hears of a refused token and may mend it by resolving.
 */
export const createApi = ({ baseUrl, getToken, onDenied }) => {
  const client = axios.create({ baseURL: baseUrl, timeout: TIMEOUT_MS });

  const sendOnce = async request => {
    const token = await getToken?.();
    const headers = token ? { Authorization: `Bearer ${token}` } : {};
    try {
      return (await client.request({ ...request, headers })).data;
    } catch (error) {
      throw refusalFor(error);
    }
  };

  const send = request =>
    sendOnce(request).catch(async refusal => {
      if (refusal.status !== 401 || !onDenied) throw refusal;
      await onDenied(refusal);
      return sendOnce(request);
    });

  return {
    get: (url, params) => send({ method: 'get', url, params }),
    post: (url, data) => send({ method: 'post', url, data }),
    put: (url, data) => send({ method: 'put', url, data }),
    delete: url => send({ method: 'delete', url })
  };
};
