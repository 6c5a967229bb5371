import { View } from 'react-native';
import { useConfig } from '../../context/ConfigContext.js';
import { useTheme } from '../../context/ThemeContext.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import Text from '../ui/Text.js';
import Touchable from '../ui/Touchable.js';

/** Links to the legal documents that the deployment has configured, if any. */
const LegalConsent = () => {
  const { tw } = useTheme();
  const config = useConfig();
  const openLink = useOpenLink();
  const documents = [
    { label: 'Terms of use', url: config?.termsUrl },
    { label: 'Privacy policy', url: config?.privacyUrl },
  ].filter(({ url }) => url);

  if (documents.length === 0) {
    return null;
  }
  return (
    <View style={tw`-mb-3`}>
      <Text variant="small" color="secondary" style={tw`text-center`}>
        By creating an account, you accept the following:
      </Text>
      <View style={tw`flex-row flex-wrap justify-center gap-x-5`}>
        {documents.map(({ label, url }) => (
          <Touchable
            key={label}
            role="link"
            onPress={() => openLink(url)}
            style={tw`min-h-11 justify-center`}
          >
            <Text variant="small" color="accent" style={tw`underline`}>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
};

export default LegalConsent;
