import {computed} from 'mobx';
import {observer} from 'mobx-react';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_TARGET} from '../../theme/tokens';
import {Touchable} from '../controls/touchable';
import {FormulaView} from './formula_view';

/**
 * Each typeset formula is a WebView on a phone, so one outside `nearbyBlockIds`
 * is an empty box of its last height.
 */
export const FormulaBlock = observer(function FormulaBlock({
  block,
  nearbyBlockIds,
  onEdit,
  onLongPress,
}) {
  const {t} = useTranslation();
  const lastHeight = useRef(MIN_TOUCH_TARGET);
  // An observable set notifies its readers of every change, whatever the member.
  const isNearby = computed(() => nearbyBlockIds.has(block.id)).get();
  const latex = block.content.text;
  const Container = onEdit ? Touchable : View;
  return (
    <Container
      accessible
      role={onEdit ? 'button' : 'img'}
      aria-label={t('blocks.formula.label', {latex})}
      onPress={onEdit}
      onLongPress={onLongPress}
      onLayout={event => {
        lastHeight.current = event.nativeEvent.layout.height;
      }}
      style={[styles.container, !isNearby && {height: lastHeight.current}]}>
      {isNearby && <FormulaView latex={latex} />}
    </Container>
  );
});

const styles = StyleSheet.create({
  container: {minHeight: MIN_TOUCH_TARGET, justifyContent: 'center'},
});
