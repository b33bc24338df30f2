export const recoveredPhoto = {
  title: 'Your photo is still here',
  message: 'Your phone closed Leeway while the camera was open. Where does the photo go?',
  discardTitle: 'Discard the photo?',
  discardMessage: 'It has not been saved anywhere.',
};
