import {StyleSheet, View} from 'react-native';
import {RADIUS} from '../../theme/tokens';
import {Icon} from './icon';
import {Text} from './text';

/** A tinted square with an icon, or else a letter. */
export function IconTile({icon, letter, tint, color, size = 38}) {
  return (
    <View
      aria-hidden
      style={[styles.tile, {width: size, height: size, backgroundColor: tint}]}>
      {icon ? (
        <Icon name={icon} size={Math.round(size / 2)} color={color} />
      ) : (
        <Text variant="rowTitle" color={color} allowFontScaling={false}>
          {letter}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
});
