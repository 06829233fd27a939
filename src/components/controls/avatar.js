import {observer} from 'mobx-react';
import {Image, StyleSheet, View} from 'react-native';
import {useStore} from '../hooks/use_store';
import {useTheme} from '../hooks/use_theme';
import {Text} from './text';

/** The writer's photo, over their initial in case it is absent or cannot be read. */
export const Avatar = observer(function Avatar({size = 34}) {
  const {colors} = useTheme();
  const {name, photoUri} = useStore().settings;
  const [initial = ''] = name;
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        {
          width: size,
          height: size,
          borderRadius: size / 2,
          backgroundColor: colors.accent,
        },
      ]}>
      <Text
        variant="rowTitle"
        color="onAccent"
        allowFontScaling={false}
        style={{fontSize: size * 0.44, lineHeight: size * 0.6}}>
        {initial.toUpperCase()}
      </Text>
      {photoUri && (
        <Image source={{uri: photoUri}} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  avatar: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
});
