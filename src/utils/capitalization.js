/** For a date that stands alone: many languages write a month or weekday in lower case elsewhere. */
export const capitalizeText = text =>
  text.replace(/^./, initial => initial.toUpperCase());
