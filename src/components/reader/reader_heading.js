import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../controls/banner';
import {Button} from '../controls/button';
import {Text} from '../controls/text';
import {useTrashActions} from '../library/use_trash_actions';

/** The title in Reader, beneath a notice with Restore when the document is in Trash. */
export function ReaderHeading({document}) {
  const {t} = useTranslation();
  const {restoreDocument} = useTrashActions();
  return (
    <View style={styles.heading}>
      {document.deletedAt !== null && (
        <Banner
          icon="trash-2"
          title={t('blocks.reader.inTrash')}
          value={
            <Button
              variant="plain"
              label={t('blocks.reader.restore')}
              onPress={() => restoreDocument(document)}
            />
          }
          style={styles.banner}
        />
      )}
      {document.title !== '' && (
        <Text variant="documentTitle" role="heading" selectable>
          {document.title}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {gap: 16, paddingBottom: 8},
  banner: {paddingVertical: 4, paddingRight: 4},
});
