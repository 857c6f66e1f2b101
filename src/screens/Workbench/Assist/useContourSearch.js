import { useEffect } from 'react';
import { searchPhoto } from '../../../domain/assist/searchPhoto';
import { useServices } from '../../../services';
import { readImagePixels } from './readImagePixels';

/** Runs `search` on the Skia `image` and dispatches its result. A change of `search` aborts it. */
export function useContourSearch(search, image, imageSize, dispatch) {
  const { haptics } = useServices();
  useEffect(() => {
    if (search === null) {
      return undefined;
    }
    const controller = new AbortController();
    const wholePhoto = { left: 0, top: 0, right: imageSize.width, bottom: imageSize.height };
    searchPhoto({
      rectangle: search.rectangle ?? wholePhoto,
      target: search.target,
      readPixels: (rectangle, size) => readImagePixels(image, imageSize, rectangle, size),
      onStage: stageName => dispatch({ type: 'reportStage', stageName }),
      signal: controller.signal,
    }).then(
      points => {
        dispatch({ type: 'finishSearch', search, points });
        if (points) {
          haptics.triggerSuccess();
        }
      },
      () => dispatch({ type: 'failSearch' }),
    );
    return () => controller.abort();
  }, [dispatch, haptics, image, imageSize, search]);
}
