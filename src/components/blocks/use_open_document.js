import {useRoute} from '@react-navigation/native';
import {usePushRoute} from './use_push_route';

/** Returns `openDocument({id, deletedAt})`, which stays in the Editor or else opens Reader. */
export function useOpenDocument() {
  const pushRoute = usePushRoute();
  const isEditing = useRoute().name === 'Editor';
  return ({id, deletedAt}) =>
    pushRoute(isEditing && !deletedAt ? 'Editor' : 'Reader', {
      documentId: id,
    });
}
