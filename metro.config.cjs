const {getDefaultConfig} = require('expo/metro-config');

const ICONS = '@react-native-vector-icons/material-design-icons';
const config = getDefaultConfig(__dirname);

// A module runs when it is first used, not at launch.
config.transformer.getTransformOptions = async () => ({
  transform: {experimentalImportSupport: true, inlineRequires: true},
});

// @rneui asks for the entry that would ship the icon font a second time.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    name === ICONS ? `${ICONS}/static` : name,
    platform,
  );

module.exports = config;
