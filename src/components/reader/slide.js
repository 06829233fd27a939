import {memo} from 'react';
import {ScrollView, View} from 'react-native';
import {FONTS, MAX_TEXT_WIDTH, RADIUS} from '../../theme/tokens';
import {getBlockPlainText} from '../../utils/block_types';
import {useBlockScale} from '../blocks/block_scale';
import {Text} from '../controls/text';
import {createStyles} from '../hooks/use_theme';
import {ReadOnlyBlockList} from './read_only_block_list';

const HEADING_SIZE = 28;
const TITLE_SIZE = 32;
// With the slide's own scale, a heading then exceeds 200% of Reader's.
const MAX_HEADING_FONT_SCALE = 1.4;
const LINE_HEIGHT_RATIO = 1.25;

/** One slide from splitIntoSlides, which scrolls when it is long. The first shows `title`. */
export const Slide = memo(function Slide({
  slide,
  title,
  isLocked,
  paddingHorizontal,
  paddingTop,
}) {
  const styles = useStyles();
  const scale = useBlockScale();
  const heading = slide.heading ? getBlockPlainText(slide.heading) : title;
  const fontSize = (slide.heading ? HEADING_SIZE : TITLE_SIZE) * scale;
  const columnStyle = [
    styles.column,
    {maxWidth: MAX_TEXT_WIDTH * scale, paddingHorizontal},
  ];
  const header = heading !== '' && (
    <>
      <Text
        role="heading"
        maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
        style={[
          styles.heading,
          {fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO},
        ]}>
        {heading}
      </Text>
      <View
        style={[
          styles.rule,
          {
            width: 34 * scale,
            height: 3 * scale,
            marginTop: 6 * scale,
            marginBottom: 12 * scale,
          },
        ]}
      />
    </>
  );

  if (slide.blocks.length === 0) {
    return (
      <ScrollView
        contentContainerStyle={[
          columnStyle,
          styles.centeredContent,
          {paddingTop},
        ]}>
        {header}
      </ScrollView>
    );
  }
  return (
    <ReadOnlyBlockList
      blocks={slide.blocks}
      isLocked={isLocked}
      header={header}
      columnStyle={columnStyle}
      contentContainerStyle={{paddingTop, paddingBottom: 12 * scale}}
      indicatorStyle="white"
    />
  );
});

const useStyles = createStyles(({colors}) => ({
  column: {width: '100%', alignSelf: 'center'},
  centeredContent: {flexGrow: 1, justifyContent: 'center'},
  heading: {fontFamily: FONTS.serif},
  rule: {borderRadius: RADIUS.pill, backgroundColor: colors.accent},
}));
