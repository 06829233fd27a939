import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Text as NativeText} from 'react-native';
import {formatRelativeDate} from '../../i18n/formatting';
import {Text} from '../controls/text';
import {Touchable} from '../controls/touchable';
import {createStyles} from '../hooks/use_theme';

/** A search result with its matches highlighted. It opens at the matching block. */
export const SearchResultCell = memo(function SearchResultCell({result}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const {titleSegments, snippetSegments, tagSegments} = result;

  const renderSegments = segments =>
    segments.map(({text, isMatch}, index) =>
      isMatch ? (
        <NativeText key={index} style={styles.match}>
          {text}
        </NativeText>
      ) : (
        text
      ),
    );

  return (
    <Touchable
      onPress={() =>
        navigation.navigate('Editor', {
          documentId: result.id,
          blockId: result.blockId,
        })
      }
      pressedStyle={styles.pressed}
      style={styles.cell}>
      <Text variant="rowTitle" numberOfLines={2}>
        {titleSegments.length > 0
          ? renderSegments(titleSegments)
          : t('common.untitled')}
      </Text>
      {snippetSegments.length > 0 && (
        <Text variant="secondary" color="textSecondary" numberOfLines={2}>
          {renderSegments(snippetSegments)}
        </Text>
      )}
      <Text variant="caption" color="textSecondary" numberOfLines={1}>
        {[result.folderName, formatRelativeDate(result.updatedAt)]
          .filter(Boolean)
          .join(' · ')}
        {tagSegments.length > 0 && ' · '}
        {renderSegments(tagSegments)}
      </Text>
    </Touchable>
  );
});

const useStyles = createStyles(({colors}) => ({
  cell: {gap: 4, paddingHorizontal: 14, paddingVertical: 12},
  pressed: {backgroundColor: colors.surfaceMuted},
  match: {
    color: colors.text,
    backgroundColor: colors.highlight,
    borderRadius: 3,
  },
}));
