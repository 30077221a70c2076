import type { ReactElement } from 'react';

import { AppText, type AppTextProps } from '@/components/AppText';
import { LINE_HEIGHT_RATIO } from '@/domain/quoteCardLayout';

const PART_WEIGHTS = { quote: 'bold', credit: 'semibold' } as const;

interface CardTextProps extends Omit<AppTextProps, 'color' | 'style'> {
  part: keyof typeof PART_WEIGHTS;
  /** In dp. */
  fontSize: number;
  color?: string;
}

/** Text whose size and colour follow neither the theme nor a font scale. */
export function CardText({ part, fontSize, color, ...textProps }: CardTextProps): ReactElement {
  const style = { fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO, color };
  return <AppText weight={PART_WEIGHTS[part]} style={style} {...textProps} />;
}
