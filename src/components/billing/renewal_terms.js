import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_TARGET} from '../../theme/tokens';
import {Text} from '../controls/text';
import {Touchable} from '../controls/touchable';
import {useServices} from '../hooks/use_services';

const LINK_ROUTES = {terms: 'Terms', privacy: 'Privacy'};

export function RenewalTerms() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {billing} = useServices();
  return (
    <View>
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {t(`billing.renewal.${billing.storeId}`)}
      </Text>
      <View style={styles.links}>
        {Object.entries(LINK_ROUTES).map(([key, routeName]) => (
          <Touchable
            key={key}
            role="link"
            onPress={() => navigation.navigate(routeName)}
            style={styles.link}>
            <Text
              variant="caption"
              color="textSecondary"
              style={styles.linkLabel}>
              {t(`billing.${key}.label`)}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  text: {textAlign: 'center'},
  links: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center'},
  link: {
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: 12,
  },
  linkLabel: {textDecorationLine: 'underline'},
});
