import katex from 'katex';

/**
 * KaTeX options for every renderer. `trust: false` disables \href,
 * \includegraphics and the \html* commands; `maxSize` is in em.
 */
export const KATEX_OPTIONS = {
  displayMode: true,
  trust: false,
  strict: 'ignore',
  maxSize: 20,
  maxExpand: 1000,
};

/** Follows katex.css where a formula sits in a box of its own width. */
export const INTRINSIC_WIDTH_CSS = `
  .katex-display { margin: 0; padding: 4px 0; }
  .katex-display > .katex > .katex-html > .tag { position: static; margin-left: 1.5em; }
`;

/**
 * Typesets `latex`. Returns `{html}`, in which all input is escaped, or
 * `{error}` with KaTeX's description of the fault. `output` is KaTeX's option:
 * 'mathml' needs no style sheet, 'html' and 'htmlAndMathml' need katex.css.
 */
export function renderFormula(latex, {output = 'htmlAndMathml'} = {}) {
  try {
    return {
      html: katex.renderToString(latex, {
        ...KATEX_OPTIONS,
        output,
        throwOnError: true,
      }),
    };
  } catch (error) {
    return {error: error.rawMessage ?? error.message};
  }
}

/** Returns KaTeX's description of the fault in `latex`, or null when it is valid. */
export function getFormulaError(latex) {
  return renderFormula(latex).error ?? null;
}
