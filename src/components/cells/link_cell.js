import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatShortDate} from '../../i18n/formatting';
import {MIN_TOUCH_TARGET} from '../../theme/tokens';
import {getWebCardKind} from '../../utils/web_cards';
import {Chip} from '../controls/chip';
import {Icon} from '../controls/icon';
import {IconTile} from '../controls/icon_tile';
import {Menu} from '../controls/menu';
import {Text} from '../controls/text';
import {Touchable} from '../controls/touchable';
import {createStyles, useTheme} from '../hooks/use_theme';
import {useLinkActions} from './use_link_actions';

const ICONS_BY_KIND = {
  doc: 'file-text',
  sheet: 'sheet',
  driveFolder: 'folder',
  video: 'play',
};

const getHostName = url =>
  url.match(/^https?:\/\/(?:[^/?#@]*@)?(?:www\.)?([^/?#]*)/)[1];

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
  const isSeen = link.status === 'seen';
  const sourceColor = link.documentId ? 'accent' : 'textSecondary';
  const sourceLabel = (
    <View style={styles.sourceLabel}>
      <Icon
        name={link.documentId ? 'file-text' : 'pencil'}
        size={13}
        strokeWidth={2.2}
        color={sourceColor}
      />
      <Text
        variant="caption"
        color={sourceColor}
        numberOfLines={1}
        style={styles.sourceText}>
        {link.documentId
          ? link.documentTitle || t('common.untitled')
          : t('links.addedByHand')}
      </Text>
      {link.dayDate && (
        <Text
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          style={styles.day}>
          {`· ${formatShortDate(link.dayDate)}`}
        </Text>
      )}
    </View>
  );

  return (
    <View style={[styles.cell, isSelected && styles.selectedCell]}>
      <View style={styles.content}>
        <Menu
          key={link.id}
          opensOnLongPress
          accessibilityLabel={title}
          actions={menuActions}>
          <Touchable
            role="link"
            aria-selected={isSelected}
            onPress={openLink}
            onLongPress={() => {}}
            accessibilityActions={menuActions.map(action => ({
              name: action.id,
              label: action.title,
            }))}
            onAccessibilityAction={({nativeEvent}) =>
              menuActions
                .find(action => action.id === nativeEvent.actionName)
                .onPress()
            }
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
                {link.url}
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
        style={styles.status}
      />
    </View>
  );
});

const useStyles = createStyles(({colors}) => ({
  cell: {flexDirection: 'row', alignItems: 'center', gap: 10, paddingRight: 14},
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
    paddingLeft: 64,
  },
  sourceLabel: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingBottom: 4,
  },
  sourceText: {flexShrink: 1},
  day: {flexShrink: 0},
  status: {maxWidth: '40%'},
}));
