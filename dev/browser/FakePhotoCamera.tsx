import type { PhotoCameraProps } from '@/services/PhotoCamera';
import { useImperativeHandle, useRef } from 'react';

const PHOTO_SIZE = { width: 4000, height: 3000 };
const TILE_EDGE = 500;

function drawTiledWall(canvas: HTMLCanvasElement): void {
  const context = canvas.getContext('2d')!;
  context.fillStyle = 'slategray';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.fillStyle = 'lightsteelblue';
  for (let x = 0; x < canvas.width; x += TILE_EDGE) {
    for (let y = 0; y < canvas.height; y += TILE_EDGE) context.fillRect(x, y, TILE_EDGE - 20, TILE_EDGE - 20);
  }
}

/** A 12-megapixel camera that faces a tiled wall. */
export function FakePhotoCamera({ ref }: PhotoCameraProps) {
  const canvas = useRef<HTMLCanvasElement>(null);
  useImperativeHandle(ref, () => {
    drawTiledWall(canvas.current!);
    return { takePhoto: async () => canvas.current!.toDataURL('image/jpeg') };
  }, []);

  return (
    <canvas
      ref={canvas}
      {...PHOTO_SIZE}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}
