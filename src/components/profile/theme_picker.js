import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {THEMES} from '../../stores/models/Profile';
import {SegmentedControl} from '../controls/segmented_control';
import {useSafeAction} from '../hooks/use_safe_action';
import {useStore} from '../hooks/use_store';

export const ThemePicker = observer(function ThemePicker() {
  const {t} = useTranslation();
  const {settings} = useStore();
  const runAction = useSafeAction();
  return (
    <SegmentedControl
      label={t('profile.theme')}
      options={THEMES.map(value => ({
        value,
        label: t(`profile.themes.${value}`),
      }))}
      value={settings.profile.theme}
      onChange={theme => runAction(() => settings.updateProfile({theme}))}
    />
  );
});
