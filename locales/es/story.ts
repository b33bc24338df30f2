import type * as en from '../en/story';

export const story: typeof en.story = {};
