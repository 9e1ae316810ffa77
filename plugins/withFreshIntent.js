const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const DROP_OLD_INTENT = `    if (savedInstanceState != null || (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0) {
      setIntent(android.content.Intent(android.content.Intent.ACTION_MAIN))
    }`;

/**
 * When Android brings back an app that it had ended, it hands over the intent that first started it. A file
 * that was opened that way would be imported again each time.
 */
module.exports = function withFreshIntent(config) {
  return withMainActivity(config, (activity) => {
    const { contents } = CodeGenerator.mergeContents({
      src: activity.modResults.contents,
      newSrc: DROP_OLD_INTENT,
      anchor: /override fun onCreate\(savedInstanceState/,
      offset: 1,
      tag: 'fresh-intent',
      comment: '    //',
    });
    return { ...activity, modResults: { ...activity.modResults, contents } };
  });
};
