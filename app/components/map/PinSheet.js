import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, View } from 'react-native';
import { View as AnimatableView } from 'react-native-animatable';
import { useTheme } from '../../context/ThemeContext.js';
import { usePinSets } from '../../service/map.js';
import { formatCount } from '../../utils/plural.js';
import SetRow from '../sets/SetRow.js';
import IconButton from '../ui/IconButton.js';
import PagedList from '../ui/PagedList.js';
import Skeleton from '../ui/Skeleton.js';
import Text from '../ui/Text.js';

function renderSet({ item }) {
  return <SetRow set={item} />;
}

/** The sets of one pin. It is not modal, so that the map can still be moved and tapped. */
const PinSheet = ({ pin, filters, onClose }) => {
  const { tw } = useTheme();
  const query = usePinSets(pin, filters);

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      });
      return () => subscription.remove();
    }, [onClose]),
  );

  return (
    <AnimatableView
      animation="fadeInUp"
      duration={180}
      useNativeDriver
      style={tw`column absolute bottom-0 max-h-3/5 rounded-t-3xl bg-card shadow-floating`}
    >
      <View style={tw`flex-row items-center pl-5 pr-2 pt-1.5`}>
        <Text role="heading" variant="subheading" style={tw`flex-1`}>
          {`${formatCount(pin.count, 'set')} here`}
        </Text>
        <IconButton icon="close" label="Close" color="secondary" onPress={onClose} />
      </View>
      <PagedList
        query={query}
        renderItem={renderSet}
        refreshControl={undefined}
        loading={<Skeleton style={tw`h-28 rounded-xl`} />}
        empty={<Text color="secondary">These sets are no longer listed.</Text>}
        contentContainerStyle={tw`pt-0.5`}
      />
    </AnimatableView>
  );
};

export default PinSheet;
