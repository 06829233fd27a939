import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {RADIUS} from '../../theme/tokens';
import {Chip} from '../controls/chip';
import {Icon} from '../controls/icon';
import {Text} from '../controls/text';
import {useLiveQuery} from '../hooks/use_live_query';
import {useSafeAction} from '../hooks/use_safe_action';
import {useStore} from '../hooks/use_store';
import {createStyles} from '../hooks/use_theme';

const CHOICES = [
  {
    choice: 'copy',
    labelKey: 'sync.conflict.keepCopy',
    resultKey: 'sync.conflict.keptCopy',
  },
  {
    choice: 'original',
    labelKey: 'sync.conflict.keepOriginal',
    resultKey: 'sync.conflict.keptOriginal',
  },
  {
    choice: 'both',
    labelKey: 'sync.conflict.keepBoth',
    resultKey: 'sync.conflict.keptBoth',
  },
];
const ORPHAN_CHOICES = [CHOICES[0], {...CHOICES[1], labelKey: 'common.delete'}];

/** Marks the block above it as a conflict copy, and resolves the conflict in one tap. */
export function ConflictBar({block}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {sync, toast} = useStore();
  const runAction = useSafeAction();
  const {id, documentId} = block;
  const {conflictOf} = block.content;
  const loadHasOriginal = useCallback(
    async () =>
      (await sync.loadConflictOriginal({documentId, content: {conflictOf}})) !==
      null,
    [sync, documentId, conflictOf],
  );
  const {data: hasOriginal = true} = useLiveQuery(loadHasOriginal, ['block']);
  const detailKey =
    conflictOf === documentId
      ? 'sync.conflict.titleDetail'
      : 'sync.conflict.blockDetail';

  async function resolveConflict({choice, resultKey}) {
    const undo = await runAction(() => sync.resolveConflict(id, choice));
    if (undo) {
      toast.show({
        message: t(resultKey),
        action: {label: t('common.undo'), onPress: undo},
      });
    }
  }

  return (
    <View style={styles.bar}>
      <View style={styles.pointer} />
      <View style={styles.heading}>
        <Icon name="git-merge" size={16} />
        <View style={styles.labels}>
          <Text variant="label">{t('sync.conflict.label')}</Text>
          <Text variant="secondary" color="textSecondary">
            {t(hasOriginal ? detailKey : 'sync.conflict.orphanDetail')}
          </Text>
        </View>
      </View>
      <View style={styles.choices}>
        {(hasOriginal ? CHOICES : ORPHAN_CHOICES).map(option => (
          <Chip
            key={option.choice}
            label={t(option.labelKey)}
            tone={option.choice === 'both' ? 'neutral' : 'accent'}
            onPress={() => resolveConflict(option)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  bar: {
    marginTop: 8,
    marginBottom: 8,
    paddingTop: 10,
    paddingBottom: 3,
    paddingHorizontal: 12,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // Points at the copy.
  pointer: {
    position: 'absolute',
    top: -6.5,
    left: 15,
    width: 11,
    height: 11,
    borderTopWidth: 1,
    borderLeftWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    transform: [{rotate: '45deg'}],
  },
  heading: {flexDirection: 'row', alignItems: 'center', gap: 10},
  labels: {flex: 1},
  choices: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 6},
}));
