import InAppBrowser from 'react-native-inappbrowser-reborn';

function assertWebUrl(url) {
  if (!/^https?:\/\//i.test(url)) {
    throw new Error(`url must use the http or https scheme: ${url}`);
  }
}

// What RFC 3986 allows nowhere: a stray "%", and anything outside its ASCII set.
const INVALID_CHARACTER_PATTERN =
  /%(?![\dA-Fa-f]{2})|[^\w\-.~:/?#[\]@!$&'()*+,;=%]/gu;
const URL_PARTS_PATTERN = /^([^/]*\/\/[^/?#]*)([^#]*#?)(.*)$/;

// Links are stored as typed, and before iOS 17 NSURL refuses any that RFC 3986 does.
function encodeUrl(url) {
  const [, origin, resource, fragment] = URL_PARTS_PATTERN.exec(
    url.replace(INVALID_CHARACTER_PATTERN, encodeURIComponent),
  );
  return (
    origin +
    resource.replace(/[[\]]/g, encodeURIComponent) +
    fragment.replace(/[[\]#]/g, encodeURIComponent)
  );
}

export const browser = {
  async openUrl(url) {
    assertWebUrl(url);
    await InAppBrowser.open(encodeUrl(url));
  },

  /** Resolves to `{type: 'success', url}` or `{type: 'cancel'}`. */
  async openAuth(url, redirectUrl) {
    assertWebUrl(url);
    const result = await InAppBrowser.openAuth(url, redirectUrl);
    return result.type === 'success' ? result : {type: 'cancel'};
  },
};
