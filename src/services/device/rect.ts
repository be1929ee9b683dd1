/** An area of the window. */
export interface Rect {
  left: number;
  top: number;
  right: number;
  bottom: number;
}
