export const BODY_STYLES = ['hatchback', 'saloon', 'estate', 'suv', 'pickup', 'van'] as const;
export type BodyStyle = (typeof BODY_STYLES)[number];

export const PAINTS = [
  'white',
  'silver',
  'grey',
  'black',
  'navy',
  'blue',
  'teal',
  'green',
  'yellow',
  'orange',
  'red',
  'brown',
] as const;
export type Paint = (typeof PAINTS)[number];

/** Each field is null until the driver chooses it. */
export interface CarPicture {
  bodyStyle: BodyStyle | null;
  paint: Paint | null;
  /** Relative to the file store. A photo replaces the drawing. */
  photoPath: string | null;
}

export const EMPTY_PICTURE: CarPicture = { bodyStyle: null, paint: null, photoPath: null };

export interface CarAppearance {
  bodyStyle: BodyStyle;
  paint: Paint;
}

/** Applies the defaults. Silver claims no colour that the car may not have. */
export function getCarAppearance({ bodyStyle, paint }: CarPicture): CarAppearance {
  return { bodyStyle: bodyStyle ?? 'hatchback', paint: paint ?? 'silver' };
}
