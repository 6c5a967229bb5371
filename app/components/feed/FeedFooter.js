import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { useTheme } from '../../context/ThemeContext.js';
import { updateFilters } from '../../store/filtersSlice.js';
import LastCheckNote from '../sets/LastCheckNote.js';
import Button from '../ui/Button.js';
import IconTile from '../ui/IconTile.js';
import Text from '../ui/Text.js';
import SearchFollowUps from './SearchFollowUps.js';
import { formatResultCount } from './resultCount.js';

const FeedFooter = ({ filters, sets, unknownCount }) => {
  const { tw } = useTheme();
  const dispatch = useDispatch();

  return (
    <View style={tw`gap-2 pt-6`}>
      <View style={tw`items-center gap-1 px-8 pb-2`}>
        {unknownCount > 0 ? (
          <>
            <Button
              label={`${formatResultCount(unknownCount)} more might match`}
              variant="soft"
              onPress={() => dispatch(updateFilters({ includeUnknown: true }))}
              style={tw`mb-1`}
            />
            <Text variant="small" color="secondary" style={tw`text-center`}>
              Their size, inputs or picture aren't known.
            </Text>
          </>
        ) : (
          <>
            <IconTile icon="checkmark" tone="success" isRound style={tw`mb-1`} />
            <Text variant="label">You're all caught up</Text>
            <LastCheckNote sets={sets} style={tw`text-center`} />
          </>
        )}
      </View>
      <SearchFollowUps filters={filters} />
    </View>
  );
};

export default FeedFooter;
