import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {RADIUS} from '../../../theme/tokens';
import {IconTile} from '../../controls/icon_tile';
import {SearchField} from '../../controls/search_field';
import {Text} from '../../controls/text';
import {Touchable} from '../../controls/touchable';
import {filterBlockOptions, getOptionLabel} from '../../editor/block_options';
import {createStyles, useTheme} from '../../hooks/use_theme';
import {Sheet, useCloseSheet} from '../sheet';

const MIN_TILE_WIDTH = 112;
const MAX_COLUMN_COUNT = 4;

/** Resolves with an entry of BLOCK_OPTIONS. */
export function BlockChooserSheet() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  const closeSheet = useCloseSheet();
  const {width, fontScale} = useWindowDimensions();
  const [query, setQuery] = useState('');
  const options = filterBlockOptions(t, query);
  const columnCount = Math.min(
    MAX_COLUMN_COUNT,
    Math.max(1, Math.floor(width / (MIN_TILE_WIDTH * Math.max(1, fontScale)))),
  );

  return (
    <Sheet
      title={t('editor.addBlock')}
      header={
        <SearchField
          label={t('editor.filterBlocks')}
          value={query}
          onChangeText={setQuery}
          enterKeyHint="done"
          onSubmitEditing={() => options.length > 0 && closeSheet(options[0])}
        />
      }>
      <View style={styles.grid}>
        {options.map(option => (
          <View
            key={option.id}
            style={[
              styles.cell,
              {width: `${Math.floor(10000 / columnCount) / 100}%`},
            ]}>
            <Touchable onPress={() => closeSheet(option)} style={styles.tile}>
              <IconTile
                icon={option.icon}
                tint={colors.cardTints[option.tint]}
                size={36}
              />
              <Text variant="label" style={styles.label}>
                {getOptionLabel(t, option.id)}
              </Text>
            </Touchable>
          </View>
        ))}
      </View>
      {options.length === 0 && (
        <Text color="textSecondary" style={styles.empty}>
          {t('editor.noMatchingBlock', {query: query.trim()})}
        </Text>
      )}
    </Sheet>
  );
}

const useStyles = createStyles(({colors}) => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -5},
  cell: {paddingHorizontal: 5, paddingBottom: 10},
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 2,
    paddingVertical: 9,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  label: {fontSize: 13, textAlign: 'center'},
  empty: {paddingBottom: 24, textAlign: 'center'},
}));
