import { useBrands } from '../../service/brands.js';
import ListField from './ListField.js';

const POPULAR_BRANDS = ['Sony', 'JVC', 'Panasonic', 'Toshiba', 'Commodore', 'Ikegami'];

const BrandsField = ({ name }) => {
  const { data: brands, isLoading } = useBrands();
  const emptyText = brands
    ? 'No brands to show.'
    : "We couldn't load the brands. Check your connection.";

  return (
    <ListField
      name={name}
      label="Brands"
      icon="ribbon-outline"
      options={POPULAR_BRANDS}
      allOptions={brands ?? []}
      sheetProps={{ isLoading, emptyText }}
    />
  );
};

export default BrandsField;
