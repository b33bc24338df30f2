const en = {
  NSCameraUsageDescription:
    'Leeway uses the camera to photograph your cars, documents and receipts.',
  NSPhotoLibraryUsageDescription:
    'Leeway adds the photos you choose to your cars, documents and receipts.',
  // The share sheet's "Save Image" action requires this string.
  NSPhotoLibraryAddUsageDescription:
    'Leeway saves a document or receipt to your photos when you choose Save Image.',
  NSLocationWhenInUseUsageDescription:
    'Leeway uses your location to show how far away fuel stations are. It never leaves this phone.',
  // The App Store requires this string of every app that links expo-location.
  NSMotionUsageDescription:
    'Leeway does not use your motion activity, and works the same without it.',
};

const es: typeof en = {
  NSCameraUsageDescription:
    'Leeway usa la cámara para fotografiar tus coches, documentos y recibos.',
  NSPhotoLibraryUsageDescription:
    'Leeway añade las fotos que elijas a tus coches, documentos y recibos.',
  NSPhotoLibraryAddUsageDescription:
    'Leeway guarda un documento o recibo en tus fotos cuando eliges Guardar imagen.',
  NSLocationWhenInUseUsageDescription:
    'Leeway usa tu ubicación para mostrar a qué distancia están las gasolineras. Nunca sale de este teléfono.',
  NSMotionUsageDescription: 'Leeway no usa tu actividad física y funciona igual sin ella.',
};

/** The text of the iOS permission prompts, by language. */
export const USAGE_DESCRIPTIONS = { en, es };
