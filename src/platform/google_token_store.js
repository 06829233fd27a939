import {deleteItem, getItem, setItem} from 'react-native-sensitive-info';

const KEY = 'refreshToken';
// The default accessControl requires biometrics on every read.
const OPTIONS = {service: 'google_calendar', accessControl: 'none'};

export const googleTokenStore = {
  getRefreshToken: async () => (await getItem(KEY, OPTIONS))?.value ?? null,
  setRefreshToken: token => setItem(KEY, token, OPTIONS),
  deleteRefreshToken: () => deleteItem(KEY, OPTIONS),
};
