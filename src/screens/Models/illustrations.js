import horse from '../../assets/models/horse.json';
import saddle from '../../assets/models/saddle.json';
import saddledHorse from '../../assets/models/saddledHorse.json';

/** By subject: the encoded mesh and, if it has a saddle, the zoom at which that fills the view. */
export const ILLUSTRATIONS = {
  horse: { encodedMesh: horse, hasSaddle: false },
  saddle: { encodedMesh: saddle, hasSaddle: true, saddleZoom: 1 },
  saddledHorse: { encodedMesh: saddledHorse, hasSaddle: true, saddleZoom: 2.4 },
};
