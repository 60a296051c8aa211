import { createContext } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { COMPACT_FONT_SCALE } from '../../theme';

export const MaxFontScaleContext = createContext(Infinity);

/** Limits how far the phone's text size setting enlarges text that has no room to reflow. */
export function FontScaleLimit({
  maxScale = COMPACT_FONT_SCALE,
  children,
}: PropsWithChildren<{ maxScale?: number }>): ReactNode {
  return <MaxFontScaleContext value={maxScale}>{children}</MaxFontScaleContext>;
}
