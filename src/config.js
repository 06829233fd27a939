// Every value that depends on the publisher's accounts. None is a secret.
// docs/release.md says where each one comes from.

/**
 * OAuth clients of the Google Cloud project that has the Calendar API enabled.
 * Android needs no id in the app: Google identifies its client by package name
 * and signing certificate. A platform offers Google Calendar only once its
 * value is set. docs/google_calendar.md has the steps.
 */
export const GOOGLE_OAUTH = {
  iosClientId: '',
  isAndroidClientRegistered: false,
};

/** Subscription product ids by plan, the same in App Store Connect and Play Console. */
export const PRODUCT_IDS = {
  yearly: 'com.ribbonleaf.app.yearly',
  monthly: 'com.ribbonleaf.app.monthly',
};

/**
 * The Base64 RSA public key that verifies Google Play purchases. While it is
 * empty, the Android app offers no plan, since it could verify no purchase.
 */
export const PLAY_LICENSE_KEY = '';

/** Pages of each store that the app opens, by `billing.storeId`. */
export const STORE_URLS = {
  appStore: {
    subscriptions: 'https://apps.apple.com/account/subscriptions',
    terms: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
  },
  googlePlay: {
    subscriptions:
      'https://play.google.com/store/account/subscriptions?package=com.ribbonleaf.app',
    terms: 'https://play.google.com/about/play-terms/',
  },
};
