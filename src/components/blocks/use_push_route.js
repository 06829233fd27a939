import {useNavigation} from '@react-navigation/native';

/** Returns `pushRoute(name, params)`, which ignores a second tap once this screen has been left. */
export function usePushRoute() {
  const navigation = useNavigation();
  return (name, params) => {
    if (navigation.isFocused()) {
      navigation.push(name, params);
    }
  };
}
