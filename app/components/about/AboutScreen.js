import { View } from 'react-native';
import { useConfig } from '../../context/ConfigContext.js';
import { useTheme } from '../../context/ThemeContext.js';
import packageManifest from '../../package.json';
import Logo from '../ui/Logo.js';
import Screen from '../ui/Screen.js';
import Text from '../ui/Text.js';
import LinkSection from './LinkSection.js';
import { DATA_CREDITS } from './credits.js';
import { listLegalDocuments } from './legalDocuments.js';

function getOperatorRows(config) {
  const contactRow = { icon: 'help-buoy-outline', label: 'Contact us', url: config?.contactUrl };
  return [...listLegalDocuments(), contactRow].filter(({ url }) => url);
}

function getMarketplaceRows(config) {
  return (config?.marketplaces ?? []).map(({ label, attribution }) => ({
    icon: 'storefront-outline',
    label,
    description: attribution,
  }));
}

const AboutScreen = () => {
  const { tw } = useTheme();
  const config = useConfig();

  return (
    <Screen title="About" isGrouped isScrollable>
      <View style={tw`items-center gap-1 py-3`}>
        <Logo size={72} />
        <Text variant="heading" weight="mono-bold" style={tw`mt-2`}>
          Scanline Scout
        </Text>
        <Text variant="small" color="secondary" selectable>
          Version {packageManifest.version}
        </Text>
        <Text color="secondary" style={tw`mt-2 max-w-80 text-center`}>
          CRT televisions and retro monitors for sale, and the collectors who keep them running.
        </Text>
      </View>
      <LinkSection title="Help and legal" tone="accent" rows={getOperatorRows(config)} />
      <LinkSection title="Marketplaces" tone="warning" rows={getMarketplaceRows(config)} />
      <LinkSection title="Credits" tone="success" rows={DATA_CREDITS} />
    </Screen>
  );
};

export default AboutScreen;
