import { type ConfigPlugin, withInfoPlist } from 'expo/config-plugins';

/** Removes the Info.plist keys with which a development build discovers and reaches Metro. */
const withNoLocalNetwork: ConfigPlugin = (config) =>
    withInfoPlist(config, (modConfig) => {
        delete modConfig.modResults.NSBonjourServices;
        delete modConfig.modResults.NSLocalNetworkUsageDescription;
        delete modConfig.modResults.NSAppTransportSecurity;
        return modConfig;
    });

export default withNoLocalNetwork;
