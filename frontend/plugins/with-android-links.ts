import { CodeGenerator, type ConfigPlugin, withMainActivity } from 'expo/config-plugins';

/** `Linking.getInitialURL` reads the activity's intent. Each block precedes its `anchor` line. */
const KOTLIN_BLOCKS = [
  {
    // Android gives a recreated activity its original intent, whose link has already been opened.
    tag: 'clear-replayed-link',
    anchor: /super\.onCreate\(/,
    newSrc: `    val isFromHistory = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromHistory) intent.data = null`,
  },
  {
    // A link that restarts a killed process arrives here before React Native can emit an event.
    tag: 'retain-new-link',
    anchor: /override fun onCreate\(/,
    newSrc: `  override fun onNewIntent(intent: android.content.Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }`,
  },
];

const withAndroidLinks: ConfigPlugin = (config) =>
  withMainActivity(config, (mod) => {
    for (const block of KOTLIN_BLOCKS) {
      const src = mod.modResults.contents;
      const { contents } = CodeGenerator.mergeContents({ ...block, src, offset: 0, comment: '//' });
      mod.modResults.contents = contents;
    }
    return mod;
  });

export default withAndroidLinks;
