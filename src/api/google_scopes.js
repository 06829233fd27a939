import {CalendarError} from './calendar_error';

export const GOOGLE_SCOPES = [
  'https://www.googleapis.com/auth/calendar.events',
  'https://www.googleapis.com/auth/calendar.calendarlist.readonly',
];

/** Google's consent screen lets the user deselect individual scopes. */
export function assertScopesGranted(grantedScopes) {
  const missingScopes = GOOGLE_SCOPES.filter(
    scope => !grantedScopes.includes(scope),
  );
  if (missingScopes.length > 0) {
    throw new CalendarError(
      'scopeMissing',
      `Scopes not granted: ${missingScopes.join(', ')}`,
    );
  }
}
