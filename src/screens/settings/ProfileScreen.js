import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ScreenHeader} from '../../components/header/screen_header';
import {useSafeAction} from '../../components/hooks/use_safe_action';
import {useStore} from '../../components/hooks/use_store';
import {Screen} from '../../components/layout/screen';
import {ScrollContent} from '../../components/layout/scroll_content';
import {ProfileFields} from '../../components/profile/profile_fields';
import {findNameProblem} from '../../utils/profile_name';

/** Saves each valid name as it is typed. An invalid one leaves the last valid name stored. */
export function ProfileScreen() {
  const {t} = useTranslation();
  const {settings} = useStore();
  const runAction = useSafeAction();
  const [name, setName] = useState(() => settings.name);

  function changeName(nextName) {
    setName(nextName);
    if (!findNameProblem(nextName)) {
      runAction(() => settings.updateProfile({name: nextName.trim()}));
    }
  }

  return (
    <Screen>
      <ScreenHeader title={t('settings.profile')} />
      <ScrollContent style={styles.content}>
        <ProfileFields
          name={name}
          nameProblem={findNameProblem(name)}
          onChangeName={changeName}
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({content: {paddingTop: 12}});
