import { FlatList, View, useWindowDimensions } from 'react-native';

/** Pages horizontally through `photos` at window width, and reports the visible index. */
const PhotoPager = ({ photos, height, renderPhoto, onIndexChange, ...listProps }) => {
  const { width } = useWindowDimensions();

  const handleScroll = ({ nativeEvent }) => {
    const index = Math.round(nativeEvent.contentOffset.x / width);
    onIndexChange(Math.min(Math.max(index, 0), photos.length - 1));
  };

  return (
    <FlatList
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      data={photos}
      keyExtractor={(photo, index) => `${index}:${photo}`}
      renderItem={({ item, index }) => (
        <View style={{ width, height }}>{renderPhoto(item, index)}</View>
      )}
      getItemLayout={(_, index) => ({ length: width, offset: width * index, index })}
      initialNumToRender={1}
      windowSize={3}
      onScroll={handleScroll}
      scrollEventThrottle={32}
      {...listProps}
    />
  );
};

export default PhotoPager;
