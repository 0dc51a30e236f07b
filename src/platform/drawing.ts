/** In pixels. */
interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export type Shape =
  | (Box & { type: 'box'; color: string; radius: number })
  /** One line, centred vertically and made smaller if it is too long. */
  | (Box & { type: 'text'; text: string; color: string; size: number; align: 'left' | 'center' })
  /** An icon of the installed pack. It is square, and so is its box. */
  | (Box & { type: 'image'; path: string });

/** Shapes, from the back to the front. */
export interface Drawing {
  width: number;
  height: number;
  fontFamily: string;
  /** The same font as an imported asset, for a painter that cannot see the loaded ones. */
  fontFile: number;
  shapes: Shape[];
}

/** For as long as it is rendered, it paints the drawing out of sight. It calls one of the two functions, once. */
export interface DrawingCaptureProps {
  drawing: Drawing;
  packFolder: string;
  onPng: (bytes: Uint8Array) => void;
  onError: (error: unknown) => void;
}
