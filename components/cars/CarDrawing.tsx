import { useId, type ReactNode } from 'react';
import { SvgXml } from 'react-native-svg';
import { CAR_CANVAS } from '@/constants/carShapes';
import type { CarAppearance } from '@/domain/cars/carPicture';
import { renderCarSvg } from '@/utils/cars/renderCarSvg';

interface CarDrawingProps extends CarAppearance {
  width: number;
}

export function CarDrawing({ width, ...appearance }: CarDrawingProps): ReactNode {
  const idPrefix = useId();
  const height = (width * CAR_CANVAS.height) / CAR_CANVAS.width;
  return <SvgXml xml={renderCarSvg(appearance, idPrefix)} width={width} height={height} />;
}
