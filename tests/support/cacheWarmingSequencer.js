const Sequencer = require('@jest/test-sequencer').default;

function getStageIndex({ path }) {
  if (path.endsWith('acceptanceChecks.test.tsx')) return 0;
  return path.endsWith('.test.ts') ? 1 : 2;
}

/**
 * Runs the acceptance checks first, which fill each phone preset's transform cache while the other
 * workers run the Node tests. In Jest's own order, every worker transforms React Native at once.
 */
module.exports = class CacheWarmingSequencer extends Sequencer {
  sort(tests) {
    return super.sort(tests).sort((first, second) => getStageIndex(first) - getStageIndex(second));
  }
};
