import type { ReactElement } from 'react';
import { domProps } from './dom-props';
import type { GlyphsProps } from './element-props';

export function Glyphs({ numberOfLines, allowFontScaling: _, ...props }: GlyphsProps): ReactElement {
  const Tag = props.role === 'heading' ? (`h${props['aria-level'] ?? 1}` as 'h1') : 'div';
  const base = numberOfLines ? `glyphs ${numberOfLines === 1 ? 'one-line' : 'clamped'}` : 'glyphs';
  const dom = domProps(base, props);
  if (numberOfLines) dom.style = { ...dom.style, WebkitLineClamp: numberOfLines };
  return <Tag dir="auto" {...dom} />;
}
