import {useIsFocused} from '@react-navigation/native';
import {useEffect, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {EmptyState} from '../../components/controls/empty_state';
import {IconButton} from '../../components/controls/icon_button';
import {QueryPlaceholder} from '../../components/controls/query_placeholder';
import {useKeyCommand} from '../../components/hooks/use_key_command';
import {useServices} from '../../components/hooks/use_services';
import {DarkScreen} from '../../components/reader/dark_screen';
import {SlideDeck} from '../../components/reader/slide_deck';
import {useReadableDocument} from '../../components/reader/use_readable_document';
import {PALETTES, RADIUS} from '../../theme/tokens';
import {splitIntoSlides} from '../../utils/slides';

export function PresenterScreen({navigation, route}) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const query = useReadableDocument(route.params.documentId);
  const document = query.data;
  const slides = useMemo(
    () => (document ? splitIntoSlides(document.title, document.blocks) : []),
    [document],
  );
  const exitPresenter = () => navigation.goBack();
  useKeyCommand('escape', exitPresenter, useIsFocused());

  const {system} = useServices();
  useEffect(() => {
    system.setKeepAwake(true);
    return () => {
      system.setKeepAwake(false);
    };
  }, [system]);

  return (
    <DarkScreen onAccessibilityEscape={exitPresenter}>
      {document === undefined && <QueryPlaceholder query={query} />}
      {slides.length > 0 && (
        <SlideDeck
          slides={slides}
          title={document.title.trim()}
          isLocked={document.deletedAt !== null}
        />
      )}
      {document !== undefined && slides.length === 0 && (
        <ScrollView contentContainerStyle={styles.emptyContent}>
          <EmptyState
            icon="presentation"
            title={t('blocks.presenter.empty')}
            message={t('blocks.presenter.emptyDetail')}
            action={{label: t('common.back'), onPress: exitPresenter}}
          />
        </ScrollView>
      )}
      <IconButton
        icon="x"
        color="textSecondary"
        label={t('blocks.presenter.exit')}
        onPress={exitPresenter}
        style={[styles.exitButton, {top: insets.top + 8}]}
      />
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  emptyContent: {flexGrow: 1},
  exitButton: {
    position: 'absolute',
    right: 12,
    borderRadius: RADIUS.pill,
    backgroundColor: PALETTES.dark.background,
  },
});
