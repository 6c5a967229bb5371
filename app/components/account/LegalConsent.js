import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { listLegalDocuments } from '../about/legalDocuments.js';
import Text from '../ui/Text.js';
import Touchable from '../ui/Touchable.js';

const LegalConsent = () => {
  const { tw } = useTheme();
  const openLink = useOpenLink();

  return (
    <View style={tw`-mb-3`}>
      <Text variant="small" color="secondary" style={tw`text-center`}>
        By creating an account, you accept the following:
      </Text>
      <View style={tw`flex-row flex-wrap justify-center gap-x-5`}>
        {listLegalDocuments().map(({ label, url }) => (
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
