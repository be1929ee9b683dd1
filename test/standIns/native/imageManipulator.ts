// expo-image-manipulator. A picture's file is text: its format and upright size, as in "heic 3000x4000".
import { randomUUID } from 'node:crypto';

import { pathOf, PROJECT_CACHE, put, read, refusal } from './disk';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

function sharedObject(methods, fields) {
  let released = false;
  const guarded = Object.entries(methods).map(([name, method]) => [
    name,
    (...args) => {
      if (released) throw refusal('ERR_USING_RELEASED_SHARED_OBJECT', 'The shared object was already released');
      return method(...args);
    },
  ]);
  return { ...fields, ...Object.fromEntries(guarded), release: () => (released = true) };
}

function decode(uri) {
  const [, width, height] = /^\w+ (\d+)x(\d+)/.exec(read(pathOf(uri))) ?? [];
  if (!width) throw refusal('ERR_IMAGE_LOADING_FAILED', `Could not load the image: ${uri}`);
  return { width: Number(width), height: Number(height) };
}

function cropped(size, { originX, originY, width, height }) {
  if (Math.min(originX, originY) < 0 || originX + width > size.width || originY + height > size.height) {
    throw refusal('ERR_IMAGE_INVALID_CROP', 'The crop must lie inside the picture');
  }
  return { width, height };
}

async function save({ width, height }, { format, base64 }) {
  const text = `${format} ${width}x${height}`;
  return { uri: put(`${PROJECT_CACHE}/ImageManipulator/${randomUUID()}`, text), base64: base64 ? btoa(text) : null };
}

function manipulate(uri) {
  const steps = [];
  const context = sharedObject({
    crop: (area) => (steps.push((size) => cropped(size, area)), context),
    resize: (next) => (steps.push(() => next), context),
    async renderAsync() {
      const size = steps.reduce((last, step) => step(last), decode(uri));
      return sharedObject({ saveAsync: (options) => save(size, options) }, size);
    },
  });
  return context;
}

export const ImageManipulator = { manipulate };
