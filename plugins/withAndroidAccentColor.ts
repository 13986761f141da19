import {
	AndroidConfig,
	withAndroidColors,
	withAndroidColorsNight,
	withAndroidStyles,
	type ConfigPlugin,
	type Mod,
} from 'expo/config-plugins';

const RESOURCE_NAME = 'colorAccent';

function createColorMod(value: string): Mod<AndroidConfig.Resources.ResourceXML> {
	return (colorsConfig) => {
		AndroidConfig.Colors.assignColorValue(colorsConfig.modResults, { name: RESOURCE_NAME, value });
		return colorsConfig;
	};
}

/** Native pickers and text selection handles use `colorAccent`, which is teal by default. */
const withAndroidAccentColor: ConfigPlugin<{ light: string; dark: string }> = (config, colors) => {
	const lightConfig = withAndroidColors(config, createColorMod(colors.light));
	const darkConfig = withAndroidColorsNight(lightConfig, createColorMod(colors.dark));
	return withAndroidStyles(darkConfig, (stylesConfig) => {
		AndroidConfig.Styles.assignStylesValue(stylesConfig.modResults, {
			add: true,
			parent: AndroidConfig.Styles.getAppThemeGroup(),
			name: RESOURCE_NAME,
			value: `@color/${RESOURCE_NAME}`,
		});
		return stylesConfig;
	});
};

export default withAndroidAccentColor;
