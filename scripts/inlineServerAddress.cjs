const SETTING = 'BIBLE_SERVER_URL';

function checkedAddress(text, isRelease) {
  const protocols = isRelease ? ['https:'] : ['https:', 'http:'];
  const url = URL.parse(text);
  if (!protocols.includes(url?.protocol)) {
    throw new Error(
      `Set ${SETTING} to your server's ${isRelease ? 'https ' : ''}address, ` +
        `such as https://bible.example.org (it is ${text ? `"${text}"` : 'not set'}).`,
    );
  }
  return url.origin + url.pathname.replace(/\/+$/, '');
}

/**
 * Babel plugin that writes the server's address into a phone bundle, and stops
 * a release build that has no HTTPS address.
 */
module.exports = function inlineServerAddress({env, types}) {
  const isRelease = env('production');
  return {
    visitor: {
      MemberExpression(path) {
        if (path.matchesPattern(`process.env.${SETTING}`)) {
          const text = process.env[SETTING]?.trim();
          const address =
            text || isRelease ? checkedAddress(text, isRelease) : null;
          path.replaceWith(types.valueToNode(address));
        }
      },
    },
  };
};
