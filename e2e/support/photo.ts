import { drawPicture } from '../../backend/src/demo/pictures';

/** An image to hand to a file chooser. */
export const photoFile = ({ name = 'leak.jpg', width = 800, height = 600 } = {}) => ({
  name,
  mimeType: 'image/jpeg',
  buffer: drawPicture('leak', width, height),
});
