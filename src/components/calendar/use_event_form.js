import {useRef, useState} from 'react';
import {isOutcomeUnknown} from '../../api/calendar_error';
import {
  createEventValues,
  getEventChanges,
  getEventValues,
  validateEventValues,
} from '../../utils/event_form';
import {useServices} from '../hooks/use_services';
import {useStore} from '../hooks/use_store';

/**
 * The state of the form that edits `event`, or without one creates an event on
 * `day`. `status` is editing, saving or saved. A failed save keeps `values`.
 */
export function useEventForm({event, day}) {
  const {calendar} = useStore();
  const {crypto} = useServices();
  const [initialValues] = useState(() =>
    event ? getEventValues(event) : createEventValues(day, Date.now()),
  );
  const [requestId] = useState(() => crypto.createUuid());
  const [values, setValues] = useState(initialValues);
  const [selectedCalendar, setSelectedCalendar] = useState(() =>
    event
      ? {title: event.calendarTitle, color: event.color}
      : (calendar.writableCalendars.find(item => item.isPrimary) ??
        calendar.writableCalendars[0]),
  );
  // After a lost response, a retry in another calendar could duplicate the event.
  const [isCalendarFixed, setIsCalendarFixed] = useState(Boolean(event));
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [status, setStatus] = useState('editing');
  const [saveError, setSaveError] = useState(null);
  const baseEvent = useRef(event);

  const allErrors = validateEventValues(values);
  const changes = getEventChanges(values, initialValues);
  const isDirty = Object.keys(changes).length > 0;

  async function writeEvent() {
    if (!event) {
      await calendar.createEvent(
        selectedCalendar,
        getEventChanges(values),
        requestId,
      );
    } else if (isDirty) {
      await calendar.updateEvent(baseEvent.current, changes);
    }
  }

  async function submitForm() {
    setHasSubmitted(true);
    if (status !== 'editing' || Object.keys(allErrors).length > 0) {
      return;
    }
    setStatus('saving');
    setSaveError(null);
    try {
      await writeEvent();
      setStatus('saved');
    } catch (error) {
      baseEvent.current = {...baseEvent.current, ...error.latestEvent};
      setIsCalendarFixed(isFixed => isFixed || isOutcomeUnknown(error));
      setSaveError(error);
      setStatus('editing');
    }
  }

  return {
    values,
    setValues,
    errors: hasSubmitted
      ? allErrors
      : {start: allErrors.start, end: allErrors.end},
    selectedCalendar,
    setSelectedCalendar,
    calendarChoices: isCalendarFixed ? [] : calendar.writableCalendars,
    isDirty,
    status,
    saveError,
    submitForm,
  };
}
