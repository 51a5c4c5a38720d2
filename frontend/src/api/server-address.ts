const onThisNetwork = /^(localhost|\[::1\]|\d+\.\d+\.\d+\.\d+)(:\d+)?(\/|$)/i;

/**
 * The API's base URL from what someone typed, in one spelling. With no scheme, a name means HTTPS,
 * and only localhost or a bare IP address, which seldom has a certificate, means HTTP.
 */
export function serverUrlOf(typed: string): string | undefined {
  const text = typed.trim();
  const scheme = text.includes('://') ? '' : onThisNetwork.test(text) ? 'http://' : 'https://';
  try {
    const { protocol, origin, pathname } = new URL(scheme + text);
    if (protocol !== 'http:' && protocol !== 'https:') return undefined;
    return `${origin}${pathname.replace(/(\/api)?\/*$/, '')}/api`;
  } catch {
    return undefined;
  }
}
