import {StyleSheet} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {CONTENT_COLUMN} from '../../theme/tokens';
import {useBottomInset} from '../hooks/use_bottom_inset';

/** A screen's scrolling column. It keeps the focused field above the keyboard. */
export function ScrollContent({children, bottomPadding = 24, style}) {
  const paddingBottom = useBottomInset() + bottomPadding;
  return (
    <KeyboardAwareScrollView
      bottomOffset={48}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={[styles.content, {paddingBottom}, style]}>
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({content: {...CONTENT_COLUMN, flexGrow: 1}});
