import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MAX_NAME_LENGTH} from '../../utils/limits';
import {SectionHeader} from '../controls/section_header';
import {TextField} from '../controls/text_field';
import {ColorPicker} from './color_picker';
import {PhotoButton} from './photo_button';

/** Photo, name and color. `nameProblem` is a result of findNameProblem. */
export function ProfileFields({name, nameProblem, nameInputRef, onChangeName}) {
  const {t} = useTranslation();
  return (
    <View>
      <View style={styles.identity}>
        <PhotoButton />
        <TextField
          ref={nameInputRef}
          label={t('profile.name')}
          placeholder={t('profile.namePlaceholder')}
          value={name}
          onChangeText={onChangeName}
          error={
            nameProblem &&
            t(`profile.nameProblems.${nameProblem}`, {max: MAX_NAME_LENGTH})
          }
          autoCapitalize="words"
          autoComplete="given-name"
          autoCorrect={false}
          enterKeyHint="done"
          style={styles.name}
        />
      </View>
      <SectionHeader title={t('profile.color')} />
      <ColorPicker />
    </View>
  );
}

const styles = StyleSheet.create({
  identity: {flexDirection: 'row', alignItems: 'flex-start', gap: 12},
  name: {flex: 1, marginTop: 6},
});
