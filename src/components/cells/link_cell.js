import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getWebCardKind} from '../../utils/web_cards';
import {Chip} from '../controls/chip';
import {IconTile} from '../controls/icon_tile';
import {getLongPressProps} from '../controls/long_press_props';
import {Menu} from '../controls/menu';
import {Text} from '../controls/text';
import {Touchable} from '../controls/touchable';
import {useLargeText} from '../hooks/use_text_size';
import {createStyles, useTheme} from '../hooks/use_theme';
import {LinkSourceLabel} from './link_source_label';
import {useLinkActions} from './use_link_actions';

const TEXT_INSET = 64;
const ICONS_BY_KIND = {
  doc: 'file-text',
  sheet: 'sheet',
  driveFolder: 'folder',
  video: 'play',
};

const getHostName = url =>
  url.match(/^https?:\/\/(?:[^/?#@]*@)?(?:www\.)?([^/?#]*)/)[1];

// A path needs the room that the scheme would take.
const shortenUrl = url => url.replace(/^https:\/\/(?:www\.)?(?=[^/]*\/)/, '');

// The longest label before the top-level domain: "wikipedia" in en.wikipedia.org.
function getSiteName(hostName) {
  const [firstLabel, ...otherLabels] = hostName.split('.');
  return otherLabels
    .slice(0, -1)
    .reduce(
      (longest, label) => (label.length > longest.length ? label : longest),
      firstLabel,
    );
}

/** A link with its status and source. A tap opens it, and a long press shows its menu. */
export const LinkCell = memo(function LinkCell({link, isSelected = false}) {
  const {t} = useTranslation();
  const {getTint} = useTheme();
  const styles = useStyles();
  const {openLink, openSource, toggleStatus, menuActions} =
    useLinkActions(link);
  const hostName = getHostName(link.url);
  const title = link.title || hostName;
  const [initial] = getSiteName(hostName);
  const isStacked = useLargeText();
  const isSeen = link.status === 'seen';
  const sourceLabel = <LinkSourceLabel link={link} />;

  return (
    <View
      style={[
        styles.cell,
        !isStacked && styles.inlineCell,
        isSelected && styles.selectedCell,
      ]}>
      <View style={!isStacked && styles.content}>
        <Menu
          key={link.id}
          opensOnLongPress
          accessibilityLabel={title}
          actions={menuActions}>
          <Touchable
            role="link"
            aria-selected={isSelected}
            onPress={openLink}
            aria-label={`${title}, ${link.url}`}
            {...getLongPressProps(menuActions)}
            style={styles.target}>
            <IconTile
              icon={ICONS_BY_KIND[getWebCardKind(link.url)]}
              letter={initial?.toUpperCase()}
              tint={getTint(hostName)}
            />
            <View style={styles.labels}>
              <Text variant="rowTitle" numberOfLines={1}>
                {title}
              </Text>
              <Text variant="secondary" color="textSecondary" numberOfLines={1}>
                {shortenUrl(link.url)}
              </Text>
            </View>
          </Touchable>
        </Menu>
        {link.documentId ? (
          <Touchable
            accessibilityHint={t('links.showSource')}
            onPress={openSource}
            style={styles.source}>
            {sourceLabel}
          </Touchable>
        ) : (
          <Menu
            accessibilityLabel={t('links.options', {title})}
            actions={menuActions}
            style={styles.source}>
            {sourceLabel}
          </Menu>
        )}
      </View>
      <Chip
        label={t(isSeen ? 'links.seen' : 'links.toSee')}
        accessibilityHint={t(isSeen ? 'links.markToSee' : 'links.markSeen')}
        icon={isSeen ? 'check' : undefined}
        iconColor="success"
        tone={isSeen ? 'neutral' : 'accent'}
        onPress={toggleStatus}
        style={isStacked ? styles.stackedStatus : styles.status}
      />
    </View>
  );
});

const useStyles = createStyles(({colors}) => ({
  cell: {paddingRight: 14},
  inlineCell: {flexDirection: 'row', alignItems: 'center', gap: 10},
  selectedCell: {backgroundColor: colors.accentSoft},
  content: {flex: 1},
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: 14,
    paddingTop: 12,
  },
  labels: {flex: 1, gap: 1},
  // The source's target reaches 8 points into the row above, to stay 44 points tall.
  source: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginTop: -8,
    paddingLeft: TEXT_INSET,
  },

  status: {maxWidth: '40%'},
  stackedStatus: {
    alignSelf: 'flex-start',
    paddingLeft: TEXT_INSET,
    marginBottom: 8,
  },
}));
