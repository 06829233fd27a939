import {observer} from 'mobx-react';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AgendaList} from '../../components/calendar/agenda_list';
import {ConnectPrompt} from '../../components/calendar/connect_prompt';
import {DayGrid} from '../../components/calendar/day_grid';
import {PeriodButtons} from '../../components/calendar/period_buttons';
import {PeriodPager} from '../../components/calendar/period_pager';
import {PeriodTitle} from '../../components/calendar/period_title';
import {StatusBanners} from '../../components/calendar/status_banners';
import {useDayActions} from '../../components/calendar/use_day_actions';
import {useEventRefresh} from '../../components/calendar/use_event_refresh';
import {YearGrid} from '../../components/calendar/year_grid';
import {Chip} from '../../components/controls/chip';
import {MenuButton} from '../../components/controls/menu_button';
import {SegmentedControl} from '../../components/controls/segmented_control';
import {TabHeader} from '../../components/header/tab_header';
import {useToday} from '../../components/hooks/use_today';
import {Screen} from '../../components/layout/screen';
import {ScrollContent} from '../../components/layout/scroll_content';
import {
  addPeriods,
  getPeriodRange,
  isSameMonth,
} from '../../utils/calendar_periods';

const UNITS = ['year', 'month', 'day'];

/** The route param `day` opens the day view of that day. */
export const CalendarScreen = observer(function CalendarScreen({
  route: {params},
}) {
  const {t} = useTranslation();
  const today = useToday();
  const [unit, setUnit] = useState(params?.day ? 'day' : 'month');
  const [day, setDay] = useState(params?.day ?? today);
  const dayActions = useDayActions(day);
  const range = getPeriodRange(day, unit === 'day' ? 'week' : unit);
  useEventRefresh(range);

  useEffect(() => {
    if (params?.day) {
      setDay(params.day);
      setUnit('day');
    }
  }, [params]);

  const changePeriod = step =>
    setDay(current => addPeriods(current, step, unit));

  function openMonth(month) {
    setDay(isSameMonth(month, today) ? today : month);
    setUnit('month');
  }

  const addActions = [
    {
      id: 'newDocument',
      title: t('common.newDocument'),
      icon: 'square-pen',
      onPress: dayActions.createDocument,
    },
    {
      id: 'addDocument',
      title: t('calendar.addDocument'),
      icon: 'file-plus',
      onPress: dayActions.addDocument,
    },
    {
      id: 'newEvent',
      title: t('calendar.newEvent'),
      icon: 'calendar-plus',
      onPress: dayActions.createEvent,
    },
  ];

  return (
    <Screen>
      <TabHeader
        title={<PeriodTitle day={day} unit={unit} />}
        accessory={
          <Chip label={t('common.today')} onPress={() => setDay(today)} />
        }
        actions={
          <>
            <PeriodButtons unit={unit} onPage={changePeriod} />
            <MenuButton
              icon="plus"
              label={t('calendar.addToDay')}
              actions={addActions}
            />
          </>
        }>
        <SegmentedControl
          label={t('calendar.view')}
          options={UNITS.map(value => ({
            value,
            label: t(`calendar.unit.${value}`),
          }))}
          value={unit}
          onChange={setUnit}
          style={styles.units}
        />
      </TabHeader>
      <PeriodPager onPage={changePeriod} style={styles.pager}>
        {unit === 'year' ? (
          <ScrollContent>
            <StatusBanners />
            <YearGrid range={range} today={today} onSelectMonth={openMonth} />
            <ConnectPrompt />
          </ScrollContent>
        ) : (
          <AgendaList
            key={unit}
            day={day}
            today={today}
            isCompact={unit === 'month'}
            dayActions={dayActions}>
            <StatusBanners />
            <DayGrid
              unit={unit}
              range={range}
              selectedDay={day}
              today={today}
              onSelectDay={setDay}
            />
          </AgendaList>
        )}
      </PeriodPager>
    </Screen>
  );
});

const styles = StyleSheet.create({units: {marginBottom: 4}, pager: {flex: 1}});
