import {useNavigation, useRoute} from '@react-navigation/native';

/** Returns `openDocument({id, deletedAt})`, which stays in the Editor or else opens Reader. */
export function useOpenDocument() {
  const navigation = useNavigation();
  const isEditing = useRoute().name === 'Editor';
  return ({id, deletedAt}) =>
    navigation.push(isEditing && !deletedAt ? 'Editor' : 'Reader', {
      documentId: id,
    });
}
