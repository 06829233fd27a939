import {Text} from 'react-native';

export function FakeFormula({latex}) {
  return <Text testID="typeset-formula">{latex}</Text>;
}
