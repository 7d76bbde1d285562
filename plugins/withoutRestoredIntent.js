const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const RESET_INTENT_KOTLIN = `\
    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromRecents) {
      setIntent(android.content.Intent(this, MainActivity::class.java))
    }`;

/**
 * Android recreates an activity with the intent that first launched it: after process death, after
 * a font size change and from Recents. expo-linking and expo-sharing would then report its file
 * again, so this discards the intent before they read it. A new file arrives in `onNewIntent`.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withoutRestoredIntent(config) {
  return withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: RESET_INTENT_KOTLIN,
      tag: 'without-restored-intent',
      anchor: /super\.onCreate\(/,
      offset: 0,
      comment: '    //',
    }).contents;
    return modConfig;
  });
};
