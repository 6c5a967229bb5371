import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import PersonMenu from '../people/PersonMenu.js';
import SetFact from '../sets/SetFact.js';

/** Who logged a find. A link is marked as a collector's, because the server never reads its page. */
const LoggerFact = ({ set }) => {
  const { tw } = useTheme();
  const name = set.logger?.username ?? 'a collector';

  return (
    <View style={tw`flex-row items-center`}>
      <View style={tw`flex-1`}>
        {set.url ? (
          <SetFact
            icon="link-outline"
            title="Shared by a collector"
            detail={`The details are from ${name}, not from ${set.urlSiteName}.`}
          />
        ) : (
          <SetFact icon="person-outline" title={`Found by ${name}`} />
        )}
      </View>
      <PersonMenu user={set.logger} style={tw`-my-1 -mr-2.5`} />
    </View>
  );
};

export default LoggerFact;
