import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {formatDate} from '../../../i18n/formatting';
import {
  getReadableNotes,
  getWriteRestriction,
} from '../../../utils/calendar_events';
import {capitalizeText} from '../../../utils/capitalization';
import {CalendarDot} from '../../calendar/calendar_dot';
import {describeSchedule} from '../../calendar/event_text';
import {Banner} from '../../controls/banner';
import {Button} from '../../controls/button';
import {Card} from '../../controls/card';
import {Row} from '../../controls/row';
import {Text} from '../../controls/text';
import {useStore} from '../../hooks/use_store';
import {Sheet, useCloseSheet} from '../sheet';

/** Resolves with {action: 'edit' | 'delete'}. A blocked action is replaced by its reason. */
export const EventDetailsSheet = observer(function EventDetailsSheet({event}) {
  const {t} = useTranslation();
  const {calendar} = useStore();
  const closeSheet = useCloseSheet();
  const deleteRestriction = getWriteRestriction(event, calendar);
  const editRestriction = deleteRestriction ?? event.editRestriction;
  const isSingleDay = event.startDay === event.endDay;
  return (
    <Sheet title={event.title || t('common.untitled')}>
      <Card>
        <Row
          icon="clock"
          title={describeSchedule(event, t)}
          subtitle={
            isSingleDay &&
            capitalizeText(formatDate(event.startDay, 'fullDate'))
          }
        />
        {event.isRecurring && (
          <Row icon="repeat" title={t('calendar.event.repeats')} />
        )}
        {Boolean(event.location) && (
          <Row icon="map-pin" title={event.location} />
        )}
        <Row
          leading={
            <CalendarDot
              color={event.color}
              isDisconnected={event.isDisconnected}
            />
          }
          title={event.calendarTitle}
          subtitle={t(`calendar.accounts.${event.provider}`)}
        />
      </Card>
      {Boolean(event.notes) && (
        <Text variant="rowLabel" selectable>
          {getReadableNotes(event.notes)}
        </Text>
      )}
      {editRestriction ? (
        <Banner
          icon={editRestriction === 'offline' ? 'wifi-off' : 'lock'}
          title={t(`calendar.errors.${editRestriction}`)}
        />
      ) : (
        <Button
          icon="pencil"
          label={t('calendar.event.edit')}
          onPress={() => closeSheet({action: 'edit'})}
        />
      )}
      {!deleteRestriction && (
        <Button
          variant="plainDanger"
          label={t('calendar.event.delete')}
          onPress={() => closeSheet({action: 'delete'})}
        />
      )}
    </Sheet>
  );
});
