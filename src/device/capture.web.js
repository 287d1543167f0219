const PICTURE_WIDTH = 1080;

export const capturePicture = async element => {
  const { default: drawElement } = await import('html2canvas-pro');
  const canvas = await drawElement(element, {
    scale: PICTURE_WIDTH / element.offsetWidth,
    logging: false,
  });
  const blob = await new Promise(resolve => canvas.toBlob(resolve));
  return new Uint8Array(await blob.arrayBuffer());
};
