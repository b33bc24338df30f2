import type { Config } from 'tailwindcss';
import appConfig from '../tailwind.config';

export default {
  ...appConfig,
  content: {
    relative: true,
    files: [...appConfig.content.files.map((pattern) => `../${pattern}`), './browser/**/*.tsx'],
  },
  // NativeWind applies Tailwind's CSS reset only in a browser.
  corePlugins: { preflight: false },
} satisfies Config;
