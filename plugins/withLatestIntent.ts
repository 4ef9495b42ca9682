import { AndroidConfig, withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

const { addImports, appendContentsInsideDeclarationBlock } = AndroidConfig.CodeMod;

const ON_NEW_INTENT = `
  override fun onNewIntent(intent: Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }
`;

/**
 * Makes `Linking.getInitialURL` report the latest intent. When Android has ended the process but
 * kept the task, it recreates the activity with the task's first intent and delivers a widget's
 * link to `onNewIntent`, where React Native drops it because JavaScript is not running yet.
 */
const withLatestIntent: ConfigPlugin = (config) =>
  withMainActivity(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (!contents.includes(ON_NEW_INTENT)) {
      modConfig.modResults.contents = appendContentsInsideDeclarationBlock(
        addImports(contents, ['android.content.Intent'], false),
        'class MainActivity',
        ON_NEW_INTENT,
      );
    }
    return modConfig;
  });

export default withLatestIntent;
