import {usePreventRemove} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AccountBanner} from '../../components/calendar/account_banner';
import {BoundaryRow} from '../../components/calendar/boundary_row';
import {CalendarField} from '../../components/calendar/calendar_field';
import {describeCalendarError} from '../../components/calendar/event_text';
import {useEventForm} from '../../components/calendar/use_event_form';
import {Banner} from '../../components/controls/banner';
import {Button} from '../../components/controls/button';
import {Card} from '../../components/controls/card';
import {TextField} from '../../components/controls/text_field';
import {ToggleRow} from '../../components/controls/toggle_row';
import {ScreenHeader} from '../../components/header/screen_header';
import {useConfirmDiscard} from '../../components/hooks/use_confirm_discard';
import {useStore} from '../../components/hooks/use_store';
import {Screen} from '../../components/layout/screen';
import {ScrollContent} from '../../components/layout/scroll_content';
import {CONTENT_COLUMN} from '../../theme/tokens';
import {MAX_EVENT_LENGTHS, moveEventStart} from '../../utils/event_form';

/** Route params: {event} to edit it, or {day} to create one. */
export const EventFormScreen = observer(function EventFormScreen({
  navigation,
  route,
}) {
  const {t} = useTranslation();
  const {calendar, toast} = useStore();
  const confirmDiscard = useConfirmDiscard();
  const {event} = route.params;
  const form = useEventForm(route.params);
  const {values, setValues, errors, status, saveError} = form;
  const account = calendar.getAccount(
    (event ?? form.selectedCalendar).provider,
  );

  usePreventRemove(form.isDirty && status !== 'saved', async ({data}) => {
    if (await confirmDiscard()) {
      navigation.dispatch(data.action);
    }
  });

  useEffect(() => {
    if (status === 'saved') {
      toast.show({message: t('calendar.event.saved')});
      navigation.goBack();
    }
  }, [status, navigation, toast, t]);

  const changeValues = changes =>
    setValues(current => ({...current, ...changes}));
  const describeError = name =>
    errors[name] &&
    t(`calendar.form.errors.${errors[name]}`, {
      maxLength: MAX_EVENT_LENGTHS[name],
    });
  const getFieldProps = name => ({
    label: t(`calendar.form.${name}`),
    showsLabel: true,
    readOnly: status === 'saving',
    value: values[name],
    error: describeError(name),
    onChangeText: text => changeValues({[name]: text}),
  });

  const [titleProps, locationProps, notesProps] = [
    'title',
    'location',
    'notes',
  ].map(getFieldProps);

  return (
    <Screen>
      <ScreenHeader
        title={t(event ? 'calendar.event.edit' : 'calendar.newEvent')}>
        <Button
          variant="plain"
          label={t('common.save')}
          isBusy={status === 'saving'}
          onPress={form.submitForm}
        />
      </ScreenHeader>
      {saveError && (
        <View style={styles.saveError}>
          <Banner
            tone="danger"
            title={t('calendar.form.notSaved')}
            message={describeCalendarError(saveError, t)}
          />
        </View>
      )}
      <ScrollContent style={styles.content}>
        {account && account.status !== 'connected' && (
          <AccountBanner account={account} />
        )}
        {event?.isRecurring && (
          <Banner icon="repeat" title={t('calendar.form.occurrenceOnly')} />
        )}
        <TextField {...titleProps} autoFocus={!event} enterKeyHint="done" />
        <Card>
          <ToggleRow
            title={t('calendar.event.allDay')}
            isOn={values.isAllDay}
            onChange={isAllDay => changeValues({isAllDay})}
          />
          <BoundaryRow
            name="start"
            values={values}
            error={describeError('start')}
            onChange={changes =>
              setValues(current => moveEventStart(current, changes))
            }
          />
          <BoundaryRow
            name="end"
            values={values}
            error={describeError('end')}
            onChange={changeValues}
          />
          <CalendarField
            selected={form.selectedCalendar}
            choices={form.calendarChoices}
            onChange={form.setSelectedCalendar}
          />
        </Card>
        <TextField {...locationProps} enterKeyHint="done" />
        <TextField {...notesProps} multiline inputStyle={styles.notes} />
      </ScrollContent>
    </Screen>
  );
});

const styles = StyleSheet.create({
  saveError: {...CONTENT_COLUMN, paddingBottom: 8},
  content: {gap: 16, paddingTop: 8},
  notes: {minHeight: 120, textAlignVertical: 'top'},
});
