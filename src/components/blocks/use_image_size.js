import {useEffect, useState} from 'react';
import {Image} from 'react-native';

/** Returns `{width, height}` from `content`, else measured from `uri`; null until known. */
export function useImageSize({width, height}, uri) {
  const [measuredSize, setMeasuredSize] = useState(null);
  const hasStoredSize = width > 0 && height > 0;
  useEffect(() => {
    if (uri && !hasStoredSize) {
      Image.getSize(
        uri,
        (measuredWidth, measuredHeight) =>
          setMeasuredSize({width: measuredWidth, height: measuredHeight}),
        // The Image that shows `uri` reports the same failure to the user.
        () => setMeasuredSize(null),
      );
    }
  }, [hasStoredSize, uri]);
  return hasStoredSize ? {width, height} : measuredSize;
}
