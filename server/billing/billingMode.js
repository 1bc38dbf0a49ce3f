const LOOPBACK = /^(localhost|127(\.\d{1,3}){3}|::1|\[::1\])$/i;
const PROXY_HEADER = /^(forwarded|via|x-forwarded-.+|x-real-ip)$/;

/** The settings of a trial run, where subscriptions are free on this machine. */
export function withTrialBilling(settings) {
  const {BILLING, HOST, TRUST_PROXY, NODE_ENV} = settings;
  const isPrivate =
    LOOPBACK.test(HOST) && !TRUST_PROXY && NODE_ENV !== 'production';
  return !BILLING && isPrivate ? {...settings, BILLING: 'trial'} : settings;
}

// nginx, unless told otherwise, adds no header but speaks HTTP/1.0.
const isDirect = ({headers, hostname, raw}) =>
  LOOPBACK.test(hostname) &&
  raw.httpVersion !== '1.0' &&
  !Object.keys(headers).some((name) => PROXY_HEADER.test(name));

/** `local` if this request may subscribe without paying, else `off`. */
export function billingMode({BILLING = 'off'}, request) {
  if (BILLING === 'trial') {
    return isDirect(request) ? 'local' : 'off';
  }
  return BILLING;
}
