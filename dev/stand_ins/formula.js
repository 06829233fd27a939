import {useLayoutEffect, useRef} from 'react';

/** Typesets `latex` in the page, with the style sheet that the phone's WebView uses. */
export function Formula({latex, color, fontSize}) {
  const styleSheet = require('react-native-katex/build/katex-style').default;
  const {
    INTRINSIC_WIDTH_CSS,
    renderFormula,
  } = require('../../src/formats/formula');
  const contentRef = useRef(null);

  useLayoutEffect(() => {
    const content = contentRef.current;
    content.style.zoom = 1;
    content.style.zoom = Math.min(
      1,
      content.parentElement.clientWidth / content.offsetWidth,
    );
  });

  return (
    <div style={containerStyle}>
      <style href="katex" precedence="default">
        {styleSheet + INTRINSIC_WIDTH_CSS}
      </style>
      <div
        ref={contentRef}
        style={{...contentStyle, color, fontSize}}
        dangerouslySetInnerHTML={{__html: renderFormula(latex).html}}
      />
    </div>
  );
}

const containerStyle = {
  alignSelf: 'stretch',
  overflow: 'hidden',
  position: 'relative',
};
const contentStyle = {width: 'max-content', margin: '0 auto'};
