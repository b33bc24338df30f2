export const receipt = {
  title: 'Receipt',
  view: 'View receipt',
  viewHint: 'Tap to view',
  remove: 'Remove receipt',
};
