const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;
const TEXT_VIEW_STYLE = { name: 'AppTextView', parent: 'Widget.AppCompat.TextView' };

/**
 * Android 15 breaks lines by glyph bounds, while React Native measures them by glyph advances. The
 * mismatch wraps a label's last word out of view, so this turns `useBoundsForWidth` off.
 */
module.exports = function withAdvanceBasedTextWidth(expoConfig) {
  return withAndroidStyles(expoConfig, (config) => {
    config.modResults = assignStylesValue(config.modResults, {
      add: true,
      parent: TEXT_VIEW_STYLE,
      name: 'android:useBoundsForWidth',
      value: 'false',
      targetApi: '35',
    });
    config.modResults = assignStylesValue(config.modResults, {
      add: true,
      parent: getAppThemeGroup(),
      name: 'android:textViewStyle',
      value: `@style/${TEXT_VIEW_STYLE.name}`,
    });
    return config;
  });
};
