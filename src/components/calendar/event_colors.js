import {PROFILE_COLORS} from '../../theme/tokens';

const BLUE = PROFILE_COLORS.find(color => color.name === 'blue');

/** The color of an event's or calendar's marker. An expired account's is gray. */
export function getEventColor({color, isDisconnected}, {colors, scheme}) {
  return isDisconnected ? colors.textSecondary : (color ?? BLUE[scheme]);
}
