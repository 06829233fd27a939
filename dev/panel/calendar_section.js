import {useReducer} from 'react';
import {useServices} from '../../src/components/hooks/use_services';
import {useStore} from '../../src/components/hooks/use_store';
import {getPeriodRange} from '../../src/utils/calendar_periods';
import {getToday} from '../../src/utils/dates';
import {PanelButton} from './panel_button';
import {PanelSection} from './panel_section';

const FAILURES = [
  {
    label: 'Permission denied',
    provider: 'device',
    field: 'failureCode',
    code: 'accessDenied',
  },
  {
    label: 'Google token expired',
    provider: 'google',
    field: 'failureCode',
    code: 'tokenExpired',
  },
  {
    label: 'Google unavailable',
    provider: 'google',
    field: 'failureCode',
    code: 'unavailable',
  },
  {
    label: 'Google save times out',
    provider: 'google',
    field: 'writeFailureCode',
    code: 'timeout',
  },
];

/** Each button connects its account and toggles a failure. The device's Holidays calendar is read-only. */
export function CalendarSection() {
  const {calendarSources} = useServices();
  const {calendar} = useStore();
  const [, rerender] = useReducer(count => count + 1, 0);
  const isActive = ({provider, field, code}) =>
    calendarSources[provider][field] === code;

  async function toggleFailure(failure) {
    if (!isActive(failure) && !calendar.getAccount(failure.provider)) {
      calendarSources[failure.provider].failureCode = null;
      await calendar.connectAccount(failure.provider);
      await calendar.refreshRange(getPeriodRange(getToday(), 'month'));
    }
    calendarSources[failure.provider][failure.field] = isActive(failure)
      ? null
      : failure.code;
    calendar.resume();
    rerender();
  }

  return (
    <PanelSection title="Calendars">
      {FAILURES.map(failure => (
        <PanelButton
          key={failure.label}
          label={failure.label}
          isSelected={isActive(failure)}
          onPress={() => toggleFailure(failure)}
        />
      ))}
    </PanelSection>
  );
}
