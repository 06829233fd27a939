import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {IconButton} from './icon_button';
import {TextField} from './text_field';

/** A TextField for a query or filter, with a button that clears it. */
export function SearchField({
  label,
  placeholder = label,
  value,
  onChangeText,
  ...props
}) {
  const {t} = useTranslation();
  return (
    <TextField
      label={label}
      placeholder={placeholder}
      icon="search"
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton
            icon="circle-x"
            size={18}
            color="textSecondary"
            label={t('common.clear')}
            onPress={() => onChangeText('')}
            style={styles.clearButton}
          />
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({clearButton: {marginRight: -12}});
