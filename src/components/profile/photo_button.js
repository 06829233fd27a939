import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '../controls/avatar';
import {Icon} from '../controls/icon';
import {Menu} from '../controls/menu';
import {Touchable} from '../controls/touchable';
import {useSafeAction} from '../hooks/use_safe_action';
import {useStore} from '../hooks/use_store';
import {createStyles} from '../hooks/use_theme';

const SIZE = 60;

/** Adds the profile photo or, once there is one, offers to change or remove it. */
export const PhotoButton = observer(function PhotoButton() {
  const {t} = useTranslation();
  const styles = useStyles();
  const {settings} = useStore();
  const runAction = useSafeAction();
  const pickPhoto = () =>
    runAction(settings.pickPhoto, t('profile.photoFailed'));

  if (!settings.photoUri) {
    return (
      <Touchable
        aria-label={t('profile.addPhoto')}
        onPress={pickPhoto}
        style={styles.placeholder}>
        <Icon name="camera" color="accent" />
      </Touchable>
    );
  }
  return (
    <Menu
      accessibilityLabel={t('profile.photo')}
      actions={[
        {
          id: 'change',
          title: t('profile.changePhoto'),
          icon: 'image',
          onPress: pickPhoto,
        },
        {
          id: 'remove',
          title: t('profile.removePhoto'),
          icon: 'trash-2',
          isDestructive: true,
          onPress: () => runAction(settings.removePhoto),
        },
      ]}>
      <Avatar size={SIZE} />
    </Menu>
  );
});

const useStyles = createStyles(({colors}) => ({
  placeholder: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZE / 2,
    backgroundColor: colors.accentSoft,
  },
}));
