import {types} from 'mobx-state-tree';
import {PROFILE_COLORS} from '../../theme/tokens';

export const THEMES = ['light', 'dark', 'system'];
export const CARD_SHAPES = ['circle', 'square', 'rounded', 'hexagon'];

export const Profile = types.model('Profile', {
  /** Null until onboarding is complete. */
  id: types.maybeNull(types.string),
  name: '',
  /** Relative to the document directory, whose path changes between app updates. */
  photoPath: types.maybeNull(types.string),
  color: PROFILE_COLORS[0].light,
  theme: types.optional(types.enumeration(THEMES), 'system'),
  cardShape: types.optional(types.enumeration(CARD_SHAPES), 'rounded'),
});
