export const BILLING_ROUTES = [
  {
    name: 'Paywall',
    getComponent: () => require('./PaywallScreen').PaywallScreen,
    options: {animation: 'slide_from_bottom', isFullScreen: true},
  },
  {name: 'Terms', getComponent: () => require('./TermsScreen').TermsScreen},
  {
    name: 'Privacy',
    getComponent: () => require('./PrivacyScreen').PrivacyScreen,
  },
];
