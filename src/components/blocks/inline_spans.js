import {useMemo} from 'react';
import {Text} from 'react-native';
import {FONTS} from '../../theme/tokens';
import {parseInline} from '../../utils/inline_markdown';
import {createStyles} from '../hooks/use_theme';
import {useBlockTextStyle} from './use_block_text_style';

const CODE_FONT_RATIO = 0.88;
const MARKER_ALPHA = '99';

function getFontFamily({bold, italic, code}, baseFamily) {
  if (code) {
    return FONTS.monospace;
  }
  if (baseFamily === FONTS.serif) {
    return italic ? FONTS.serifItalic : FONTS.serif;
  }
  if (bold || baseFamily === FONTS.bold) {
    return italic ? FONTS.boldItalic : FONTS.bold;
  }
  return italic ? FONTS.italic : baseFamily;
}

const isStyled = span =>
  span.isMarker ||
  span.bold ||
  span.italic ||
  span.strike ||
  span.code ||
  span.url;

/**
 * The styled runs of a text block, as children of a Text. With
 * `showsMarkers` they cover `content.text` exactly. With `onPressLink(url)`, links are pressable.
 */
export function InlineSpans({block, showsMarkers = false, onPressLink}) {
  const styles = useStyles();
  const {fontFamily, fontSize} = useBlockTextStyle(block);
  const {text} = block.content;
  const isRaw = block.type === 'code';
  const spans = useMemo(
    () => (isRaw ? [{text}] : parseInline(text)),
    [isRaw, text],
  );

  const getSpanStyle = span =>
    span.isMarker
      ? styles.marker
      : [
          {fontFamily: getFontFamily(span, fontFamily)},
          span.code && [styles.code, {fontSize: fontSize * CODE_FONT_RATIO}],
          span.url && styles.link,
          span.strike && styles.strike,
        ];
  const getLinkProps = ({url}) =>
    url && onPressLink && {role: 'link', onPress: () => onPressLink(url)};

  return spans
    .filter(span => showsMarkers || !span.isMarker)
    .map((span, index) =>
      isStyled(span) ? (
        <Text key={index} style={getSpanStyle(span)} {...getLinkProps(span)}>
          {span.text}
        </Text>
      ) : (
        span.text
      ),
    );
}

const useStyles = createStyles(({colors}) => ({
  marker: {color: colors.textSecondary + MARKER_ALPHA},
  code: {backgroundColor: colors.surfaceMuted},
  link: {color: colors.accent, textDecorationLine: 'underline'},
  strike: {textDecorationLine: 'line-through'},
}));
