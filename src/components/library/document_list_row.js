import {useNavigation} from '@react-navigation/native';
import {memo, useState} from 'react';
import {StyleSheet} from 'react-native';
import Animated from 'react-native-reanimated';
import {waitForDuration} from '../../utils/scheduling';
import {getLongPressProps} from '../controls/long_press_props';
import {Menu} from '../controls/menu';
import {useCachedTranslation} from '../hooks/use_cached_translation';
import {DocumentCard} from './document_card';
import {buildDocumentMenu} from './menu_actions';
import {SwipeToDelete} from './swipe_to_delete';

const FADE_DURATION_MS = 140;

/**
 * A DocumentCard with its swipe and long-press actions. While the list is
 * selecting, `isSelected` is a boolean and a press calls `onToggle(id)`.
 */
export const DocumentListRow = memo(function DocumentListRow({
  document,
  dateField,
  actions,
  isSelected,
  onToggle,
  openRowRef,
}) {
  const t = useCachedTranslation();
  const navigation = useNavigation();
  // The row object, not a flag: FlashList recycles this component for other rows.
  const [fadingDocument, setFadingDocument] = useState(null);
  const title = document.displayTitle || t('common.untitled');

  async function moveToTrash() {
    setFadingDocument(document);
    await waitForDuration(FADE_DURATION_MS);
    if (!(await actions.moveToTrash(document))) {
      setFadingDocument(null);
    }
  }

  // A press that ends this row's own swipe is no tap.
  function openDocument() {
    if (openRowRef.current?.itemId !== document.id) {
      openRowRef.current?.close();
      navigation.navigate('Editor', {documentId: document.id});
    }
  }

  const menuActions = buildDocumentMenu(
    document,
    {...actions, moveToTrash},
    t,
  ).toSpliced(-1, 0, {
    id: 'select',
    title: t('library.actions.select'),
    icon: 'circle-check',
    onPress: () => onToggle(document.id),
  });

  return (
    <Animated.View
      style={[
        styles.row,
        fadingDocument === document ? FADED_STYLE : OPAQUE_STYLE,
      ]}>
      <SwipeToDelete
        itemId={document.id}
        label={t('library.actions.deleteDocument', {title})}
        isEnabled={isSelected === undefined}
        openRowRef={openRowRef}
        onDelete={moveToTrash}>
        {isSelected === undefined ? (
          <Menu
            key={document.id}
            opensOnLongPress
            accessibilityLabel={title}
            actions={menuActions}>
            <DocumentCard
              document={document}
              dateField={dateField}
              {...getLongPressProps(menuActions)}
              onPress={openDocument}
            />
          </Menu>
        ) : (
          <DocumentCard
            document={document}
            dateField={dateField}
            isSelected={isSelected}
            onPress={() => onToggle(document.id)}
          />
        )}
      </SwipeToDelete>
    </Animated.View>
  );
});

const OPAQUE_STYLE = {
  opacity: 1,
  transitionProperty: 'opacity',
  transitionDuration: 0,
};
const FADED_STYLE = {
  opacity: 0,
  transitionProperty: 'opacity',
  transitionDuration: FADE_DURATION_MS,
};

const styles = StyleSheet.create({row: {paddingBottom: 10}});
