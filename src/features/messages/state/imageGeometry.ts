export interface Size {
  width: number;
  height: number;
}

/** Returns the largest size with image's aspect ratio that fits inside container. */
export function fitImage(image: Size, container: Size): Size {
  const scale = Math.min(container.width / image.width, container.height / image.height);
  return { width: image.width * scale, height: image.height * scale };
}
