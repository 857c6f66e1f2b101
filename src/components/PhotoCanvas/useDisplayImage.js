import { useImage } from '@shopify/react-native-skia';
import { useState } from 'react';
import { usePhotoImage } from '../../data/hooks/photos';
import { AppError } from '../../domain/AppError';

/** Loads the photo's display copy for Skia. `image` and `error` are both null while it loads. */
export function useDisplayImage(photo) {
  const displayQuery = usePhotoImage(photo, 'display');
  const [decodeError, setDecodeError] = useState(null);
  const image = useImage(displayQuery.data?.uri, cause =>
    setDecodeError(new AppError('photoUndecodable', {}, cause)),
  );
  return { image, error: displayQuery.error ?? decodeError };
}
