import {impactAsync, ImpactFeedbackStyle} from 'expo-haptics';

export const haptics = {
  /** Never rejects: the feedback is optional, and no caller awaits it. */
  playLightImpact: () => impactAsync(ImpactFeedbackStyle.Light).catch(() => {}),
};
