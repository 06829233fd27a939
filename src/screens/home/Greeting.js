import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../components/controls/text';
import {useClockValue} from '../../components/hooks/use_clock_value';
import {useStore} from '../../components/hooks/use_store';
import {useToday} from '../../components/hooks/use_today';
import {formatDate} from '../../i18n/formatting';
import {capitalizeText} from '../../utils/capitalization';

// Stands in for the name, so that the sentence can be split around it.
const NAME_MARKER = '\u0000';

function getPartOfDay() {
  const hour = new Date().getHours();
  if (hour >= 5 && hour < 12) {
    return 'morning';
  }
  return hour >= 12 && hour < 18 ? 'afternoon' : 'evening';
}

export const Greeting = observer(function Greeting() {
  const {t} = useTranslation();
  const {name} = useStore().settings;
  const today = useToday();
  const partOfDay = useClockValue(getPartOfDay);
  const [before, after] = t(`home.greetings.${partOfDay}`, {
    name: NAME_MARKER,
  }).split(NAME_MARKER);
  return (
    <View>
      <Text variant="secondary" color="textSecondary">
        {capitalizeText(formatDate(today, 'weekdayMonthDay'))}
      </Text>
      <Text variant="screenTitle" role="heading">
        {before}
        <Text variant="screenTitle" color="accent">
          {name}
        </Text>
        {after}
      </Text>
    </View>
  );
});
