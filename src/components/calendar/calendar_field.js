import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../controls/icon';
import {Menu} from '../controls/menu';
import {Row} from '../controls/row';
import {CalendarDot} from './calendar_dot';

/** The event's calendar. With several `choices` it opens a menu of them. */
export function CalendarField({selected, choices, onChange}) {
  const {t} = useTranslation();
  const label = t('calendar.form.calendar');
  const canChange = choices.length > 1;
  const row = (
    <Row
      title={label}
      value={selected.title}
      trailing={
        <>
          <CalendarDot color={selected.color} />
          {canChange && (
            <Icon name="chevron-down" size={17} color="textSecondary" />
          )}
        </>
      }
    />
  );
  if (!canChange) {
    return row;
  }
  const actions = choices.map(choice => ({
    id: `${choice.provider} ${choice.id}`,
    title:
      choice.provider === 'google'
        ? `${choice.title} · ${t('calendar.accounts.google')}`
        : choice.title,
    isSelected:
      choice.provider === selected.provider && choice.id === selected.id,
    onPress: () => onChange(choice),
  }));
  return (
    <Menu accessibilityLabel={`${label}, ${selected.title}`} actions={actions}>
      <View>{row}</View>
    </Menu>
  );
}
