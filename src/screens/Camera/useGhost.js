import { useState } from 'react';
import { usePhotoImage, usePreviousPhoto } from '../../data/hooks/photos';

/**
 * Returns `ghost`, the previous photo of this horse at this location as `{photo, uri,
 * quarterTurnCount, turn}`. It is null while loading, and `isAbsent` if there is none to show.
 */
export function useGhost(target) {
  const photoQuery = usePreviousPhoto(target);
  const imageQuery = usePhotoImage(photoQuery.data, 'report');
  const [quarterTurnCount, setQuarterTurnCount] = useState(0);
  const ghost = imageQuery.data && {
    photo: photoQuery.data,
    uri: imageQuery.data.uri,
    quarterTurnCount,
    turn: () => setQuarterTurnCount(count => count + 1),
  };
  return {
    ghost: ghost ?? null,
    isAbsent: photoQuery.data === null || photoQuery.isError || imageQuery.isError,
  };
}
