import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDayChange} from '../calendar/use_day_change';
import {useOpenUrl} from '../hooks/use_open_url';
import {useSafeAction} from '../hooks/use_safe_action';
import {useServices} from '../hooks/use_services';
import {useStore} from '../hooks/use_store';

/** Returns what a writer can do with a link entry, and `menuActions` that list it. */
export function useLinkActions(link) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {links, toast} = useStore();
  const {clipboard, haptics} = useServices();
  const {chooseDay} = useDayChange();
  const openUrl = useOpenUrl();
  const runAction = useSafeAction();

  const openLink = () => openUrl(link.url);
  const openSource = () =>
    navigation.navigate('Editor', {
      documentId: link.documentId,
      blockId: link.blockId,
    });

  function toggleStatus() {
    haptics.playLightImpact();
    runAction(() => links.toggleStatus(link));
  }

  function copyLink() {
    clipboard.setText(link.url);
    toast.show({message: t('links.copied')});
  }

  const dayTarget = {
    day: link.dayDate,
    async setDay(day) {
      await links.setDay(link, day);
      return link.dayDate;
    },
  };

  async function deleteLink() {
    const record = await links.deleteLink(link);
    toast.show({
      message: t('links.deleted'),
      action: {
        label: t('common.undo'),
        onPress: () => links.restoreLink(record),
      },
    });
  }

  const menuActions = [
    {
      id: 'open',
      title: t('links.open'),
      icon: 'arrow-up-right',
      onPress: openLink,
    },
    {id: 'copy', title: t('links.copy'), icon: 'copy', onPress: copyLink},
    {
      id: 'day',
      title: t('links.chooseDay'),
      icon: 'calendar',
      onPress: () => chooseDay(dayTarget),
    },
    link.documentId
      ? {
          id: 'source',
          title: t('links.showSource'),
          icon: 'file-text',
          onPress: openSource,
        }
      : {
          id: 'delete',
          title: t('common.delete'),
          icon: 'trash-2',
          isDestructive: true,
          onPress: () => runAction(deleteLink),
        },
  ];
  return {openLink, openSource, toggleStatus, menuActions};
}
