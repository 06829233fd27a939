import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Backlinks} from '../../components/blocks/backlinks';
import {MissingDocument} from '../../components/blocks/missing_document';
import {EmptyState} from '../../components/controls/empty_state';
import {IconButton} from '../../components/controls/icon_button';
import {QueryPlaceholder} from '../../components/controls/query_placeholder';
import {ScreenHeader} from '../../components/header/screen_header';
import {useBottomInset} from '../../components/hooks/use_bottom_inset';
import {useStore} from '../../components/hooks/use_store';
import {Screen} from '../../components/layout/screen';
import {ScrollContent} from '../../components/layout/scroll_content';
import {ReadOnlyBlockList} from '../../components/reader/read_only_block_list';
import {ReaderHeading} from '../../components/reader/reader_heading';
import {useReadableDocument} from '../../components/reader/use_readable_document';
import {showSheet} from '../../components/sheets/show_sheet';
import {CONTENT_COLUMN} from '../../theme/tokens';
import {hasBlockContent} from '../../utils/slides';

export function ReaderScreen({navigation, route}) {
  const {t} = useTranslation();
  const {blocks} = useStore();
  const paddingBottom = useBottomInset() + 32;
  const {documentId} = route.params;
  const query = useReadableDocument(documentId);
  const document = query.data;
  const isEditable = document?.deletedAt === null;

  useEffect(() => {
    if (isEditable) {
      blocks.markOpened(documentId);
    }
  }, [blocks, documentId, isEditable]);

  function openEditor() {
    const previousRoute = navigation.getState().routes.at(-2);
    if (
      previousRoute?.name === 'Editor' &&
      previousRoute.params.documentId === documentId
    ) {
      navigation.goBack();
    } else {
      navigation.replace('Editor', {documentId});
    }
  }

  const hasContent = document?.blocks.some(hasBlockContent);
  const emptyState = (
    <EmptyState
      icon="book-open"
      title={t('blocks.reader.empty')}
      message={isEditable && t('blocks.reader.emptyDetail')}
      action={
        isEditable && {label: t('blocks.reader.write'), onPress: openEditor}
      }
    />
  );

  return (
    <Screen>
      <ScreenHeader>
        {isEditable && (
          <IconButton
            icon="pencil"
            label={t('blocks.reader.edit')}
            onPress={openEditor}
          />
        )}
        {document && (
          <>
            <IconButton
              icon="presentation"
              label={t('blocks.reader.present')}
              onPress={() => navigation.navigate('Presenter', {documentId})}
            />
            <IconButton
              icon="share"
              label={t('blocks.reader.export')}
              onPress={() => showSheet('export', {documentId})}
            />
          </>
        )}
      </ScreenHeader>
      {document === undefined && <QueryPlaceholder query={query} />}
      {document === null && <MissingDocument />}
      {document && !hasContent && (
        <ScrollContent>
          <ReaderHeading document={document} />
          {emptyState}
          <Backlinks documentId={documentId} />
        </ScrollContent>
      )}
      {hasContent && (
        <ReadOnlyBlockList
          testID="reader-blocks"
          blocks={document.blocks}
          isLocked={!isEditable}
          resolvesConflicts={isEditable}
          header={<ReaderHeading document={document} />}
          footer={<Backlinks documentId={documentId} />}
          columnStyle={CONTENT_COLUMN}
          contentContainerStyle={{paddingBottom}}
        />
      )}
    </Screen>
  );
}
