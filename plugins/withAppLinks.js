/** The paths that the server's mail links to. */
const PATH_PREFIXES = ['/invite', '/reset-password'];

/** Claims the server's https links for the app. Both platforms verify the claim against the server's `/.well-known`. */
module.exports = function withAppLinks(config) {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl?.startsWith('https://')) return config;
  const host = new URL(apiUrl).hostname;

  const intentFilter = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: PATH_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
  };
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${host}`] },
    android: { ...config.android, intentFilters: [intentFilter] },
  };
};
