import {observer} from 'mobx-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {restoreItems} from '../../../editor/checklist_commands';
import {formatShortDate} from '../../../i18n/formatting';
import {Button} from '../../controls/button';
import {EmptyState} from '../../controls/empty_state';
import {Row} from '../../controls/row';
import {describeBlock} from '../../editor/block_options';
import {Sheet, useCloseSheet} from '../sheet';

const PAGE_SIZE = 50;

/** The cleared checklist items of an open document, latest first. */
export const CompletedItemsSheet = observer(function CompletedItemsSheet({
  session,
}) {
  const {t} = useTranslation();
  const closeSheet = useCloseSheet();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const items = session.view.outline.clearedIds
    .map(id => session.view.getBlock(id))
    .sort(
      (first, second) =>
        (second.content.completedAt ?? 0) - (first.content.completedAt ?? 0),
    );

  function restoreBlocks(blocks) {
    session.runCommand(
      restoreItems,
      blocks.map(block => block.id),
    );
    if (blocks.length === items.length) {
      closeSheet();
    }
  }

  return (
    <Sheet title={t('editor.completedItems')}>
      {items.length === 0 && (
        <EmptyState
          icon="check-check"
          title={t('editor.completed.empty')}
          message={t('editor.completed.emptyDetail')}
        />
      )}
      <View>
        {items.slice(0, shownCount).map(item => (
          <Row
            key={item.id}
            icon="square-check"
            iconColor="textSecondary"
            title={describeBlock(t, item)}
            subtitle={
              item.content.completedAt &&
              t('editor.completed.date', {
                date: formatShortDate(item.content.completedAt),
              })
            }
            numberOfLines={3}
            style={styles.row}
            value={
              <Button
                variant="plain"
                label={t('editor.completed.restore')}
                aria-label={t('editor.completed.restoreNamed', {
                  name: describeBlock(t, item),
                })}
                onPress={() => restoreBlocks([item])}
              />
            }
          />
        ))}
      </View>
      {items.length > shownCount && (
        <Button
          variant="plain"
          label={t('editor.completed.showMore')}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
      {items.length > 1 && (
        <Button
          variant="secondary"
          label={t('editor.completed.restoreAll')}
          onPress={() => restoreBlocks(items)}
        />
      )}
    </Sheet>
  );
});

const styles = StyleSheet.create({
  row: {paddingHorizontal: 0, paddingVertical: 6, marginRight: -10},
});
