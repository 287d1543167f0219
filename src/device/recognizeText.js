import TextRecognition from '@react-native-ml-kit/text-recognition';
import { Refusal } from '../rules/Refusal.js';
import { linesOfPhoto } from '../rules/plans/import/linesOfPhoto.js';

/** The text of a photo, a printed row a line. It is read on this device. */
export const recognizeText = async uri => {
  const { blocks } = await TextRecognition.recognize(uri).catch(cause => {
    throw new Refusal('plans.errors.photo', undefined, { cause });
  });
  return linesOfPhoto(blocks.flatMap(block => block.lines));
};
