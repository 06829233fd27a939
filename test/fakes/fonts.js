/** The content of each font file is its family name. */
export const createFakeFonts = () => ({
  readBase64: async family => btoa(family),
});
