/**
 * Accepts only the host's own page. Another site can make a browser send
 * requests to loopback, directly or by pointing its DNS name at it.
 */
export const isTrustedRequest = ({headers, socket, url}) => {
  const ownHosts = ['127.0.0.1', 'localhost'].map(
    name => `${name}:${socket.localPort}`,
  );
  const isOwnOrigin = [undefined, `http://${headers.host}`].includes(
    headers.origin,
  );
  // Media elements send no Origin header, but they do send this one.
  const isOwnSite = [undefined, 'none', 'same-origin'].includes(
    headers['sec-fetch-site'],
  );
  const isLinkToPage = url === '/' && headers['sec-fetch-dest'] === 'document';
  return (
    ownHosts.includes(headers.host) &&
    isOwnOrigin &&
    (isOwnSite || isLinkToPage)
  );
};
