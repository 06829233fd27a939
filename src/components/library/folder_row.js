import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_TARGET} from '../../theme/tokens';
import {Icon} from '../controls/icon';
import {IconButton} from '../controls/icon_button';
import {Row} from '../controls/row';
import {getIndentWidth} from './indentation';

/**
 * A row of the folder card. With `onToggle` its chevron is a button that shows
 * or hides the subfolders. `documentCount` is undefined while it loads.
 */
export function FolderRow({
  name,
  depth = 0,
  documentCount,
  isExpanded,
  onToggle,
  ...rowProps
}) {
  const {t} = useTranslation();
  return (
    <View style={styles.container}>
      <Row
        icon="folder"
        title={name}
        count={documentCount || undefined}
        aria-label={
          documentCount > 0
            ? `${name}, ${t('library.documentCount', {count: documentCount})}`
            : name
        }
        numberOfLines={2}
        trailing={
          <View style={styles.chevron}>
            {!onToggle && (
              <Icon name="chevron-right" size={17} color="textSecondary" />
            )}
          </View>
        }
        {...rowProps}
        style={[styles.row, {paddingLeft: 14 + getIndentWidth(depth)}]}
      />
      {onToggle && (
        <IconButton
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          size={19}
          color="accent"
          label={t('library.folders.subfolders', {name})}
          aria-expanded={isExpanded}
          onPress={onToggle}
          style={styles.toggle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {justifyContent: 'center'},
  row: {minHeight: 46, paddingRight: 0},
  chevron: {width: MIN_TOUCH_TARGET, marginLeft: -12, alignItems: 'center'},
  toggle: {position: 'absolute', right: 0},
});
