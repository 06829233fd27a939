import InAppBrowser from 'react-native-inappbrowser-reborn';

function assertWebUrl(url) {
  if (!/^https?:\/\//i.test(url)) {
    throw new Error(`url must use the http or https scheme: ${url}`);
  }
}

export const browser = {
  async openUrl(url) {
    assertWebUrl(url);
    await InAppBrowser.open(url);
  },

  /** Resolves to `{type: 'success', url}` or `{type: 'cancel'}`. */
  async openAuth(url, redirectUrl) {
    assertWebUrl(url);
    const result = await InAppBrowser.openAuth(url, redirectUrl);
    return result.type === 'success' ? result : {type: 'cancel'};
  },
};
